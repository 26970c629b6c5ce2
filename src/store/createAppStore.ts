import { configureStore } from '@reduxjs/toolkit';
import type { AppServices } from '../platform/appServices';
import { baseApi } from '../services/baseApi';
import { createHttpClient } from '../services/httpClient';
import { reachabilityChanged } from './connectionSlice';
import { reduceRootState } from './rootReducer';
import { sessionExpired } from './sessionSlice';
import type { AppStore } from './storeTypes';
import { createWriteQueue } from './writeQueue/createWriteQueue';

export function createAppStore(services: AppServices): AppStore {
  const httpClient = createHttpClient({
    services,
    getUserId: () => store.getState().session.userId,
    onSessionExpired: () => store.dispatch(sessionExpired()),
    onReachabilityChange: isReachable => store.dispatch(reachabilityChanged(isReachable)),
  });
  const writeQueue = createWriteQueue(services, httpClient, () => store);

  const store: AppStore = configureStore({
    reducer: reduceRootState,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: { services, httpClient, writeQueue } },
        // These development checks walk the whole query cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware),
  });
  return store;
}
