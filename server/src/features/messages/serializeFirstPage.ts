import { MILLISECONDS_PER_MINUTE, type Language } from '@riwaq/core';
import { LRUCache } from 'lru-cache';
import type { Database } from '../../database/queries';
import { createPage } from '../../http/pagination';
import { findFirstPageReceipts, listMessageContents } from './inboxQueries';

interface SerializedMessage {
  id: string;
  sentAt: string;
  readJson: Buffer;
  unreadJson: Buffer;
}

const COMMA = Buffer.from(',');

// A message never changes, and every follower lists the same ones. The TTL bounds how long a
// renamed sender keeps its old name.
const messageCache = new LRUCache<string, SerializedMessage>({
  max: 2000,
  ttl: MILLISECONDS_PER_MINUTE,
});

async function getSerializedMessages(
  database: Database,
  messageIds: string[],
  language: Language,
): Promise<SerializedMessage[]> {
  const cachedMessages = messageIds.map(id => messageCache.get(language + id));
  if (cachedMessages.every(message => message !== undefined)) {
    return cachedMessages;
  }
  const contents = await listMessageContents(database, messageIds, language);
  const messages = contents.map(content => ({
    id: content.id,
    sentAt: content.sentAt,
    readJson: Buffer.from(JSON.stringify({ ...content, isRead: true })),
    unreadJson: Buffer.from(JSON.stringify({ ...content, isRead: false })),
  }));
  messages.forEach(message => messageCache.set(language + message.id, message));
  return messages;
}

/**
 * The JSON of the unfiltered first Page<InboxMessage>. Reading and serializing 30 bodies costs
 * more than the rest of the request, so that is cached; the user's receipts are always queried.
 */
export async function serializeFirstPage(database: Database, userId: string): Promise<Buffer> {
  const receipts = await findFirstPageReceipts(database, userId);
  const messages = receipts
    ? await getSerializedMessages(database, receipts.messageIds, receipts.language)
    : [];
  const { items, nextCursor } = createPage(messages, message => [message.sentAt, message.id]);

  const chunks: Buffer[] = [Buffer.from(`{"nextCursor":${JSON.stringify(nextCursor)},"items":[`)];
  for (const [index, { id, readJson, unreadJson }] of items.entries()) {
    if (index > 0) {
      chunks.push(COMMA);
    }
    chunks.push(receipts?.unreadIds.includes(id) ? unreadJson : readJson);
  }
  return Buffer.concat([...chunks, Buffer.from(']}')]);
}
