import type { RouteTable } from '../routeTypes';

export type LessonsRouteParams = Record<never, never>;

export const LESSONS_ROUTES: RouteTable<LessonsRouteParams> = {};
