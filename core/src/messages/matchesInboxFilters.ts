import { matchesSearchQuery } from '../locale/normalizeSearchText';
import type { InboxMessage } from './messageApi';
import type { InboxFilters } from './messageSchemas';

/** Filters the messages stored on the device. The server filters the whole inbox in SQL. */
export function matchesInboxFilters(
  message: InboxMessage,
  { search, senderId, type, isUnread, sentFrom, sentBefore }: InboxFilters,
): boolean {
  const sentTime = Date.parse(message.sentAt);
  const searchedText = [message.subject, message.body, message.senderName].join(' ');
  return (
    (!senderId || message.senderId === senderId) &&
    (!type || message.type === type) &&
    (!isUnread || !message.isRead) &&
    (!sentFrom || sentTime >= Date.parse(sentFrom)) &&
    (!sentBefore || sentTime < Date.parse(sentBefore)) &&
    (!search || search.split(/\s+/).every(word => matchesSearchQuery(searchedText, word)))
  );
}
