import type { Exam, ExamInput, ExamKey } from '@riwaq/core';
import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Database,
} from '../../database/queries';

export const EXAM_COLUMNS = `
  exams.id, term_id AS "termId", exams.name, exams.date, max_marks AS "maxMarks"`;

const EXAM_SQL = `SELECT ${EXAM_COLUMNS} FROM exams WHERE organization_id = $1 AND id = $2`;

/** Latest first. */
export function listExams(database: Database, organizationId: string): Promise<Exam[]> {
  return queryRows(
    database,
    `SELECT ${EXAM_COLUMNS} FROM exams WHERE organization_id = $1 ORDER BY date DESC, name`,
    [organizationId],
  );
}

export function findExam(
  database: Database,
  { organizationId, examId }: ExamKey,
): Promise<Exam | undefined> {
  return queryOptionalRow(database, EXAM_SQL, [organizationId, examId]);
}

/** Blocks a change of max_marks until the transaction ends, but not other teachers' marks. */
export function lockExam(
  database: Database,
  { organizationId, examId }: ExamKey,
): Promise<Exam | undefined> {
  return queryOptionalRow(database, `${EXAM_SQL} FOR SHARE`, [organizationId, examId]);
}

export async function isDateInTerm(
  database: Database,
  organizationId: string,
  { termId, date }: Pick<Exam, 'termId' | 'date'>,
): Promise<boolean> {
  const term = await queryOptionalRow(
    database,
    `SELECT id FROM terms
     WHERE organization_id = $1 AND id = $2 AND $3 BETWEEN start_date AND end_date`,
    [organizationId, termId, date],
  );
  return term !== undefined;
}

/** Returns undefined when the id belongs to another organization. */
export function upsertExam(
  database: Database,
  { organizationId, examId }: ExamKey,
  { termId, name, date, maxMarks }: ExamInput,
): Promise<{ id: string } | undefined> {
  return queryOptionalRow(
    database,
    `INSERT INTO exams (organization_id, id, term_id, name, date, max_marks)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (id) DO UPDATE SET term_id = $3, name = $4, date = $5, max_marks = $6
       WHERE exams.organization_id = $1
     RETURNING id`,
    [organizationId, examId, termId, name, date, maxMarks],
  );
}

export async function deleteExam(
  database: Database,
  { organizationId, examId }: ExamKey,
): Promise<void> {
  await executeStatement(database, 'DELETE FROM exams WHERE organization_id = $1 AND id = $2', [
    organizationId,
    examId,
  ]);
}
