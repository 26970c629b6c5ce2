import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { AppearanceProvider } from './components/layout/AppearanceProvider';
import { OverlayProvider } from './components/overlays/OverlayProvider';
import { ErrorState } from './components/states/ErrorState';
import { AppNavigator } from './navigation/AppNavigator';
import { AppServicesContext, type AppServices } from './platform/appServices';
import { createAppStore } from './store/createAppStore';
import { startPersistence } from './store/persistence/startPersistence';
import { startSynchronization } from './store/startSynchronization';
import type { AppStore } from './store/storeTypes';

interface AppProps {
  services: AppServices;
  /** Lets an entry point dispatch to the store once the stored state is restored. */
  onReady?: (store: AppStore) => void;
}

type Startup = { status: 'starting' | 'ready' } | { status: 'failed'; error: unknown };

async function startStore(store: AppStore, services: AppServices): Promise<() => void> {
  const stopPersistence = await startPersistence(store, services);
  const stopSynchronization = startSynchronization(store, services);
  return () => {
    // In this order: stopping synchronization empties the query cache, which must not be stored.
    stopPersistence();
    stopSynchronization();
  };
}

export function App({ services, onReady }: AppProps): ReactNode {
  const store = useMemo(() => createAppStore(services), [services]);
  const [startup, setStartup] = useState<Startup>({ status: 'starting' });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    const startPromise = startStore(store, services).then(
      stopStore => {
        setStartup({ status: 'ready' });
        onReady?.(store);
        return stopStore;
      },
      error => setStartup({ status: 'failed', error }),
    );
    return () => {
      startPromise.then(stopStore => stopStore?.());
    };
  }, [store, services, onReady, attemptCount]);

  return (
    <AppServicesContext value={services}>
      <Provider store={store}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          {startup.status !== 'starting' && (
            <AppearanceProvider>
              <OverlayProvider>
                {startup.status === 'failed' ? (
                  <ErrorState
                    error={startup.error}
                    onRetry={() => setAttemptCount(attemptCount + 1)}
                  />
                ) : (
                  <AppNavigator />
                )}
              </OverlayProvider>
            </AppearanceProvider>
          )}
        </SafeAreaProvider>
      </Provider>
    </AppServicesContext>
  );
}
