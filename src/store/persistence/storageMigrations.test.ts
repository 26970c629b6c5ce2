import { createMemoryStorage } from '../../../dev/testing/app/createTestServices';
import { migrateStorage } from './storageMigrations';

it('runs no migration on a new installation', async () => {
  const migration = jest.fn();

  await migrateStorage(createMemoryStorage(), [migration]);

  expect(migration).not.toHaveBeenCalled();
});

it('runs only the migrations added since the stored version, once', async () => {
  const storage = createMemoryStorage();
  const [oldMigration, newMigration] = [jest.fn(), jest.fn()];
  await migrateStorage(storage, [oldMigration]);

  await migrateStorage(storage, [oldMigration, newMigration]);
  await migrateStorage(storage, [oldMigration, newMigration]);

  expect([oldMigration.mock.calls.length, newMigration.mock.calls.length]).toEqual([0, 1]);
});
