import type { RouteTable } from '../routeTypes';

export type PremiumRouteParams = Record<never, never>;

export const PREMIUM_ROUTES: RouteTable<PremiumRouteParams> = {};
