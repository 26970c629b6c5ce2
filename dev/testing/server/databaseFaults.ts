import type { Pool } from 'pg';
import { SERVER_APPLICATION_NAME, waitUntil } from './serverProcess';

const SERVER_CONNECTIONS_SQL = `pg_stat_activity
  WHERE datname = current_database() AND application_name = '${SERVER_APPLICATION_NAME}'`;

/** Blocks every statement that uses `tableName` until `runSteps` settles. */
export async function runWithLockedTable(
  pool: Pool,
  tableName: string,
  runSteps: () => Promise<void>,
): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query(`BEGIN; LOCK TABLE ${tableName}`);
    await runSteps();
  } finally {
    await client.query('ROLLBACK');
    client.release();
  }
}

/** Waits until a server process's statement that contains `sqlFragment` is waiting for a lock. */
export function waitForBlockedStatement(pool: Pool, sqlFragment: string): Promise<void> {
  return waitUntil(async () => {
    const { rows } = await pool.query(
      `SELECT FROM ${SERVER_CONNECTIONS_SQL} AND wait_event_type = 'Lock' AND strpos(query, $1) > 0`,
      [sqlFragment],
    );
    return rows.length > 0;
  });
}

/** Ends the connections of server processes to the database of `pool`, and no others. */
export async function terminateServerConnections(pool: Pool): Promise<void> {
  await pool.query(`SELECT pg_terminate_backend(pid) FROM ${SERVER_CONNECTIONS_SQL}`);
}
