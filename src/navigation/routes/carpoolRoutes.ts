import type { RouteTable } from '../routeTypes';

export type CarpoolRouteParams = Record<never, never>;

export const CARPOOL_ROUTES: RouteTable<CarpoolRouteParams> = {};
