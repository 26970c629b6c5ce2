import { createContext, useContext } from 'react';
import type { RouteDefinition } from './routeTypes';

export const RouteDefinitionContext = createContext<RouteDefinition | null>(null);

export function useRouteDefinition(): RouteDefinition | null {
  return useContext(RouteDefinitionContext);
}
