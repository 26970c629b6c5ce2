import type { RouteTable } from '../routeTypes';

export type FinderRouteParams = Record<never, never>;

export const FINDER_ROUTES: RouteTable<FinderRouteParams> = {};
