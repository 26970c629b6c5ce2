import type { RouteTable } from '../routeTypes';

export type AccountRouteParams = {
  Account: undefined;
};

export const ACCOUNT_ROUTES: RouteTable<AccountRouteParams> = {
  Account: {
    path: 'account',
    titleKey: 'navigation.account',
    access: 'signedIn',
    tab: null,
    loadScreen: async () => (await import('../../screens/account/AccountScreen')).AccountScreen,
  },
};
