import type { Verdict, VerdictDecision, VerdictStatus } from '@riwaq/core';
import type { PoolClient } from 'pg';
import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Database,
} from '../../database/queries';
import type { OrganizationAccess } from '../../http/authorization';
import { PAGE_SIZE } from '../../http/pagination';
import type { TimeSortKey } from '../../http/timeCursor';

const VERDICTS_SQL = `
  SELECT students.id AS "studentId", students.name AS "studentName", text, verdicts.status,
         decision_note AS "decisionNote", submitted_at AS "submittedAt",
         (SELECT extract(year FROM left_on) FROM enrolments
          WHERE enrolments.student_id = students.id
          ORDER BY joined_on DESC, id DESC LIMIT 1) AS "graduationYear"
  FROM verdicts JOIN students ON students.id = verdicts.student_id
  WHERE verdicts.organization_id = $1`;

export function findVerdict(
  database: Database,
  organizationId: string,
  studentId: string,
): Promise<Verdict | undefined> {
  return queryOptionalRow(database, `${VERDICTS_SQL} AND student_id = $2`, [
    organizationId,
    studentId,
  ]);
}

/** Pending verdicts come oldest first, and decided ones newest first. */
export function listVerdicts(
  database: Database,
  organizationId: string,
  status: VerdictStatus,
  afterSortKey: TimeSortKey,
): Promise<Verdict[]> {
  const [comparison, direction] = status === 'pending' ? ['>', 'ASC'] : ['<', 'DESC'];
  return queryRows(
    database,
    `${VERDICTS_SQL} AND verdicts.status = $2
       AND ($3::timestamptz IS NULL OR (submitted_at, student_id) ${comparison} ($3, $4))
     ORDER BY submitted_at ${direction}, student_id ${direction}
     LIMIT ${PAGE_SIZE + 1}`,
    [organizationId, status, ...afterSortKey],
  );
}

export function lockVerdict(
  client: PoolClient,
  organizationId: string,
  studentId: string,
): Promise<{ authorId: string; text: string; status: VerdictStatus } | undefined> {
  return queryOptionalRow(
    client,
    `SELECT author_id AS "authorId", text, status FROM verdicts
     WHERE organization_id = $1 AND student_id = $2 FOR UPDATE`,
    [organizationId, studentId],
  );
}

/** A changed `text` returns the verdict to pending. The same `text` changes nothing. */
export async function upsertVerdict(
  database: Database,
  { organizationId, userId }: OrganizationAccess,
  studentId: string,
  text: string,
  now: Date,
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO verdicts (organization_id, student_id, author_id, text, submitted_at)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (student_id) DO UPDATE
     SET author_id = $3, text = $4, submitted_at = $5, status = 'pending', decision_note = ''
     WHERE verdicts.text <> $4`,
    [organizationId, studentId, userId, text, now],
  );
}

export async function updateVerdictDecision(
  database: Database,
  studentId: string,
  { status, note }: VerdictDecision,
): Promise<void> {
  await executeStatement(
    database,
    'UPDATE verdicts SET status = $2, decision_note = $3 WHERE student_id = $1',
    [studentId, status, note],
  );
}

export async function deleteVerdict(database: Database, studentId: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM verdicts WHERE student_id = $1', [studentId]);
}
