import type { RouteTable } from '../routeTypes';

export type IdeasRouteParams = { Ideas: undefined };

export const IDEAS_ROUTES: RouteTable<IdeasRouteParams> = {
  Ideas: {
    path: 'ideas',
    titleKey: 'ideas.title',
    access: 'signedIn',
    tab: 'Tools',
    loadScreen: async () => (await import('../../screens/ideas/IdeasScreen')).IdeasScreen,
  },
};
