import { MESSAGE_CHANNELS, type MessageAudience } from '@riwaq/core';
import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Database,
} from '../../database/queries';
import { AUDIENCE_MEMBERS_SQL } from './audienceSql';
import type { OutgoingMessage } from './outgoingMessage';

interface StoredBroadcast {
  id: string;
  organizationId: string;
  audience: MessageAudience;
  sentAt: string;
}

/** Follows a `recipients (message_id, user_id)` CTE: writes their receipts and deliveries. */
const RECEIPT_CTES = `
  receipts AS (
    INSERT INTO message_receipts (message_id, user_id, sent_at)
    SELECT message_id, user_id, sent_at
    FROM recipients
    JOIN messages ON messages.id = message_id
    JOIN users ON users.id = user_id
    ON CONFLICT DO NOTHING
    RETURNING message_id, user_id
  ),
  deliveries AS (
    INSERT INTO pending_deliveries (message_id, user_id, channel, is_broadcast, due_at)
    SELECT message_id, user_id, unnest(channels), audience IS NOT NULL, sent_at
    FROM receipts JOIN messages ON messages.id = message_id
  )`;

/** Returns the inserted ids: not those of duplicates, or of unlisted organizations' broadcasts. */
export async function insertMessages(
  database: Database,
  messages: (OutgoingMessage & { id: string })[],
  now: Date,
): Promise<Set<string>> {
  const rows = await queryRows<{ id: string }>(
    database,
    `INSERT INTO messages (
       id, organization_id, author_id, type, audience, texts, push_texts, link_path, channels,
       deduplication_key, sent_at
     )
     SELECT id, "organizationId", "authorId", type, audience, texts, "pushTexts", "linkPath",
            coalesce(channels, $2), "deduplicationKey", $3
     FROM jsonb_to_recordset($1) AS message (
       id uuid, "organizationId" uuid, "authorId" uuid, type text, audience text, texts jsonb,
       "pushTexts" jsonb, "linkPath" text, channels text[], "deduplicationKey" text
     )
     WHERE audience IS NULL
        OR (SELECT listing_status FROM organizations WHERE id = "organizationId") = 'listed'
     ON CONFLICT DO NOTHING
     RETURNING id`,
    [JSON.stringify(messages), MESSAGE_CHANNELS, now],
  );
  return new Set(rows.map(row => row.id));
}

export async function insertPersonalReceipts(
  database: Database,
  messages: { id: string; userIds: string[] }[],
): Promise<void> {
  await executeStatement(
    database,
    `WITH addressed AS (
       SELECT * FROM jsonb_to_recordset($1) AS message (id uuid, "userIds" uuid[])
     ),
     recipients AS (SELECT id AS message_id, unnest("userIds") AS user_id FROM addressed),
     ${RECEIPT_CTES}
     UPDATE messages SET recipient_count = totals.receipt_count
     FROM (
       SELECT id, count(user_id) AS receipt_count
       FROM addressed LEFT JOIN receipts ON message_id = id
       GROUP BY id
     ) AS totals
     WHERE messages.id = totals.id`,
    [JSON.stringify(messages.map(({ id, userIds }) => ({ id, userIds })))],
  );
}

export async function insertAudienceReceipts(
  database: Database,
  { id, organizationId, audience, sentAt }: StoredBroadcast,
): Promise<void> {
  await executeStatement(
    database,
    `WITH recipients AS (
       SELECT $4::uuid AS message_id, user_id, audience_name
       FROM (${AUDIENCE_MEMBERS_SQL}) AS members
       WHERE audience = $3
     ),
     ${RECEIPT_CTES}
     UPDATE messages
     SET audience_name = (SELECT min(audience_name) FROM recipients),
         recipient_count = (SELECT count(*) FROM receipts)
                         + (SELECT count(*) FROM message_receipts WHERE message_id = $4)
     WHERE id = $4`,
    [organizationId, sentAt, audience, id],
  );
}

/** Call before deleting a follow: gives the follower the broadcasts that still await fan-out. */
export async function insertPendingFollowerReceipts(
  database: Database,
  userId: string,
  organizationId: string,
): Promise<void> {
  await executeStatement(
    database,
    `WITH recipients AS (
       SELECT messages.id AS message_id, user_id
       FROM messages JOIN follows USING (organization_id)
       WHERE user_id = $1 AND organization_id = $2 AND created_at <= sent_at
         AND audience = 'followers' AND recipient_count IS NULL
     ),
     ${RECEIPT_CTES}
     SELECT FROM receipts`,
    [userId, organizationId],
  );
}

export function lockNextBroadcastAwaitingFanOut(
  database: Database,
): Promise<StoredBroadcast | undefined> {
  return queryOptionalRow(
    database,
    `SELECT id, organization_id AS "organizationId", audience, sent_at AS "sentAt"
     FROM messages
     WHERE recipient_count IS NULL
     ORDER BY sent_at
     LIMIT 1
     FOR NO KEY UPDATE SKIP LOCKED`,
  );
}
