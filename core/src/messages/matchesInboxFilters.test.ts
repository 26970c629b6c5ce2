import { expect, it } from 'vitest';
import { matchesInboxFilters } from './matchesInboxFilters';
import type { InboxMessage } from './messageApi';
import type { InboxFilters } from './messageSchemas';

const MESSAGE: InboxMessage = {
  id: 'message',
  type: 'announcement',
  senderId: 'mosque',
  senderName: 'Masjid an-Noor',
  subject: 'Closed this Jumu’ah',
  body: 'Use Mill Road.',
  linkPath: null,
  sentAt: '2027-01-07T00:00:00.000Z',
  isRead: true,
};

it.each<InboxFilters>([
  {},
  { search: 'MILL jumuah' },
  { senderId: 'mosque' },
  { sentFrom: '2027-01-07T00:00:00Z' },
])('matches %j', filters => {
  expect(matchesInboxFilters(MESSAGE, filters)).toBe(true);
});

it.each<InboxFilters>([
  { search: 'mill lane' },
  { senderId: 'school' },
  { type: 'fee' },
  { isUnread: true },
  { sentBefore: '2027-01-07T00:00:00Z' },
])('does not match %j', filters => {
  expect(matchesInboxFilters(MESSAGE, filters)).toBe(false);
});
