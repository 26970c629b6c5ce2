import type { RouteTable } from '../routeTypes';

export type VerdictsRouteParams = Record<never, never>;

export const VERDICTS_ROUTES: RouteTable<VerdictsRouteParams> = {};
