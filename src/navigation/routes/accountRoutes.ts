import type { RouteTable } from '../routeTypes';

export type AccountRouteParams = {
  Account: undefined;
  Following: undefined;
  DeleteAccount: undefined;
  Privacy: undefined;
  Credits: undefined;
  Diagnostics: undefined;
};

export const ACCOUNT_ROUTES: RouteTable<AccountRouteParams> = {
  Account: {
    path: 'account',
    titleKey: 'navigation.account',
    access: 'public',
    tab: null,
    loadScreen: async () => (await import('../../screens/account/AccountScreen')).AccountScreen,
  },
  Following: {
    path: 'account/following',
    titleKey: 'account.following.title',
    access: 'signedIn',
    tab: null,
    loadScreen: async () => (await import('../../screens/account/FollowingScreen')).FollowingScreen,
  },
  DeleteAccount: {
    path: 'account/delete',
    titleKey: 'account.deletion.title',
    access: 'signedIn',
    tab: null,
    loadScreen: async () =>
      (await import('../../screens/account/DeleteAccountScreen')).DeleteAccountScreen,
  },
  Privacy: {
    path: 'privacy',
    titleKey: 'account.privacy.title',
    access: 'public',
    tab: null,
    loadScreen: async () => (await import('../../screens/account/PrivacyScreen')).PrivacyScreen,
  },
  Credits: {
    path: 'credits',
    titleKey: 'account.credits.title',
    access: 'public',
    tab: null,
    loadScreen: async () => (await import('../../screens/account/CreditsScreen')).CreditsScreen,
  },
  Diagnostics: {
    path: 'diagnostics',
    titleKey: 'account.diagnostics.title',
    access: 'public',
    tab: null,
    loadScreen: async () =>
      (await import('../../screens/account/DiagnosticsScreen')).DiagnosticsScreen,
  },
};
