import type { RouteTable } from '../routeTypes';

export type InterviewsRouteParams = Record<never, never>;

export const INTERVIEWS_ROUTES: RouteTable<InterviewsRouteParams> = {};
