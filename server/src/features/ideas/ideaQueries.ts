import type { Idea, IdeaFilter, IdeaStatus } from '@riwaq/core';
import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Database,
} from '../../database/queries';
import { PAGE_SIZE } from '../../http/pagination';

export interface IdeaWrite {
  ideaId: string;
  authorId: string;
  text: string;
}

/** An Idea from `ideas` joined to `users`. $1 is the viewer's id. */
const IDEA_COLUMNS = `
  ideas.id, author_id AS "authorId", users.name AS "authorName", text, status,
  vote_count AS "voteCount", ideas.created_at AS "createdAt",
  EXISTS (SELECT FROM idea_votes WHERE idea_id = ideas.id AND user_id = $1) AS "hasVoted"`;

export function listIdeas(
  database: Database,
  viewerId: string,
  { listName, searchText }: IdeaFilter,
  after?: [voteCount: number, createdAt: string, id: string],
): Promise<Idea[]> {
  const [filterColumn, filterValue] =
    listName === 'own' ? ['author_id', viewerId] : ['status', listName];
  return queryRows(
    database,
    `SELECT ${IDEA_COLUMNS}
     FROM ideas JOIN users ON users.id = author_id
     WHERE ${filterColumn} = $2
       AND ($3 = '' OR to_search_text(text) LIKE ALL (to_search_patterns($3)))
       AND author_id NOT IN (SELECT author_id FROM hidden_authors WHERE viewer_id = $1)
       AND ($4::integer IS NULL OR (vote_count, ideas.created_at, ideas.id) < ($4, $5, $6))
     ORDER BY vote_count DESC, ideas.created_at DESC, ideas.id DESC
     LIMIT ${PAGE_SIZE + 1}`,
    [viewerId, filterValue, searchText, ...(after ?? [null, null, null])],
  );
}

export function lockOwnIdea(
  database: Database,
  { ideaId, authorId }: IdeaWrite,
): Promise<Idea | undefined> {
  return queryOptionalRow(
    database,
    `SELECT ${IDEA_COLUMNS}
     FROM ideas JOIN users ON users.id = author_id
     WHERE author_id = $1 AND ideas.id = $2
     FOR NO KEY UPDATE OF ideas`,
    [authorId, ideaId],
  );
}

export async function insertIdea(database: Database, idea: IdeaWrite, now: Date): Promise<void> {
  await executeStatement(
    database,
    'INSERT INTO ideas (id, author_id, text, created_at) VALUES ($1, $2, $3, $4)',
    [idea.ideaId, idea.authorId, idea.text, now],
  );
}

export async function updateIdeaText(
  database: Database,
  { ideaId, text }: IdeaWrite,
): Promise<void> {
  await executeStatement(database, 'UPDATE ideas SET text = $2 WHERE id = $1', [ideaId, text]);
}

export function updateIdeaStatus(
  database: Database,
  ideaId: string,
  status: IdeaStatus,
): Promise<{ id: string } | undefined> {
  return queryOptionalRow(database, 'UPDATE ideas SET status = $2 WHERE id = $1 RETURNING id', [
    ideaId,
    status,
  ]);
}

export async function deleteIdea(
  database: Database,
  ideaId: string,
  authorId: string,
): Promise<void> {
  await executeStatement(database, 'DELETE FROM ideas WHERE id = $1 AND author_id = $2', [
    ideaId,
    authorId,
  ]);
}

export async function insertVote(
  database: Database,
  ideaId: string,
  userId: string,
): Promise<void> {
  await executeStatement(
    database,
    'INSERT INTO idea_votes (idea_id, user_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [ideaId, userId],
  );
}

export async function deleteVote(
  database: Database,
  ideaId: string,
  userId: string,
): Promise<void> {
  await executeStatement(database, 'DELETE FROM idea_votes WHERE idea_id = $1 AND user_id = $2', [
    ideaId,
    userId,
  ]);
}
