import { setupListeners } from '@reduxjs/toolkit/query';
import { MILLISECONDS_PER_MINUTE } from '@riwaq/core';
import { AppState } from 'react-native';
import type { AppServices } from '../platform/appServices';
import { revokePendingSession } from '../services/authApi';
import { baseApi } from '../services/baseApi';
import { connectivityChanged, selectIsOffline } from './connectionSlice';
import { refreshDevicePosition } from './locationThunks';
import { OFFLINE_QUERIES } from './persistence/offlineQueries';
import type { AppStore } from './storeTypes';
import { replayWrites } from './writeQueue/submitWrite';

const UNREACHABLE_RETRY_INTERVAL_MS = 15_000;
const ORGANIZATION_POLLING_INTERVAL_MS = 5 * MILLISECONDS_PER_MINUTE;

/** Keeps the signed-in user's offline queries subscribed, and drops the cache of a previous user. */
function watchSession({ dispatch, getState, subscribe }: AppStore): () => void {
  let { userId } = getState().session;
  let subscriptions: { unsubscribe(): void }[] = [];

  function loadUserData(): void {
    subscriptions = userId
      ? OFFLINE_QUERIES.map(query => dispatch(query.initiate(undefined, { forceRefetch: true })))
      : [];
    dispatch(replayWrites()).catch(console.error);
  }

  function releaseUserData(): void {
    subscriptions.forEach(subscription => subscription.unsubscribe());
    dispatch(baseApi.util.resetApiState());
  }

  loadUserData();
  const unsubscribe = subscribe(() => {
    if (getState().session.userId !== userId) {
      userId = getState().session.userId;
      releaseUserData();
      loadUserData();
    }
  });
  return () => {
    unsubscribe();
    releaseUserData();
  };
}

/** Sends queued writes and then refetches, on resume and whenever the server may be back. */
function watchConnection(
  { dispatch, getState }: AppStore,
  services: AppServices,
  refetchQueries: () => void,
): () => void {
  function synchronizeWithServer(): void {
    Promise.all([dispatch(replayWrites()), dispatch(revokePendingSession())]).then(
      refetchQueries,
      console.error,
    );
  }

  const unsubscribeConnectivity = services.connectivity.subscribe(isConnected => {
    if (isConnected !== getState().connection.isConnected) {
      dispatch(connectivityChanged(isConnected));
      if (isConnected) {
        synchronizeWithServer();
      }
    }
  });
  const appStateSubscription = AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      synchronizeWithServer();
      dispatch(refreshDevicePosition()).catch(console.error);
    }
  });
  const retryTimer = setInterval(() => {
    const { isConnected, isServerReachable } = getState().connection;
    if (isConnected && !isServerReachable && AppState.currentState === 'active') {
      synchronizeWithServer();
    }
  }, UNREACHABLE_RETRY_INTERVAL_MS);

  return () => {
    unsubscribeConnectivity();
    appStateSubscription.remove();
    clearInterval(retryTimer);
  };
}

/** Brings corrected prayer times, and a new day's events, to an app that stays open. */
function pollOrganizations({ dispatch, getState }: AppStore): () => void {
  const timer = setInterval(() => {
    if (AppState.currentState !== 'background' && !selectIsOffline(getState())) {
      dispatch(baseApi.util.invalidateTags(['Organization']));
    }
  }, ORGANIZATION_POLLING_INTERVAL_MS);
  return () => clearInterval(timer);
}

export function startSynchronization(store: AppStore, services: AppServices): () => void {
  const stopWatchingConnection = setupListeners(store.dispatch, (dispatch, { onOnline }) =>
    watchConnection(store, services, () => dispatch(onOnline())),
  );
  const stopWatchingSession = watchSession(store);
  const stopPolling = pollOrganizations(store);
  Promise.all([
    store.dispatch(revokePendingSession()),
    store.dispatch(refreshDevicePosition()),
  ]).catch(console.error);

  return () => {
    stopWatchingConnection();
    stopWatchingSession();
    stopPolling();
    store.dispatch((_dispatch, _getState, { writeQueue }) => writeQueue.cancelRetry());
  };
}
