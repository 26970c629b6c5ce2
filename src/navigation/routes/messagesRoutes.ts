import { ADMIN_ROLES } from '@riwaq/core';
import { useUnreadMessageCount } from '../../hooks/useInbox';
import type { OrganizationParams, RouteTable } from '../routeTypes';

export type MessagesRouteParams = {
  /** `messageId` is the message shown beside the list in the wide layout. */
  Messages: { messageId?: string } | undefined;
  MessageDetail: { messageId: string };
  NotificationSettings: undefined;
  Notices: OrganizationParams;
};

export const MESSAGES_ROUTES: RouteTable<MessagesRouteParams> = {
  Messages: {
    path: 'messages',
    titleKey: 'messages.title',
    access: 'signedIn',
    tab: 'Messages',
    useBadgeCount: useUnreadMessageCount,
    loadScreen: async () => (await import('../../screens/messages/InboxScreen')).InboxScreen,
  },
  MessageDetail: {
    path: 'messages/:messageId',
    titleKey: 'messages.detail.title',
    access: 'signedIn',
    tab: 'Messages',
    loadScreen: async () => (await import('../../screens/messages/MessageScreen')).MessageScreen,
  },
  NotificationSettings: {
    path: 'notification-settings',
    titleKey: 'messages.settings.title',
    access: 'signedIn',
    tab: 'Messages',
    loadScreen: async () =>
      (await import('../../screens/messages/NotificationSettingsScreen'))
        .NotificationSettingsScreen,
  },
  Notices: {
    path: 'portal/:organizationId/notices',
    titleKey: 'messages.notices.title',
    access: ADMIN_ROLES,
    tab: 'Portal',
    portalMenu: { icon: 'bullhorn-outline', tone: 'warning', group: 'community', order: 20 },
    loadScreen: async () =>
      (await import('../../screens/messages/notices/NoticesScreen')).NoticesScreen,
  },
};
