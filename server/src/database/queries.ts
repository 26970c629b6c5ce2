import type { Pool, PoolClient, QueryResult, QueryResultRow } from 'pg';

/** The pool, or the client of an open transaction. */
export type Database = Pool | PoolClient;

const statementNames = new Map<string, string>();

/** Prepares each distinct `sql` once per connection, so `sql` must never contain a value. */
function runStatement<Row extends QueryResultRow>(
  database: Database,
  sql: string,
  values: unknown[],
): Promise<QueryResult<Row>> {
  let name = statementNames.get(sql);
  if (!name) {
    name = `statement_${statementNames.size}`;
    statementNames.set(sql, name);
  }
  return database.query<Row>({ name, text: sql, values });
}

export async function queryRows<Row extends QueryResultRow>(
  database: Database,
  sql: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const result = await runStatement<Row>(database, sql, values);
  return result.rows;
}

export async function queryOptionalRow<Row extends QueryResultRow>(
  database: Database,
  sql: string,
  values: unknown[] = [],
): Promise<Row | undefined> {
  const result = await runStatement<Row>(database, sql, values);
  return result.rows[0];
}

/** For statements that always return a row, such as an aggregate or INSERT … RETURNING. */
export async function queryRow<Row extends QueryResultRow>(
  database: Database,
  sql: string,
  values: unknown[] = [],
): Promise<Row> {
  const row = await queryOptionalRow<Row>(database, sql, values);
  if (!row) {
    throw new Error(`Expected 1 row but got 0 from: ${sql}`);
  }
  return row;
}

/** Returns the number of rows that the statement changed. */
export async function executeStatement(
  database: Database,
  sql: string,
  values: unknown[] = [],
): Promise<number> {
  const result = await runStatement(database, sql, values);
  return result.rowCount ?? 0;
}

export async function runInTransaction<Result>(
  pool: Pool,
  runStatements: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await runStatements(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // A client that cannot roll back is discarded instead of returning to the pool.
    await client.query('ROLLBACK').then(
      () => client.release(),
      () => client.release(true),
    );
    throw error;
  }
}
