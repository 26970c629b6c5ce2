import { baseApi } from '../../services/baseApi';
import type { AppThunk } from '../storeTypes';
import type { WriteOutcome } from './createWriteQueue';
import type { QueuedWrite, WriteRequest } from './writeQueueSlice';

/** The result of an api's `util.updateQueryData`. */
export type OptimisticUpdate = AppThunk<{ undo(): void }>;

export type WriteThunk<Response = unknown> = AppThunk<Promise<WriteOutcome<Response>>>;

interface WriteOptions extends WriteRequest {
  /** Omit for a write that the server must decide, such as a booking. */
  optimisticUpdates?: OptimisticUpdate[];
}

/** Stores the write, then sends it if it can. Rejects with an ApiError when the server refuses. */
export function submitWrite<Response = unknown>({
  optimisticUpdates = [],
  ...request
}: WriteOptions): WriteThunk<Response> {
  return async (dispatch, _getState, { writeQueue }) => {
    const patches = optimisticUpdates.map(update => dispatch(update));
    try {
      return (await writeQueue.enqueueWrite(request)) as WriteOutcome<Response>;
    } catch (error) {
      patches.reverse().forEach(patch => patch.undo());
      throw error;
    }
  };
}

export function replayWrites(): AppThunk {
  return (_dispatch, _getState, { writeQueue }) => writeQueue.replayWrites();
}

export function retryWrite(write: QueuedWrite): AppThunk {
  return (_dispatch, _getState, { writeQueue }) => writeQueue.retryWrite(write.id);
}

export function discardWrite(write: QueuedWrite): AppThunk {
  return async (dispatch, _getState, { writeQueue }) => {
    await writeQueue.discardWrite(write.id);
    dispatch(baseApi.util.invalidateTags(write.invalidatedTags));
  };
}
