import type { RouteTable } from '../routeTypes';

export type TeamRouteParams = Record<never, never>;

export const TEAM_ROUTES: RouteTable<TeamRouteParams> = {};
