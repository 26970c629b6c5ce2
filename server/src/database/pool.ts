import { userInfo } from 'node:os';
import { setTimeout as waitMilliseconds } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 10_000;

// query_timeout runs in the client, and covers a database host that stops responding.
/** The app abandons a request after 15 s, so a longer statement serves nobody. */
export const REQUEST_POOL_TIMEOUTS: pg.PoolConfig = {
  statement_timeout: 15_000,
  query_timeout: 20_000,
  idle_in_transaction_session_timeout: 60_000,
};
export const JOB_POOL_TIMEOUTS: pg.PoolConfig = {
  statement_timeout: 300_000,
  query_timeout: 305_000,
  idle_in_transaction_session_timeout: 600_000,
};

// pg takes its default user from $USER, which may be unset.
pg.defaults.user ??= userInfo().username;

// Rows carry the API's own types: a CalendarDate, an ISO instant and numbers.
const { DATE, INT8, NUMERIC, TIME, TIMESTAMPTZ } = pg.types.builtins;
pg.types.setTypeParser(DATE, text => text);
pg.types.setTypeParser(TIME, text => text.slice(0, 5));
pg.types.setTypeParser(TIMESTAMPTZ, text => new Date(text).toISOString());
pg.types.setTypeParser(INT8, Number);
pg.types.setTypeParser(NUMERIC, Number);

export function createPool(
  databaseUrl: string,
  logger: Logger,
  timeouts: pg.PoolConfig = {},
): pg.Pool {
  const pool = new pg.Pool({
    ...timeouts,
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    // JIT compilation takes longer than any query here. The default random_page_cost assumes a
    // spinning disk, and makes the planner scan a whole table to join a page of rows.
    options: '-c TimeZone=UTC -c jit=off -c random_page_cost=1.1',
  });
  // Without these listeners, a dropped connection would end the process.
  const logConnectionError = (error: Error): void =>
    logger.warn({ error }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));
  return pool;
}

/**
 * pool.end() alone abandons the statements that are waiting for a connection, such as the one with
 * which a stopping worker records its last job as done.
 */
export async function closePool(pool: pg.Pool): Promise<void> {
  while (pool.waitingCount > 0) {
    await waitMilliseconds(10);
  }
  await pool.end();
}
