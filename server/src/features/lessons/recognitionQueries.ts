import type { Recognition, RecognitionInput, RecognitionKey } from '@riwaq/core';
import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Database,
} from '../../database/queries';
import { PAGE_SIZE } from '../../http/pagination';
import type { TimeSortKey } from '../../http/timeCursor';
import { STUDENT_SUMMARY_TABLES } from '../students/studentSql';

const RECOGNITIONS_SQL = `
  SELECT recognitions.id, students.id AS "studentId", students.name AS "studentName",
         classes.name AS "className", sections.name AS "sectionName",
         title, period, note, awarded_at AS "awardedAt"
  FROM ${STUDENT_SUMMARY_TABLES} JOIN recognitions ON student_id = students.id`;

export function listRecognitions(
  database: Database,
  organizationId: string,
  sectionIds: string[],
  sortKey: TimeSortKey,
): Promise<Recognition[]> {
  return queryRows(
    database,
    `${RECOGNITIONS_SQL}
     WHERE recognitions.organization_id = $1 AND section_id = ANY($2)
       AND ($3::timestamptz IS NULL OR (awarded_at, recognitions.id) < ($3, $4))
     ORDER BY awarded_at DESC, recognitions.id DESC
     LIMIT ${PAGE_SIZE + 1}`,
    [organizationId, sectionIds, ...sortKey],
  );
}

export function listStudentRecognitions(
  database: Database,
  studentId: string,
): Promise<Recognition[]> {
  return queryRows(
    database,
    `${RECOGNITIONS_SQL} WHERE student_id = $1 ORDER BY awarded_at DESC, recognitions.id DESC`,
    [studentId],
  );
}

/** Returns undefined when the id belongs to another student. A correction keeps awarded_at. */
export function upsertRecognition(
  database: Database,
  { organizationId, studentId, id }: RecognitionKey,
  { title, period, note }: RecognitionInput,
  now: Date,
): Promise<{ id: string } | undefined> {
  return queryOptionalRow(
    database,
    `INSERT INTO recognitions (organization_id, student_id, id, title, period, note, awarded_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (id) DO UPDATE SET title = $4, period = $5, note = $6
       WHERE recognitions.student_id = $2
     RETURNING id`,
    [organizationId, studentId, id, title, period, note, now],
  );
}

export async function deleteRecognition(
  database: Database,
  { studentId, id }: RecognitionKey,
): Promise<void> {
  await executeStatement(database, 'DELETE FROM recognitions WHERE student_id = $1 AND id = $2', [
    studentId,
    id,
  ]);
}
