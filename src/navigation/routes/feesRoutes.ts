import type { RouteTable } from '../routeTypes';

export type FeesRouteParams = Record<never, never>;

export const FEES_ROUTES: RouteTable<FeesRouteParams> = {};
