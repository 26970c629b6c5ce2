import type { RouteTable } from '../routeTypes';

export type ShellRouteParams = {
  /** `view` is an operator's open queue. */
  Portal: { view?: string } | undefined;
  UnsentChanges: undefined;
  NotFound: undefined;
};

export const SHELL_ROUTES: RouteTable<ShellRouteParams> = {
  Portal: {
    path: 'portal',
    titleKey: 'navigation.portal',
    access: 'signedIn',
    tab: 'Portal',
    loadScreen: async () => (await import('../../screens/portal/PortalScreen')).PortalScreen,
  },
  UnsentChanges: {
    path: 'unsent-changes',
    titleKey: 'sync.title',
    access: 'signedIn',
    tab: null,
    loadScreen: async () =>
      (await import('../../screens/shared/UnsentChangesScreen')).UnsentChangesScreen,
  },
  NotFound: {
    path: '*',
    titleKey: 'navigation.notFound.title',
    access: 'public',
    tab: null,
    loadScreen: async () => (await import('../../screens/shared/NotFoundScreen')).NotFoundScreen,
  },
};
