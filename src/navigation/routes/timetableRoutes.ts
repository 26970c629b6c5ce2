import type { RouteTable } from '../routeTypes';

export type TimetableRouteParams = Record<never, never>;

export const TIMETABLE_ROUTES: RouteTable<TimetableRouteParams> = {};
