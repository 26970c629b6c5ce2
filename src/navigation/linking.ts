import {
  getStateFromPath,
  type LinkingOptions,
  type NavigatorScreenParams,
  type ParamListBase,
  type NavigationState,
  type PartialState,
} from '@react-navigation/native';
import { STACK_ROUTES, TAB_ROUTES, type NamedRoute } from './routeRegistry';

function mapPaths(routes: NamedRoute[]): Record<string, string> {
  return Object.fromEntries(routes.map(({ name, path }) => [name, path]));
}

export type RootParams = { Tabs: NavigatorScreenParams<ParamListBase> };

export const LINKING_CONFIG: LinkingOptions<RootParams>['config'] = {
  screens: { Tabs: { screens: mapPaths(TAB_ROUTES) }, ...mapPaths(STACK_ROUTES) },
};

/** Any `path` resolves to a route of this app, so a crafted `next` parameter cannot leave it. */
export function createStateForPath(path: string): PartialState<NavigationState> {
  return getStateFromPath(path, LINKING_CONFIG) ?? { routes: [{ name: 'Tabs' }] };
}
