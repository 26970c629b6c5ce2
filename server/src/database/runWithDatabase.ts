import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { createLogger } from '../createLogger';
import { databaseSettingsSchema, readSettings } from '../settings';
import { createPool } from './pool';

/** For operator commands: opens a pool on DATABASE_URL for the duration of `runCommand`. */
export async function runWithDatabase<Result>(
  runCommand: (pool: Pool, logger: Logger) => Promise<Result>,
): Promise<Result> {
  const logger = createLogger('warn');
  const pool = createPool(readSettings(databaseSettingsSchema).DATABASE_URL, logger);
  try {
    return await runCommand(pool, logger);
  } finally {
    await pool.end();
  }
}
