import type { InboxFilters, InboxMessage, InboxStatus, Language, MessageSender } from '@riwaq/core';
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
} from '../../database/queries';
import { PAGE_SIZE } from '../../http/pagination';
import type { TimeSortKey } from '../../http/timeCursor';

interface FirstPageReceipts {
  language: Language;
  /** Newest first, with one extra that signals a next page. */
  messageIds: string[];
  unreadIds: string[];
}

/** Needs `messages`, `organizations` and a `language` column. */
const CONTENT_COLUMNS = `
  messages.type, organization_id AS "senderId", organizations.name AS "senderName",
  texts -> language ->> 'subject' AS subject, texts -> language ->> 'body' AS body,
  link_path AS "linkPath"`;

/** The InboxMessages of the user $1. */
const INBOX_SQL = `
  SELECT message_id AS id, message_receipts.sent_at AS "sentAt", ${CONTENT_COLUMNS},
         read_at IS NOT NULL AS "isRead"
  FROM message_receipts
  JOIN users ON users.id = user_id
  JOIN messages ON messages.id = message_id
  LEFT JOIN organizations ON organizations.id = organization_id
  WHERE user_id = $1`;

export function listInboxMessages(
  database: Database,
  userId: string,
  limit: number,
  { senderId, type, isUnread, sentFrom, sentBefore, search }: InboxFilters = {},
  after: TimeSortKey = [null, null],
): Promise<InboxMessage[]> {
  return queryRows(
    database,
    `SELECT * FROM (${INBOX_SQL}) AS inbox
     WHERE ($3::uuid IS NULL OR "senderId" = $3)
       AND ($4::text IS NULL OR type = $4)
       AND ($5::boolean IS NOT TRUE OR NOT "isRead")
       AND "sentAt" >= coalesce($6::timestamptz, '-infinity')
       AND "sentAt" < coalesce($7::timestamptz, 'infinity')
       AND ($8::text IS NULL OR to_search_text(concat_ws(' ', subject, body, "senderName"))
                                LIKE ALL ((SELECT to_search_patterns($8))::text[]))
       AND ($9::timestamptz IS NULL OR ("sentAt", id) < ($9, $10::uuid))
     ORDER BY "sentAt" DESC, id DESC
     LIMIT $2`,
    [userId, limit, senderId, type, isUnread, sentFrom, sentBefore, search, ...after],
  );
}

export function findFirstPageReceipts(
  database: Database,
  userId: string,
): Promise<FirstPageReceipts | undefined> {
  return queryOptionalRow(
    database,
    `WITH page AS (
       SELECT message_id, sent_at, read_at FROM message_receipts WHERE user_id = $1
       ORDER BY sent_at DESC, message_id DESC
       LIMIT ${PAGE_SIZE + 1}
     )
     SELECT language,
            to_json(ARRAY(SELECT message_id FROM page ORDER BY sent_at DESC, message_id DESC))
              AS "messageIds",
            to_json(ARRAY(SELECT message_id FROM page WHERE read_at IS NULL)) AS "unreadIds"
     FROM users
     WHERE id = $1`,
    [userId],
  );
}

export function listMessageContents(
  database: Database,
  messageIds: string[],
  language: Language,
): Promise<Omit<InboxMessage, 'isRead'>[]> {
  return queryRows(
    database,
    `SELECT messages.id, sent_at AS "sentAt", ${CONTENT_COLUMNS}
     FROM messages
     CROSS JOIN (SELECT $2::text AS language) AS reader
     LEFT JOIN organizations ON organizations.id = organization_id
     WHERE messages.id = ANY ($1)
     ORDER BY sent_at DESC, messages.id DESC`,
    [messageIds, language],
  );
}

export function findInboxMessage(
  database: Database,
  userId: string,
  messageId: string,
): Promise<InboxMessage | undefined> {
  return queryOptionalRow(database, `${INBOX_SQL} AND message_id = $2`, [userId, messageId]);
}

export function getInboxStatus(database: Database, userId: string): Promise<InboxStatus> {
  return queryRow(
    database,
    `SELECT count(*) AS "unreadCount",
            (SELECT message_id FROM message_receipts WHERE user_id = $1
             ORDER BY sent_at DESC, message_id DESC
             LIMIT 1) AS "latestMessageId"
     FROM message_receipts
     WHERE user_id = $1 AND read_at IS NULL`,
    [userId],
  );
}

export function listInboxSenders(database: Database, userId: string): Promise<MessageSender[]> {
  return queryRows(
    database,
    `SELECT id, name FROM organizations
     WHERE id IN (
       SELECT organization_id FROM message_receipts JOIN messages ON messages.id = message_id
       WHERE user_id = $1
     )
     ORDER BY name`,
    [userId],
  );
}

/** A null `readAt` marks the message as unread. */
export async function updateReceiptReadTime(
  database: Database,
  userId: string,
  messageId: string,
  readAt: Date | null,
): Promise<void> {
  await executeStatement(
    database,
    'UPDATE message_receipts SET read_at = $3 WHERE user_id = $1 AND message_id = $2',
    [userId, messageId, readAt],
  );
}

export async function markReceiptsRead(
  database: Database,
  userId: string,
  sentUntil: string,
  now: Date,
): Promise<void> {
  await executeStatement(
    database,
    `UPDATE message_receipts SET read_at = $3
     WHERE user_id = $1 AND sent_at <= $2 AND read_at IS NULL`,
    [userId, sentUntil, now],
  );
}
