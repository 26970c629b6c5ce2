import type { RouteTable } from '../routeTypes';

export type ToolsRouteParams = Record<never, never>;

export const TOOLS_ROUTES: RouteTable<ToolsRouteParams> = {};
