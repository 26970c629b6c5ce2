import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { AppServices } from '../platform/appServices';
import type { HttpClient } from '../services/httpClient';
import type { RootState } from './rootReducer';
import type { WriteQueue } from './writeQueue/createWriteQueue';

export interface ThunkDependencies {
  services: AppServices;
  httpClient: HttpClient;
  writeQueue: WriteQueue;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
