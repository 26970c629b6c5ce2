import type { RouteTable } from '../routeTypes';

export type ProfileRouteParams = Record<never, never>;

export const PROFILE_ROUTES: RouteTable<ProfileRouteParams> = {};
