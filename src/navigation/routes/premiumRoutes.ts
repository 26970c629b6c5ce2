import type { RouteTable } from '../routeTypes';

export type PremiumRouteParams = {
  Premium: undefined;
};

export const PREMIUM_ROUTES: RouteTable<PremiumRouteParams> = {
  Premium: {
    path: 'premium',
    titleKey: 'premium.title',
    access: 'public',
    tab: null,
    loadScreen: async () =>
      (await import('../../screens/account/premium/PremiumScreen')).PremiumScreen,
  },
};
