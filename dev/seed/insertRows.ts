import type { Database } from '../../server/src/database/queries';

/** For seeds, tests and benchmarks. The first row's keys name the columns. */
export async function insertRows(
  database: Database,
  tableName: string,
  rows: Record<string, unknown>[],
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) {
    return;
  }
  const columns = Object.keys(firstRow).join(', ');
  await database.query(
    `INSERT INTO ${tableName} (${columns})
     SELECT ${columns} FROM json_populate_recordset(NULL::${tableName}, $1)`,
    [JSON.stringify(rows)],
  );
}
