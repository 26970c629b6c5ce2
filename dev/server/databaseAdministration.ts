import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { createLogger } from '../../server/src/createLogger';
import { createPool } from '../../server/src/database/pool';

export const DEV_DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://localhost:5432/riwaq_dev';

const UNDEFINED_DATABASE_SQLSTATE = '3D000';

function getQuotedName(databaseUrl: string): string {
  return pg.escapeIdentifier(new URL(databaseUrl).pathname.slice(1));
}

export async function runWithPool<Result>(
  databaseUrl: string,
  runStatements: (pool: pg.Pool) => Promise<Result>,
): Promise<Result> {
  const pool = createPool(databaseUrl, createLogger('error'));
  try {
    return await runStatements(pool);
  } finally {
    await pool.end();
  }
}

async function runOnServer(sql: string): Promise<void> {
  const maintenanceUrl = Object.assign(new URL(DEV_DATABASE_URL), { pathname: '/postgres' });
  await runWithPool(maintenanceUrl.href, pool => pool.query(sql));
}

export async function createDevDatabaseIfMissing(): Promise<void> {
  try {
    await runWithPool(DEV_DATABASE_URL, pool => pool.query('SELECT 1'));
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === UNDEFINED_DATABASE_SQLSTATE)) {
      throw error;
    }
    await runOnServer(
      `CREATE DATABASE ${getQuotedName(DEV_DATABASE_URL)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
}

/** Creates a database with a unique name on the dev server and returns its URL. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<string> {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname += `_${randomBytes(6).toString('hex')}`;
  const templateName = templateUrl ? getQuotedName(templateUrl) : 'template0';
  await runOnServer(
    `CREATE DATABASE ${getQuotedName(url.href)} TEMPLATE ${templateName} ENCODING 'UTF8'`,
  );
  return url.href;
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runOnServer(`DROP DATABASE IF EXISTS ${getQuotedName(databaseUrl)}`);
}
