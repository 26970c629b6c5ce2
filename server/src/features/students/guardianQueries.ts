import type { Guardian, GuardianAssignment, GuardianContact } from '@riwaq/core';
import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Database,
} from '../../database/queries';

const MAX_SUGGESTION_COUNT = 4;

/** A Guardian, selected from `guardians`. */
export const GUARDIAN_COLUMNS = `
  guardians.id, guardians.name, phone, email,
  to_json(ARRAY(
    SELECT json_build_object('id', children.id, 'name', children.name)
    FROM student_guardians AS assignments JOIN students AS children ON children.id = student_id
    WHERE assignments.guardian_id = guardians.id
    ORDER BY children.search_name
  )) AS children`;

export function searchGuardians(
  database: Database,
  organizationId: string,
  query: string,
): Promise<Guardian[]> {
  return queryRows(
    database,
    `SELECT ${GUARDIAN_COLUMNS} FROM guardians
     WHERE organization_id = $1 AND strpos(search_text, (SELECT to_search_text($2))) > 0
     ORDER BY name
     LIMIT ${MAX_SUGGESTION_COUNT}`,
    [organizationId, query],
  );
}

export function findGuardianByEmail(
  database: Database,
  organizationId: string,
  email: string,
): Promise<{ id: string } | undefined> {
  return queryOptionalRow(
    database,
    'SELECT id FROM guardians WHERE organization_id = $1 AND email = $2 LIMIT 1',
    [organizationId, email],
  );
}

/** Skips an id that belongs to another school, which upsertGuardianAssignments then rejects. */
export async function upsertGuardians(
  database: Database,
  organizationId: string,
  guardians: (GuardianContact & { id: string })[],
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO guardians (organization_id, id, name, phone, email)
     SELECT $1, * FROM json_to_recordset($2) AS input (id uuid, name text, phone text, email text)
     ON CONFLICT (id) DO UPDATE
     SET name = excluded.name, phone = excluded.phone, email = excluded.email
     WHERE guardians.organization_id = $1`,
    [organizationId, JSON.stringify(guardians)],
  );
}

export async function upsertGuardianAssignments(
  database: Database,
  organizationId: string,
  assignments: GuardianAssignment[],
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO student_guardians (organization_id, student_id, guardian_id, relation)
     SELECT DISTINCT ON ("studentId", "guardianId") $1::uuid, *
     FROM json_to_recordset($2) AS input ("studentId" uuid, "guardianId" uuid, relation text)
     ON CONFLICT (student_id, guardian_id) DO UPDATE SET relation = excluded.relation
     WHERE student_guardians.organization_id = $1`,
    [organizationId, JSON.stringify(assignments)],
  );
}

export async function deleteGuardianAssignment(
  database: Database,
  organizationId: string,
  studentId: string,
  guardianId: string,
): Promise<void> {
  await executeStatement(
    database,
    `DELETE FROM student_guardians
     WHERE organization_id = $1 AND student_id = $2 AND guardian_id = $3`,
    [organizationId, studentId, guardianId],
  );
}

export async function deleteUnassignedGuardians(
  database: Database,
  organizationId: string,
): Promise<void> {
  await executeStatement(
    database,
    `DELETE FROM guardians
     WHERE organization_id = $1
       AND NOT EXISTS (SELECT FROM student_guardians WHERE guardian_id = guardians.id)`,
    [organizationId],
  );
}
