import type { RouteTable } from '../routeTypes';

export type DashboardRouteParams = Record<never, never>;

export const DASHBOARD_ROUTES: RouteTable<DashboardRouteParams> = {};
