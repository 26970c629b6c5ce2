import type { RouteTable } from '../routeTypes';

export type ModerationRouteParams = Record<never, never>;

export const MODERATION_ROUTES: RouteTable<ModerationRouteParams> = {};
