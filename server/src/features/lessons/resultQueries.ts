import type { AssignmentResult, AssignmentResultKey } from '@riwaq/core';
import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Database,
} from '../../database/queries';
import { ASSIGNED_STUDENTS_SQL } from './assignmentSql';

export function listMistakeCounts(
  database: Database,
  assignmentId: string,
): Promise<Pick<AssignmentResult, 'studentId' | 'mistakeCount'>[]> {
  return queryRows(
    database,
    `SELECT student_id AS "studentId", mistake_count AS "mistakeCount"
     FROM assignment_results WHERE assignment_id = $1`,
    [assignmentId],
  );
}

export async function updateResultScores(
  database: Database,
  assignmentId: string,
  scores: Pick<AssignmentResult, 'studentId' | 'score'>[],
): Promise<void> {
  await executeStatement(
    database,
    `UPDATE assignment_results SET score = entry.score
     FROM json_to_recordset($2) AS entry("studentId" uuid, score numeric)
     WHERE assignment_id = $1 AND student_id = entry."studentId"`,
    [assignmentId, JSON.stringify(scores)],
  );
}

/** Returns undefined when the assignment does not apply to the student. A correction keeps marked_at. */
export function upsertResult(
  database: Database,
  assignmentId: string,
  { studentId, mistakeCount, score, behaviour, note, ownPassage }: AssignmentResult,
  now: Date,
): Promise<{ studentId: string } | undefined> {
  return queryOptionalRow(
    database,
    `INSERT INTO assignment_results (organization_id, assignment_id, student_id, mistake_count, score,
                                     behaviour, note, surah, ayah_from, ayah_to, marked_at)
     SELECT organization_id, id, $2, $3, $4, $5, $6, $7, $8, $9, $10
     FROM assignments WHERE id = $1 AND $2::uuid IN (${ASSIGNED_STUDENTS_SQL})
     ON CONFLICT (assignment_id, student_id) DO UPDATE
       SET mistake_count = $3, score = $4, behaviour = $5, note = $6,
           surah = $7, ayah_from = $8, ayah_to = $9
     RETURNING student_id AS "studentId"`,
    [
      assignmentId,
      studentId,
      mistakeCount,
      score,
      behaviour,
      note,
      ownPassage?.surah,
      ownPassage?.ayahFrom,
      ownPassage?.ayahTo,
      now,
    ],
  );
}

export async function deleteResult(
  database: Database,
  { assignmentId, studentId }: AssignmentResultKey,
): Promise<void> {
  await executeStatement(
    database,
    'DELETE FROM assignment_results WHERE assignment_id = $1 AND student_id = $2',
    [assignmentId, studentId],
  );
}
