import type { RouteTable } from '../routeTypes';

export type ModerationRouteParams = {
  BlockedUsers: undefined;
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
};
