import type { PostKey, PostReportInput, ReportedPost } from '@riwaq/core';
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
} from '../../database/queries';
import { PAGE_SIZE } from '../../http/pagination';
import type { TimeSortKey } from '../../http/timeCursor';

const LISTED_REPORT_COUNT = 5;

export interface AuthoredPost extends PostKey {
  authorId: string;
}

export interface Post extends AuthoredPost {
  text: string;
}

export interface NewReport extends PostReportInput {
  reporterId: string;
}

export function findPost(
  database: Database,
  { postType, postId }: PostKey,
): Promise<Post | undefined> {
  return queryOptionalRow(
    database,
    `SELECT type AS "postType", id AS "postId", author_id AS "authorId", text
     FROM posts WHERE type = $1 AND id = $2`,
    [postType, postId],
  );
}

/** Returns 0 when the post is already in the log. */
export function insertPostLogEntry(
  database: Database,
  post: AuthoredPost,
  now: Date,
): Promise<number> {
  return executeStatement(
    database,
    `INSERT INTO post_log (post_type, post_id, author_id, created_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT DO NOTHING`,
    [post.postType, post.postId, post.authorId, now],
  );
}

export function countPostsSince(
  database: Database,
  { authorId, postType }: AuthoredPost,
  since: Date,
): Promise<{ postCount: number; firstPostedAt: string }> {
  return queryRow(
    database,
    `SELECT count(*) AS "postCount", min(created_at) AS "firstPostedAt"
     FROM post_log WHERE author_id = $1 AND post_type = $2 AND created_at > $3`,
    [authorId, postType, since],
  );
}

/** A repeated report changes nothing and returns 0, unless the post was edited in between. */
export async function upsertReport(
  database: Database,
  post: Post,
  report: NewReport,
  now: Date,
): Promise<number> {
  return executeStatement(
    database,
    `INSERT INTO post_reports (post_type, post_id, reporter_id, reason, note, reported_text, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (post_type, post_id, reporter_id) DO UPDATE
     SET reason = $4, note = $5, reported_text = $6, created_at = $7, is_dismissed = false
     WHERE post_reports.reported_text <> $6`,
    [post.postType, post.postId, report.reporterId, report.reason, report.note, post.text, now],
  );
}

export async function dismissReports(
  database: Database,
  { postType, postId }: PostKey,
): Promise<void> {
  await executeStatement(
    database,
    'UPDATE post_reports SET is_dismissed = true WHERE post_type = $1 AND post_id = $2',
    [postType, postId],
  );
}

/** Oldest report first. */
export function listReportedPosts(database: Database, after: TimeSortKey): Promise<ReportedPost[]> {
  return queryRows(
    database,
    `SELECT post_type AS "postType", post_id AS "postId", posts.text, authors.name AS "authorName",
            min(post_reports.created_at) AS "firstReportedAt", count(*) AS "reportCount",
            (array_agg(
              json_build_object(
                'reporterId', reporter_id, 'reporterName', reporters.name, 'reason', reason,
                'note', note, 'reportedText', reported_text
              ) ORDER BY post_reports.created_at
            ))[:${LISTED_REPORT_COUNT}] AS reports
     FROM post_reports
     JOIN posts ON posts.type = post_type AND posts.id = post_id
     JOIN users AS authors ON authors.id = posts.author_id
     JOIN users AS reporters ON reporters.id = reporter_id
     WHERE NOT is_dismissed
     GROUP BY post_type, post_id, posts.text, authors.name
     HAVING $1::timestamptz IS NULL OR (min(post_reports.created_at), post_id) > ($1, $2)
     ORDER BY "firstReportedAt", post_id
     LIMIT ${PAGE_SIZE + 1}`,
    after,
  );
}
