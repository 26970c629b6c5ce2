import type { KeyValueStorage } from '../../platform/storage';

const VERSION_KEY = 'storageVersion';

type StorageMigration = (storage: KeyValueStorage) => Promise<void>;

/** Entry N upgrades version N + 1 to N + 2. Version 1 is the first format. */
const STORAGE_MIGRATIONS: StorageMigration[] = [];

export async function migrateStorage(
  storage: KeyValueStorage,
  migrations = STORAGE_MIGRATIONS,
): Promise<void> {
  const storedVersion = await storage.getItem(VERSION_KEY);
  if (storedVersion === null) {
    await storage.setItem(VERSION_KEY, String(migrations.length + 1));
    return;
  }
  let version = Number(storedVersion);
  for (const runMigration of migrations.slice(version - 1)) {
    await runMigration(storage);
    version += 1;
    await storage.setItem(VERSION_KEY, String(version));
  }
}
