import { DEFAULT_GRADES, type Grade } from '@riwaq/core';
import type { PoolClient } from 'pg';
import { executeStatement, queryRows, type Database } from '../../database/queries';

/** Highest first. Returns DEFAULT_GRADES until an admin has saved a scale. */
export async function listGrades(
  database: Database,
  organizationId: string,
): Promise<readonly Grade[]> {
  const grades = await queryRows<Grade>(
    database,
    `SELECT letter, min_pct AS "minPct" FROM grades
     WHERE organization_id = $1 ORDER BY min_pct DESC`,
    [organizationId],
  );
  return grades.length > 0 ? grades : DEFAULT_GRADES;
}

export async function replaceGrades(
  client: PoolClient,
  organizationId: string,
  grades: Grade[],
): Promise<void> {
  await executeStatement(client, 'DELETE FROM grades WHERE organization_id = $1', [organizationId]);
  await executeStatement(
    client,
    `INSERT INTO grades (organization_id, letter, min_pct)
     SELECT $1, letter, "minPct" FROM json_to_recordset($2) AS grade(letter text, "minPct" numeric)`,
    [organizationId, JSON.stringify(grades)],
  );
}
