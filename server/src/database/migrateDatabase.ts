import { runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import { fileURLToPath } from 'node:url';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { createWorkerLogger } from '../jobs/createWorkerLogger';

/** Applies pending migrations in one transaction and returns their names. */
export async function migrateDatabase(pool: Pool, logger: Logger): Promise<string[]> {
  await runMigrations({ pgPool: pool, logger: createWorkerLogger(logger) });

  const client = await pool.connect();
  try {
    const migrations = await runner({
      dbClient: client,
      dir: fileURLToPath(new URL('../../migrations', import.meta.url)),
      direction: 'up',
      migrationsTable: 'schema_migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: message => logger.debug(message),
    });
    return migrations.map(migration => migration.name);
  } finally {
    client.release();
  }
}
