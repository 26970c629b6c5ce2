import type { RouteTable } from '../routeTypes';

export type MessagesRouteParams = Record<never, never>;

export const MESSAGES_ROUTES: RouteTable<MessagesRouteParams> = {};
