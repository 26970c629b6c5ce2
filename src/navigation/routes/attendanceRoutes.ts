import type { RouteTable } from '../routeTypes';

export type AttendanceRouteParams = Record<never, never>;

export const ATTENDANCE_ROUTES: RouteTable<AttendanceRouteParams> = {};
