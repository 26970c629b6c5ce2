import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The `actionKey` of the useSignedInAction that sent a guest to sign in. */
export const deferredActionSlice = createSlice({
  name: 'deferredAction',
  initialState: null as string | null,
  reducers: {
    actionDeferred: (_state, { payload: actionKey }: PayloadAction<string>) => actionKey,
    deferredActionCleared: () => null,
  },
});

export const { actionDeferred, deferredActionCleared } = deferredActionSlice.actions;
