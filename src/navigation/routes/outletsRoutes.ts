import type { RouteTable } from '../routeTypes';

export type OutletsRouteParams = Record<never, never>;

export const OUTLETS_ROUTES: RouteTable<OutletsRouteParams> = {};
