import type { RouteTable } from '../routeTypes';

export type EventsRouteParams = Record<never, never>;

export const EVENTS_ROUTES: RouteTable<EventsRouteParams> = {};
