import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiError } from '../../services/apiError';

/** States its target and carries any new id itself, so sending it twice equals sending it once. */
export interface WriteRequest {
  method: 'PUT' | 'DELETE';
  path: string;
  body?: unknown;
  /** Shown to the user in the list of unsent changes. */
  label: string;
  /** RTK Query tag types to refetch once the server has responded. */
  invalidatedTags: string[];
}

export interface QueuedWrite extends WriteRequest {
  id: string;
  /** The server's refusal. A refused write stays listed and is not replayed. */
  error: ApiError | null;
}

/** For slices that need the response of a write that was replayed in the background. */
export const writeSaved = createAction<{ write: QueuedWrite; response: unknown }>(
  'writeQueue/writeSaved',
);

/** Mirrors the stored queue of the signed-in user. */
export const writeQueueSlice = createSlice({
  name: 'writeQueue',
  initialState: { writes: [] as QueuedWrite[], isRetrying: false },
  reducers: {
    writesChanged(state, { payload }: PayloadAction<QueuedWrite[]>) {
      state.writes = payload;
    },
    retryingChanged(state, { payload }: PayloadAction<boolean>) {
      state.isRetrying = payload;
    },
  },
});

export const { writesChanged, retryingChanged } = writeQueueSlice.actions;
