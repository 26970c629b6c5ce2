import type { AppServices } from '../../platform/appServices';
import type { AppStore } from '../storeTypes';
import { writesChanged, type QueuedWrite } from './writeQueueSlice';

const TOPIC = 'writeQueue';

interface WriteStorage {
  readWrites(userId: string): Promise<QueuedWrite[]>;
  updateWrites(
    userId: string,
    transformWrites: (writes: QueuedWrite[]) => QueuedWrite[],
  ): Promise<void>;
  /** Copies the signed-in user's stored queue into the store. */
  mirrorWrites(): Promise<void>;
}

/** The device storage holds the queue. Every change reads it under a lock, so no tab loses a write. */
export function createWriteStorage(
  { storage, instanceCoordinator }: AppServices,
  getStore: () => AppStore,
): WriteStorage {
  const getKey = (userId: string): string => `writes.${userId}`;

  async function readWrites(userId: string): Promise<QueuedWrite[]> {
    return JSON.parse((await storage.getItem(getKey(userId))) ?? '[]');
  }

  async function mirrorWrites(): Promise<void> {
    const { userId } = getStore().getState().session;
    getStore().dispatch(writesChanged(userId ? await readWrites(userId) : []));
  }

  instanceCoordinator.subscribe(TOPIC, () => mirrorWrites().catch(console.error));

  return {
    readWrites,
    mirrorWrites,
    updateWrites: (userId, transformWrites) =>
      instanceCoordinator.runExclusive(TOPIC, async () => {
        const writes = transformWrites(await readWrites(userId));
        await (writes.length > 0
          ? storage.setItem(getKey(userId), JSON.stringify(writes))
          : storage.removeItem(getKey(userId)));
        instanceCoordinator.broadcast(TOPIC);
        await mirrorWrites();
      }),
  };
}
