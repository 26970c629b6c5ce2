import type { MessageChannel, MessageType } from '@riwaq/core';
import type { IconName } from '../../constants/icons';
import type { Tone } from '../../constants/theme';

export const MESSAGE_TYPE_TILES: Record<MessageType, { icon: IconName; tone: Tone }> = {
  announcement: { icon: 'bullhorn-outline', tone: 'warning' },
  event: { icon: 'calendar-star-outline', tone: 'primary' },
  carpool: { icon: 'car-outline', tone: 'info' },
  absence: { icon: 'account-alert-outline', tone: 'danger' },
  fee: { icon: 'receipt-text-outline', tone: 'danger' },
  application: { icon: 'file-document-edit-outline', tone: 'info' },
  verdict: { icon: 'comment-quote-outline', tone: 'success' },
  interview: { icon: 'account-voice', tone: 'primary' },
  recognition: { icon: 'trophy-outline', tone: 'success' },
};

export const CHANNEL_ICONS: Record<MessageChannel, IconName> = {
  email: 'email-outline',
  push: 'bell-outline',
};
