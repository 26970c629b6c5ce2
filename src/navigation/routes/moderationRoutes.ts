import type { RouteTable } from '../routeTypes';

export type ModerationRouteParams = {
  BlockedUsers: undefined;
  ModerationQueue: undefined;
};

export const MODERATION_ROUTES: RouteTable<ModerationRouteParams> = {
  BlockedUsers: {
    path: 'account/blocked',
    titleKey: 'moderation.blocked.title',
    access: 'signedIn',
    tab: null,
    loadScreen: async () =>
      (await import('../../screens/moderation/BlockedUsersScreen')).BlockedUsersScreen,
  },
  ModerationQueue: {
    path: 'operator/reported-posts',
    titleKey: 'moderation.queue.title',
    access: 'operator',
    tab: null,
    loadScreen: async () =>
      (await import('../../screens/moderation/ModerationQueueScreen')).ModerationQueueScreen,
  },
};
