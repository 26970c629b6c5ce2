import type { RouteTable } from '../routeTypes';

export type StudentsRouteParams = Record<never, never>;

export const STUDENTS_ROUTES: RouteTable<StudentsRouteParams> = {};
