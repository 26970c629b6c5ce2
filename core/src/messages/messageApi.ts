import type { OrganizationType } from '../organizations/organizationTypes';
import type { MessageAudience, MessageChannel, MessageText, MessageType } from './messageTypes';

export const MESSAGE_PATHS = {
  inbox: '/me/inbox',
  inboxStatus: '/me/inbox/status',
  inboxRead: '/me/inbox/read',
  messages: '/me/messages',
  message: '/me/messages/:messageId',
  messageRead: '/me/messages/:messageId/read',
  pushToken: '/me/push-token',
  preferences: '/me/notification-preferences',
  preference: '/me/notification-preferences/:organizationId/:channel',
  noticeOptions: '/organizations/:organizationId/notice-options',
  notices: '/organizations/:organizationId/notices',
  notice: '/organizations/:organizationId/notices/:messageId',
} as const;

export interface InboxMessage extends MessageText {
  id: string;
  type: MessageType;
  /** The organization, or null for a message between people. */
  senderId: string | null;
  senderName: string | null;
  linkPath: string | null;
  sentAt: string;
  isRead: boolean;
}

export interface MessageSender {
  id: string;
  name: string;
}

export const RECENT_MESSAGE_COUNT = 100;

/** What the app stores on the device. */
export interface Inbox {
  /** The newest RECENT_MESSAGE_COUNT, newest first. */
  recentMessages: InboxMessage[];
  unreadCount: number;
  senders: MessageSender[];
}

/** Small enough to poll. */
export interface InboxStatus {
  unreadCount: number;
  latestMessageId: string | null;
}

export interface AudienceDescription {
  audience: MessageAudience;
  /** Set for an audience that the app cannot name, such as a class. */
  audienceName: string | null;
}

export interface AudienceOption extends AudienceDescription {
  recipientCount: number;
}

export interface NoticeOptions {
  audiences: AudienceOption[];
  isPushAvailable: boolean;
}

/** One of an organization's broadcasts, written by an admin or sent automatically. */
export interface SentNotice extends MessageText, AudienceDescription {
  id: string;
  type: MessageType;
  authorName: string | null;
  channels: MessageChannel[];
  sentAt: string;
  /** Null for the moments before the followers' receipts are written. */
  recipientCount: number | null;
  readCount: number;
  /** Accepted by the mail server. */
  emailedCount: number;
  pendingEmailCount: number;
  failedEmailCount: number;
  /** Accepted by the push provider. */
  pushedCount: number;
}

export interface NotificationPreference {
  organizationId: string;
  organizationName: string;
  organizationType: OrganizationType;
  mutedChannels: MessageChannel[];
}

export interface NotificationPreferences {
  items: NotificationPreference[];
  isPushAvailable: boolean;
}
