import { useRoute } from '@react-navigation/native';
import { memo, useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../components/layout/Screen';
import { ErrorBoundary } from '../components/states/ErrorBoundary';
import { ErrorState } from '../components/states/ErrorState';
import { LoadingPlaceholder } from '../components/states/LoadingPlaceholder';
import { loadCompleteCatalogue } from '../i18n/i18n';
import { AccessGuard } from './AccessGuard';
import { findRoute } from './routeRegistry';
import type { RouteDefinition } from './routeTypes';
import { RouteDefinitionContext } from './useRouteDefinition';

/** A screen's code is usually local, and a placeholder for a few frames would flicker. */
const PLACEHOLDER_DELAY_MS = 200;

/** These need only the texts of STARTUP_CATALOGUE. */
const STARTUP_ROUTE_NAMES = ['Home', 'SignIn'];

type ScreenComponent = ComponentType<{ route: object }>;

const loadedScreens = new Map<RouteDefinition, ScreenComponent>();

async function loadScreen(definition: RouteDefinition, routeName: string): Promise<void> {
  const [component] = await Promise.all([
    definition.loadScreen(),
    STARTUP_ROUTE_NAMES.includes(routeName) ? undefined : loadCompleteCatalogue(),
  ]);
  loadedScreens.set(definition, component as ScreenComponent);
}

/** Unlike React.lazy, it loads again after a failure when it is remounted. */
function LazyScreen({ definition }: { definition: RouteDefinition }): ReactNode {
  const { t } = useTranslation();
  const route = useRoute();
  const [loadState, setLoadState] = useState<{ isDelayed?: boolean; error?: unknown }>({});
  const LoadedScreen = loadedScreens.get(definition);

  useEffect(() => {
    if (loadedScreens.has(definition)) {
      return;
    }
    const timer = setTimeout(() => setLoadState({ isDelayed: true }), PLACEHOLDER_DELAY_MS);
    loadScreen(definition, route.name)
      .then(() => setLoadState({}))
      .catch(error => setLoadState({ error }))
      .finally(() => clearTimeout(timer));
  }, [definition, route.name]);

  useEffect(() => {
    const preloadedRoute = findRoute(definition.preloadedRouteName);
    if (preloadedRoute) {
      // Opening the route loads it again and shows any error.
      loadScreen(preloadedRoute, preloadedRoute.name).catch(() => undefined);
    }
  }, [definition]);

  if (loadState.error) {
    throw loadState.error;
  }
  if (LoadedScreen) {
    return <LoadedScreen route={route} />;
  }
  return (
    loadState.isDelayed && (
      <Screen title={t(definition.titleKey)}>
        <LoadingPlaceholder />
      </Screen>
    )
  );
}

/** Memoized, because the navigator renders every screen in the stack on each navigation. */
export const RouteScreen = memo(function RouteScreen({
  definition,
}: {
  definition: RouteDefinition;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <RouteDefinitionContext value={definition}>
      <ErrorBoundary
        renderFallback={(error, clearError) => (
          <Screen title={t(definition.titleKey)}>
            <ErrorState error={error} onRetry={clearError} />
          </Screen>
        )}
      >
        <AccessGuard definition={definition}>
          <LazyScreen definition={definition} />
        </AccessGuard>
      </ErrorBoundary>
    </RouteDefinitionContext>
  );
});
