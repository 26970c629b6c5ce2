import type { RouteTable } from '../routeTypes';

export type IdeasRouteParams = Record<never, never>;

export const IDEAS_ROUTES: RouteTable<IdeasRouteParams> = {};
