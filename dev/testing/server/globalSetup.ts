import type { TestProject } from 'vitest/node';
import { createLogger } from '../../../server/src/createLogger';
import { migrateDatabase } from '../../../server/src/database/migrateDatabase';
import {
  createTemporaryDatabase,
  dropDatabase,
  runWithPool,
} from '../../server/databaseAdministration';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

/** Migrates one database, which each test file then copies. */
export default async function createTemplateDatabase(
  project: TestProject,
): Promise<() => Promise<void>> {
  const templateUrl = await createTemporaryDatabase();
  await runWithPool(templateUrl, pool => migrateDatabase(pool, createLogger('error')));
  project.provide('templateDatabaseUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
