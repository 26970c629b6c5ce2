import type {
  CalendarDate,
  Delegation,
  DelegationInput,
  SchoolRecordKey,
  Substitution,
} from '@riwaq/core';
import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Database,
} from '../../database/queries';
import type { UpsertResult } from '../school/setupQueries';

const MAX_LISTED_DELEGATION_COUNT = 500;

const SUBSTITUTION_COLUMNS = `
  absent_teacher_id AS "absentTeacherId", substitute_id AS "substituteId",
  substitutes.name AS "substituteName", start_date AS "startDate", end_date AS "endDate"`;

/** Latest first. With `teacherId`, only those in which that teacher is absent or substitutes. */
export function listDelegations(
  database: Database,
  organizationId: string,
  teacherId: string | null,
): Promise<Delegation[]> {
  return queryRows(
    database,
    `SELECT delegations.id, ${SUBSTITUTION_COLUMNS}, absent_teachers.name AS "absentTeacherName", note
     FROM delegations
     JOIN users AS substitutes ON substitutes.id = substitute_id
     JOIN users AS absent_teachers ON absent_teachers.id = absent_teacher_id
     WHERE organization_id = $1 AND ($2::uuid IS NULL OR $2 IN (absent_teacher_id, substitute_id))
     ORDER BY end_date DESC, delegations.id
     LIMIT ${MAX_LISTED_DELEGATION_COUNT}`,
    [organizationId, teacherId],
  );
}

/** Those that end on or after `minEndDate`. */
export function listSubstitutions(
  database: Database,
  organizationId: string,
  minEndDate: CalendarDate,
): Promise<Substitution[]> {
  return queryRows(
    database,
    `SELECT ${SUBSTITUTION_COLUMNS}
     FROM delegations JOIN users AS substitutes ON substitutes.id = substitute_id
     WHERE organization_id = $1 AND end_date >= $2
     ORDER BY start_date, delegations.id`,
    [organizationId, minEndDate],
  );
}

export function upsertDelegation(
  database: Database,
  { organizationId, id }: SchoolRecordKey,
  { absentTeacherId, substituteId, startDate, endDate, note }: DelegationInput,
): UpsertResult {
  return queryOptionalRow(
    database,
    `INSERT INTO delegations
       (organization_id, id, absent_teacher_id, substitute_id, start_date, end_date, note)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (id) DO UPDATE
     SET absent_teacher_id = $3, substitute_id = $4, start_date = $5, end_date = $6, note = $7
     WHERE delegations.organization_id = $1
     RETURNING id`,
    [organizationId, id, absentTeacherId, substituteId, startDate, endDate, note],
  );
}

export async function deleteDelegation(
  database: Database,
  { organizationId, id }: SchoolRecordKey,
): Promise<void> {
  await executeStatement(
    database,
    'DELETE FROM delegations WHERE organization_id = $1 AND id = $2',
    [organizationId, id],
  );
}
