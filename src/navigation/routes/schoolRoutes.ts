import type { RouteTable } from '../routeTypes';

export type SchoolRouteParams = Record<never, never>;

export const SCHOOL_ROUTES: RouteTable<SchoolRouteParams> = {};
