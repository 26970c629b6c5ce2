import { usePreventRemoveContext } from '@react-navigation/native';
import type { Destination } from './routeTypes';

/** A screen asks about its unsaved changes only when it is removed, so the link must replace it. */
export function useSidebarDestination(destination: Destination): Destination {
  const { preventedRoutes } = usePreventRemoveContext();
  return { ...destination, isReplacing: Object.keys(preventedRoutes).length > 0 };
}
