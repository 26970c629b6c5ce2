import type { RouteTable } from '../routeTypes';

export type ExamsRouteParams = Record<never, never>;

export const EXAMS_ROUTES: RouteTable<ExamsRouteParams> = {};
