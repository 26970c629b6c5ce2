import {
  inboxReadSchema,
  matchesInboxFilters,
  MESSAGE_PATHS,
  noticeSchema,
  pushTokenSchema,
  type Inbox,
  type InboxMessage,
  type InboxStatus,
  type NoticeOptions,
  type Page,
  type SentNotice,
} from '@riwaq/core';
import { createSeedId, SEED_MOSQUE_ID } from '../seed/seedIds';
import { StandInError, type StandInServer } from './standInServer';

const SENDER = { id: SEED_MOSQUE_ID, name: 'Masjid an-Noor' };

const CAR_PARK_NOTICE = {
  id: createSeedId('Car park closed'),
  type: 'announcement',
  subject: 'Car park closed',
  body: 'Please use Mill Road.',
  sentAt: '2027-01-07T11:00:00.000Z',
} as const;

export function buildInboxMessage(overrides: Partial<InboxMessage> = {}): InboxMessage {
  return {
    ...CAR_PARK_NOTICE,
    id: createSeedId(overrides.subject ?? CAR_PARK_NOTICE.subject),
    senderId: SENDER.id,
    senderName: SENDER.name,
    linkPath: null,
    isRead: false,
    ...overrides,
  };
}

export function buildSentNotice(overrides: Partial<SentNotice> = {}): SentNotice {
  return {
    ...CAR_PARK_NOTICE,
    audience: 'followers',
    audienceName: null,
    authorName: 'Yusuf Karim',
    channels: ['email', 'push'],
    recipientCount: 64,
    readCount: 40,
    emailedCount: 61,
    pendingEmailCount: 0,
    failedEmailCount: 2,
    pushedCount: 0,
    ...overrides,
  };
}

/** `messages` is newest first, and is changed in place by the write routes. */
export function addInboxRoutes(server: StandInServer, messages: InboxMessage[]): void {
  const countUnread = (): number => messages.filter(message => !message.isRead).length;

  function getMessage(messageId: string | undefined): InboxMessage {
    const message = messages.find(({ id }) => id === messageId);
    if (!message) {
      throw new StandInError(404, 'NOT_FOUND');
    }
    return message;
  }

  server.addRoute('GET', MESSAGE_PATHS.inbox, (): Inbox => ({
    recentMessages: messages,
    unreadCount: countUnread(),
    senders: [SENDER],
  }));
  server.addRoute('GET', MESSAGE_PATHS.inboxStatus, (): InboxStatus => ({
    unreadCount: countUnread(),
    latestMessageId: messages[0]?.id ?? null,
  }));
  server.addRoute('GET', MESSAGE_PATHS.messages, ({ query }): Page<InboxMessage> => ({
    items: messages.filter(message => matchesInboxFilters(message, query)),
    nextCursor: null,
  }));
  server.addRoute('GET', MESSAGE_PATHS.message, ({ params }) => getMessage(params.messageId));
  server.addRoute('PUT', MESSAGE_PATHS.messageRead, ({ params }) => {
    getMessage(params.messageId).isRead = true;
  });
  server.addRoute('DELETE', MESSAGE_PATHS.messageRead, ({ params }) => {
    getMessage(params.messageId).isRead = false;
  });
  server.addRoute('PUT', MESSAGE_PATHS.inboxRead, ({ body }) => {
    inboxReadSchema.parse(body);
    for (const message of messages) {
      message.isRead = true;
    }
  });
  server.addRoute('PUT', MESSAGE_PATHS.pushToken, ({ body }) => void pushTokenSchema.parse(body));
}

export function addNoticeRoutes(server: StandInServer, initialNotices: SentNotice[]): void {
  let notices = initialNotices;
  server.addRoute('GET', MESSAGE_PATHS.noticeOptions, (): NoticeOptions => ({
    audiences: [
      { audience: 'followers', audienceName: null, recipientCount: 64 },
      { audience: 'role:mosque_admin', audienceName: null, recipientCount: 1 },
    ],
    isPushAvailable: true,
  }));
  server.addRoute('GET', MESSAGE_PATHS.notices, (): Page<SentNotice> => ({
    items: notices,
    nextCursor: null,
  }));
  server.addRoute('PUT', MESSAGE_PATHS.notice, ({ params, body }) => {
    notices = [buildSentNotice({ ...noticeSchema.parse(body), id: params.messageId }), ...notices];
  });
  server.addRoute('DELETE', MESSAGE_PATHS.notice, ({ params }) => {
    notices = notices.filter(notice => notice.id !== params.messageId);
  });
}
