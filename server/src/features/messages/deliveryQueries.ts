import type { Language, MessageChannel, MessageText } from '@riwaq/core';
import type { PoolClient } from 'pg';
import { executeStatement, queryRow, queryRows, type Database } from '../../database/queries';

export interface Delivery {
  messageId: string;
  userId: string;
  attemptCount: number;
  isBroadcast: boolean;
  /** The recipient turned this channel off for the organization's broadcasts. */
  isMuted: boolean;
  email: string;
  isEmailVerified: boolean;
  language: Language;
  organizationId: string | null;
  organizationName: string | null;
  text: MessageText;
  pushText: MessageText | null;
  linkPath: string | null;
}

/** A `deferred` delivery is retried later. Every other outcome is final. */
export type DeliveryOutcome = 'sent' | 'failed' | 'skipped' | 'deferred';

export interface DeliveryResult {
  messageId: string;
  userId: string;
  outcome: DeliveryOutcome;
}

/**
 * Takes the channel's lock until the transaction ends, unless another worker holds it. The
 * timeout frees the lock of a worker whose host vanished without closing its connection.
 */
export async function tryLockChannel(
  client: PoolClient,
  channel: MessageChannel,
): Promise<boolean> {
  const { isLocked } = await queryRow<{ isLocked: boolean }>(
    client,
    `SELECT pg_try_advisory_xact_lock(hashtext('pending_deliveries'), hashtext($1)) AS "isLocked",
            set_config('idle_in_transaction_session_timeout', '10min', true)`,
    [channel],
  );
  return isLocked;
}

export async function hasDueDeliveries(
  database: Database,
  channel: MessageChannel,
  now: Date,
): Promise<boolean> {
  const rows = await queryRows(
    database,
    `SELECT FROM pending_deliveries WHERE channel = $1 AND due_at <= $2
     ORDER BY is_broadcast, due_at
     LIMIT 1`,
    [channel, now],
  );
  return rows.length > 0;
}

/** Personal messages come first, so that none waits for a broadcast to finish. */
export function listDueDeliveries(
  database: Database,
  channel: MessageChannel,
  now: Date,
  limit: number,
): Promise<Delivery[]> {
  return queryRows(
    database,
    `SELECT message_id AS "messageId", user_id AS "userId", attempt_count AS "attemptCount",
            is_broadcast AS "isBroadcast", users.email, is_email_verified AS "isEmailVerified",
            users.language, organization_id AS "organizationId",
            organizations.name AS "organizationName", texts -> users.language AS text,
            push_texts -> users.language AS "pushText", link_path AS "linkPath",
            is_broadcast AND (
              SELECT is_enabled FROM notification_preferences
              WHERE user_id = users.id AND organization_id = organizations.id AND channel = $1
            ) IS FALSE AS "isMuted"
     FROM (
       SELECT * FROM pending_deliveries WHERE channel = $1 AND due_at <= $2
       ORDER BY is_broadcast, due_at
       LIMIT $3
     ) AS deliveries
     JOIN messages ON messages.id = message_id
     JOIN users ON users.id = user_id
     LEFT JOIN organizations ON organizations.id = organization_id`,
    [channel, now, limit],
  );
}

/** Counts and deletes the finished deliveries. A deferred one waits 15 s, doubling up to 32 min. */
export async function recordDeliveryResults(
  database: Database,
  channel: MessageChannel,
  results: DeliveryResult[],
  now: Date,
): Promise<void> {
  await executeStatement(
    database,
    `WITH results AS (
       SELECT * FROM jsonb_to_recordset($2) AS result ("messageId" uuid, "userId" uuid, outcome text)
     ),
     deferred AS (
       UPDATE pending_deliveries
       SET attempt_count = attempt_count + 1,
           due_at = $3::timestamptz + interval '15 seconds' * 2 ^ least(attempt_count, 7)
       FROM results
       WHERE (message_id, user_id, channel) = ("messageId", "userId", $1) AND outcome = 'deferred'
     ),
     finished AS (
       DELETE FROM pending_deliveries USING results
       WHERE (message_id, user_id, channel) = ("messageId", "userId", $1) AND outcome <> 'deferred'
       RETURNING message_id, channel, outcome
     )
     UPDATE messages
     SET emailed_count = emailed_count + totals.emailed,
         failed_email_count = failed_email_count + totals.failed,
         pushed_count = pushed_count + totals.pushed
     FROM (
       SELECT message_id,
              count(*) FILTER (WHERE channel = 'email' AND outcome = 'sent') AS emailed,
              count(*) FILTER (WHERE channel = 'email' AND outcome = 'failed') AS failed,
              count(*) FILTER (WHERE channel = 'push' AND outcome = 'sent') AS pushed
       FROM finished
       GROUP BY message_id
     ) AS totals
     WHERE messages.id = totals.message_id`,
    [channel, JSON.stringify(results), now],
  );
}
