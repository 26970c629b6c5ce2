import type { AppServices } from '../../platform/appServices';
import { isTransientError, toApiError, type ApiError } from '../../services/apiError';
import { baseApi } from '../../services/baseApi';
import type { HttpClient } from '../../services/httpClient';
import { generateId } from '../../utils/generateId';
import type { AppStore } from '../storeTypes';
import {
  retryingChanged,
  writeSaved,
  type QueuedWrite,
  type WriteRequest,
} from './writeQueueSlice';
import { createWriteStorage } from './writeStorage';

const INITIAL_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

/** `response` is missing when another tab sent the write. */
export type WriteOutcome<Response = unknown> =
  { status: 'queued' } | { status: 'saved'; response?: Response };

export interface WriteQueue {
  /** Rejects with an ApiError, and keeps nothing, when the server refuses the write right away. */
  enqueueWrite(request: WriteRequest): Promise<WriteOutcome>;
  replayWrites(): Promise<void>;
  retryWrite(writeId: string): Promise<void>;
  discardWrite(writeId: string): Promise<void>;
  discardAllWrites(): Promise<void>;
  cancelRetry(): void;
}

export function createWriteQueue(
  services: AppServices,
  httpClient: HttpClient,
  getStore: () => AppStore,
): WriteQueue {
  const { readWrites, updateWrites, mirrorWrites } = createWriteStorage(services, getStore);
  /** Keyed by the ids of the writes whose enqueueWrite call is still waiting. */
  const awaitedResponses = new Map<string, unknown>();
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const getUserId = (): string | null => getStore().getState().session.userId;
  const cancelRetry = (): void => clearTimeout(retryTimer);

  function requireUserId(): string {
    const userId = getUserId();
    if (!userId) {
      throw new Error('The write queue requires session.userId');
    }
    return userId;
  }

  function removeWrite(userId: string, writeId: string): Promise<void> {
    return updateWrites(userId, writes => writes.filter(write => write.id !== writeId));
  }

  function setWriteError(userId: string, writeId: string, error: ApiError | null): Promise<void> {
    return updateWrites(userId, writes =>
      writes.map(write => (write.id === writeId ? { ...write, error } : write)),
    );
  }

  /** Returns false when the write must be sent again, which also holds back the later ones. */
  async function sendWrite(userId: string, write: QueuedWrite): Promise<boolean> {
    try {
      const response = await httpClient.sendRequest({
        method: write.method,
        url: write.path,
        data: write.body,
      });
      if (awaitedResponses.has(write.id)) {
        awaitedResponses.set(write.id, response);
      }
      getStore().dispatch(writeSaved({ write, response }));
      await removeWrite(userId, write.id);
    } catch (cause) {
      const error = toApiError(cause);
      if (isTransientError(error) || error.status === 401) {
        return false;
      }
      await setWriteError(userId, write.id, error);
    }
    return true;
  }

  function scheduleRetry(isRetryNeeded: boolean): void {
    cancelRetry();
    getStore().dispatch(retryingChanged(isRetryNeeded));
    if (isRetryNeeded) {
      retryTimer = setTimeout(() => replayWrites().catch(console.error), retryDelayMs);
    }
    retryDelayMs = isRetryNeeded
      ? Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS)
      : INITIAL_RETRY_DELAY_MS;
  }

  async function sendPendingWrites(userId: string): Promise<void> {
    const findPendingWrite = async (): Promise<QueuedWrite | undefined> =>
      (await readWrites(userId)).find(write => !write.error);
    const invalidatedTags: string[] = [];

    let write = await findPendingWrite();
    while (write && getUserId() === userId && (await sendWrite(userId, write))) {
      invalidatedTags.push(...write.invalidatedTags);
      write = await findPendingWrite();
    }
    // Refetching earlier would overwrite the optimistic updates of the later writes.
    getStore().dispatch(baseApi.util.invalidateTags(invalidatedTags));
    scheduleRetry(write !== undefined && getUserId() === userId);
  }

  async function replayWrites(): Promise<void> {
    await mirrorWrites();
    const userId = getUserId();
    if (userId && getStore().getState().connection.isConnected) {
      await services.instanceCoordinator.runExclusive('writeReplay', () =>
        sendPendingWrites(userId),
      );
    }
  }

  async function enqueueWrite(request: WriteRequest): Promise<WriteOutcome> {
    const userId = requireUserId();
    const writeId = generateId();
    awaitedResponses.set(writeId, undefined);
    await updateWrites(userId, writes => [...writes, { ...request, id: writeId, error: null }]);
    await replayWrites();

    const response = awaitedResponses.get(writeId);
    awaitedResponses.delete(writeId);
    const remainingWrite = (await readWrites(userId)).find(write => write.id === writeId);
    if (remainingWrite?.error) {
      await removeWrite(userId, writeId);
      throw remainingWrite.error;
    }
    return remainingWrite ? { status: 'queued' } : { status: 'saved', response };
  }

  return {
    enqueueWrite,
    replayWrites,
    cancelRetry,
    retryWrite: writeId => setWriteError(requireUserId(), writeId, null).then(replayWrites),
    discardWrite: writeId => removeWrite(requireUserId(), writeId),
    discardAllWrites: () => updateWrites(requireUserId(), () => []),
  };
}
