import type { MessageAudience, MessageChannel, MessageTexts, MessageType } from '@riwaq/core';

interface MessageContent {
  type: MessageType;
  /** Each recipient reads the text in their own language. */
  texts: MessageTexts;
  /** Replaces `texts` in the push, which a lock screen shows to anyone. */
  pushTexts?: MessageTexts;
  /** The app path of the message's subject, such as `/events/<id>`. */
  linkPath?: string;
  /** Defaults to email and push. */
  channels?: readonly MessageChannel[];
  /** A message whose key was already used is not sent. Keys are global: `fee_overdue:<chargeId>`. */
  deduplicationKey?: string;
  /** The admin who wrote the message. */
  authorId?: string;
}

/** Sent only while the organization is listed. Recipients can turn its email and push off. */
export interface Broadcast extends MessageContent {
  /** A broadcast whose id was already used is not sent. Defaults to a new id. */
  id?: string;
  organizationId: string;
  audience: MessageAudience;
}

/** Private to `userIds`, and sent whatever their notification preferences are. */
export interface PersonalMessage extends MessageContent {
  organizationId: string | null;
  userIds: string[];
}

export type OutgoingMessage = Broadcast | PersonalMessage;
