import {
  CommonActions,
  StackActions,
  useLinkBuilder,
  useLinkProps,
  useNavigation,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';
import { useMemo } from 'react';
import { isTabName, type Destination, type TabName } from './routeTypes';
import { useRouteDefinition } from './useRouteDefinition';

interface RouteTarget {
  screen: string;
  params?: object;
  isReplacing?: boolean;
}

function toRootTarget(target: RouteTarget): RouteTarget {
  return isTabName(target.screen) ? { screen: 'Tabs', params: target } : target;
}

/** Opening a tab returns to the existing tabs instead of stacking another copy. */
function createNavigateAction(target: RouteTarget): NavigationAction {
  const { screen, params } = toRootTarget(target);
  if (target.isReplacing) {
    return screen === 'Tabs'
      ? StackActions.popTo(screen, params)
      : StackActions.replace(screen, params);
  }
  return CommonActions.navigate(screen, params, { pop: screen === 'Tabs' });
}

interface AppNavigation {
  navigateTo(destination: Destination): void;
  /** Replaces the current screen, so that Back skips it. Not for tabs. */
  replaceWith(destination: Destination): void;
  /** Opens a tab and removes the current screen, even one that a link opened without the tabs. */
  popToTab(tabName: TabName): void;
  /** Merges `params` into the current route, and so into the browser's URL. */
  setParams(params: Record<string, string | undefined>): void;
}

export function useAppNavigation(): AppNavigation {
  const { dispatch } = useNavigation();
  return useMemo(
    () => ({
      navigateTo: destination => dispatch(createNavigateAction(destination)),
      replaceWith: ({ screen, params }) => dispatch(StackActions.replace(screen, params)),
      popToTab: screen => dispatch(StackActions.popTo('Tabs', { screen })),
      setParams: params => dispatch(CommonActions.setParams(params)),
    }),
    [dispatch],
  );
}

export function useDestinationLink(destination: Destination): ReturnType<typeof useLinkProps> {
  return useLinkProps<Record<string, object | undefined>>({
    params: undefined,
    ...toRootTarget(destination),
    action: createNavigateAction(destination),
  });
}

/** After a link or a reload there is no previous screen, so it opens the route's tab. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  const tab = useRouteDefinition()?.tab ?? 'Home';
  return () =>
    navigation.canGoBack()
      ? navigation.goBack()
      : navigation.dispatch(StackActions.replace('Tabs', { screen: tab }));
}

/** Opens sign-in or sign-up, which returns to the current screen on success. */
export function useOpenSignIn(): (screen?: 'SignIn' | 'SignUp') => void {
  const { navigateTo } = useAppNavigation();
  const { buildHref } = useLinkBuilder();
  const route = useRoute();
  return (screen = 'SignIn') =>
    navigateTo({ screen, params: { next: buildHref(route.name, route.params) } });
}
