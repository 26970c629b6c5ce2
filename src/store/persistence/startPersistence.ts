import type { AppServices } from '../../platform/appServices';
import type { AppStore } from '../storeTypes';
import { QUERY_ENTRIES, SLICE_ENTRIES, type PersistedEntry } from './persistedEntries';
import { migrateStorage } from './storageMigrations';

/**
 * Restores the stored state, then stores each entry whenever it changes. Slices also follow changes
 * made in other tabs. Rejects, and writes nothing, when the storage cannot be read.
 */
export async function startPersistence(
  store: AppStore,
  { storage, instanceCoordinator }: AppServices,
): Promise<() => void> {
  const allEntries = [...SLICE_ENTRIES, ...QUERY_ENTRIES];
  const storedValues = new Map<string, unknown>();
  let isRestoring = false;

  async function restoreEntry({
    key,
    selectValue,
    createRestoreAction,
  }: PersistedEntry): Promise<void> {
    const json = await storage.getItem(key);
    if (json !== null) {
      const action = createRestoreAction(JSON.parse(json), store.getState());
      isRestoring = true;
      store.dispatch(action);
      isRestoring = false;
    }
    storedValues.set(key, selectValue(store.getState()));
  }

  async function saveValue(key: string, value: unknown): Promise<void> {
    await (value === undefined
      ? storage.removeItem(key)
      : storage.setItem(key, JSON.stringify(value)));
    instanceCoordinator.broadcast(key);
  }

  function saveChangedEntries(): void {
    for (const { key, selectValue } of allEntries) {
      const value = selectValue(store.getState());
      if (!isRestoring && value !== storedValues.get(key)) {
        storedValues.set(key, value);
        // The lock keeps successive saves of one key in order.
        instanceCoordinator
          .runExclusive(key, () => saveValue(key, storedValues.get(key)))
          .catch(console.error);
      }
    }
  }

  await instanceCoordinator.runExclusive('storageMigration', () => migrateStorage(storage));
  await Promise.all(allEntries.map(restoreEntry));

  const unsubscribers = [
    store.subscribe(saveChangedEntries),
    ...SLICE_ENTRIES.map(entry =>
      instanceCoordinator.subscribe(entry.key, () => restoreEntry(entry).catch(console.error)),
    ),
  ];
  return () => unsubscribers.forEach(unsubscribe => unsubscribe());
}

/** Resolves once every change to the slice that was dispatched before this call is stored. */
export function waitUntilSliceIsStored(
  { instanceCoordinator }: AppServices,
  sliceName: string,
): Promise<void> {
  return instanceCoordinator.runExclusive(`state.${sliceName}`, async () => undefined);
}
