import type { AudienceOption, MessageAudience, SentNotice } from '@riwaq/core';
import { executeStatement, queryRows, type Database } from '../../database/queries';
import { PAGE_SIZE } from '../../http/pagination';
import type { TimeSortKey } from '../../http/timeCursor';
import { AUDIENCE_MEMBERS_SQL } from './audienceSql';

/** Lists followers, and every other audience that has a member. */
export function listAudienceOptions(
  database: Database,
  organizationId: string,
  now: Date,
): Promise<AudienceOption[]> {
  return queryRows(
    database,
    `SELECT audience, audience_name AS "audienceName", count(DISTINCT user_id) AS "recipientCount"
     FROM (${AUDIENCE_MEMBERS_SQL} UNION ALL SELECT 'followers', NULL, NULL) AS members
     GROUP BY audience, audience_name
     ORDER BY audience <> 'school_all', audience_name NULLS FIRST, audience`,
    [organizationId, now],
  );
}

export async function hasAudienceMembers(
  database: Database,
  organizationId: string,
  audience: MessageAudience,
  now: Date,
): Promise<boolean> {
  const rows = await queryRows(
    database,
    `SELECT FROM (${AUDIENCE_MEMBERS_SQL}) AS members WHERE audience = $3 LIMIT 1`,
    [organizationId, now, audience],
  );
  return rows.length > 0;
}

/** Automatic broadcasts are returned in the language of `readerId`. */
export function listSentNotices(
  database: Database,
  organizationId: string,
  readerId: string,
  after: TimeSortKey,
): Promise<SentNotice[]> {
  return queryRows(
    database,
    `SELECT messages.id, type, texts -> readers.language ->> 'subject' AS subject,
            texts -> readers.language ->> 'body' AS body, audience, audience_name AS "audienceName",
            authors.name AS "authorName", channels, sent_at AS "sentAt",
            recipient_count AS "recipientCount", emailed_count AS "emailedCount",
            failed_email_count AS "failedEmailCount", pushed_count AS "pushedCount",
            (SELECT count(*) FROM message_receipts
             WHERE message_id = messages.id AND read_at IS NOT NULL) AS "readCount",
            (SELECT count(*) FROM pending_deliveries
             WHERE message_id = messages.id AND channel = 'email') AS "pendingEmailCount"
     FROM messages
     JOIN users AS readers ON readers.id = $2
     LEFT JOIN users AS authors ON authors.id = author_id
     WHERE organization_id = $1 AND audience IS NOT NULL
       AND ($3::timestamptz IS NULL OR (sent_at, messages.id) < ($3, $4::uuid))
     ORDER BY sent_at DESC, messages.id DESC
     LIMIT ${PAGE_SIZE + 1}`,
    [organizationId, readerId, ...after],
  );
}

/** Also deletes its receipts and unsent deliveries. Automatic messages keep their deduplication key. */
export async function deleteAnnouncement(
  database: Database,
  organizationId: string,
  messageId: string,
): Promise<void> {
  await executeStatement(
    database,
    `DELETE FROM messages
     WHERE id = $2 AND organization_id = $1 AND type = 'announcement' AND audience IS NOT NULL`,
    [organizationId, messageId],
  );
}
