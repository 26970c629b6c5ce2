import type { OrganizationParams, RouteTable } from '../routeTypes';

export type FinderRouteParams = {
  Mosques: undefined;
  MosqueDetail: OrganizationParams & { tab?: string };
};

export const FINDER_ROUTES: RouteTable<FinderRouteParams> = {
  Mosques: {
    path: 'mosques',
    titleKey: 'finder.title',
    access: 'public',
    tab: 'Mosques',
    loadScreen: async () => (await import('../../screens/finder/FinderScreen')).FinderScreen,
  },
  MosqueDetail: {
    path: 'mosques/:organizationId',
    titleKey: 'finder.detail.title',
    access: 'public',
    tab: 'Mosques',
    loadScreen: async () =>
      (await import('../../screens/mosqueDetail/MosqueDetailScreen')).MosqueDetailScreen,
  },
};
