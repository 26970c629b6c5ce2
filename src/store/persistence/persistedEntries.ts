import type { UnknownAction } from '@reduxjs/toolkit';
import { baseApi } from '../../services/baseApi';
import { PERSISTED_REDUCERS, storedStateLoaded, type RootState } from '../rootReducer';
import { OFFLINE_QUERIES } from './offlineQueries';

/** One part of the state that is stored as JSON under `key`. */
export interface PersistedEntry {
  key: string;
  selectValue(state: RootState): unknown;
  createRestoreAction(value: object, state: RootState): UnknownAction;
}

const sliceNames = Object.keys(PERSISTED_REDUCERS) as (keyof typeof PERSISTED_REDUCERS)[];

export const SLICE_ENTRIES = sliceNames.map((name): PersistedEntry => ({
  key: `state.${name}`,
  selectValue: state => state[name],
  // Merging gives a field that was added after `value` was stored its default.
  createRestoreAction: (value, state) =>
    storedStateLoaded({ [name]: { ...state[name], ...value } }),
}));

export const QUERY_ENTRIES = OFFLINE_QUERIES.map((query): PersistedEntry => {
  const selectResult = query.select();
  return {
    key: `query.${query.name}`,
    selectValue: state => selectResult(state).data,
    // The type of baseApi does not list injected endpoints.
    createRestoreAction: value =>
      baseApi.util.upsertQueryEntries([
        { endpointName: query.name, arg: undefined, value } as never,
      ]),
  };
});
