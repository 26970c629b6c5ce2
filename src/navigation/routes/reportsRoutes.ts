import type { RouteTable } from '../routeTypes';

export type ReportsRouteParams = Record<never, never>;

export const REPORTS_ROUTES: RouteTable<ReportsRouteParams> = {};
