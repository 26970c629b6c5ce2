import type { Language } from '../locale/language';
import type { Role } from '../organizations/organizationTypes';

export const MESSAGE_TYPES = [
  'announcement',
  'event',
  'carpool',
  'absence',
  'fee',
  'application',
  'verdict',
  'interview',
  'recognition',
] as const;
export type MessageType = (typeof MESSAGE_TYPES)[number];

/** How a message travels besides the inbox, which every recipient gets. */
export const MESSAGE_CHANNELS = ['email', 'push'] as const;
export type MessageChannel = (typeof MESSAGE_CHANNELS)[number];

export type MessageAudience = 'followers' | 'school_all' | `role:${Role}` | `class:${string}`;

/** Plain text. */
export interface MessageText {
  subject: string;
  body: string;
}

export type MessageTexts = Record<Language, MessageText>;

export interface PushData {
  messageId: string;
  /** The app path of the message's subject, such as `/events/<id>`. */
  linkPath: string | null;
}

export interface PushNotification {
  title: string;
  body: string;
  data: PushData;
}
