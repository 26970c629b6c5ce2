import type { RouteTable } from '../routeTypes';

export type LibraryRouteParams = Record<never, never>;

export const LIBRARY_ROUTES: RouteTable<LibraryRouteParams> = {};
