import { ROUTES } from './routes';
import { isTabName, TAB_NAMES, type RouteDefinition, type RouteName } from './routeTypes';

export interface NamedRoute extends RouteDefinition {
  name: RouteName;
}

const ALL_ROUTES = Object.entries(ROUTES).map(([name, definition]): NamedRoute => ({
  ...definition,
  name: name as RouteName,
}));

export function findRoute(name: string | undefined): NamedRoute | undefined {
  return ALL_ROUTES.find(route => route.name === name);
}

export const TAB_ROUTES = TAB_NAMES.flatMap(name => findRoute(name) ?? []);
export const STACK_ROUTES = ALL_ROUTES.filter(route => !isTabName(route.name));
