import type { RouteTable } from '../routeTypes';

export type CarpoolDestination = { eventId?: string; organizationId?: string };

export type CarpoolRouteParams = {
  Carpool: CarpoolDestination | undefined;
  CarpoolListing: { listingId: string };
};

export const CARPOOL_ROUTES: RouteTable<CarpoolRouteParams> = {
  Carpool: {
    path: 'carpool',
    titleKey: 'carpool.title',
    access: 'signedIn',
    tab: 'Events',
    loadScreen: async () => (await import('../../screens/carpool/CarpoolScreen')).CarpoolScreen,
  },
  CarpoolListing: {
    path: 'carpool/:listingId',
    titleKey: 'carpool.title',
    access: 'signedIn',
    tab: 'Events',
    loadScreen: async () => (await import('../../screens/carpool/ListingScreen')).ListingScreen,
  },
};
