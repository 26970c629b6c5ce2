import type { RouteTable } from '../routeTypes';

export type TimetableImportRouteParams = Record<never, never>;

export const TIMETABLE_IMPORT_ROUTES: RouteTable<TimetableImportRouteParams> = {};
