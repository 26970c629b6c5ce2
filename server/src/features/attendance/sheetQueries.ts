import type { AttendanceSave, AttendanceSheet, RegisterKey } from '@riwaq/core';
import { executeStatement, queryRow, type Database } from '../../database/queries';
import { sendAbsenceMessagesJob } from './absenceJobs';

type StoredSheet = Omit<AttendanceSheet, 'canRecord'>;

/** Every statement in this file takes these as $1 to $4. */
function toKeyValues({ organizationId, sectionId, date, subjectId }: RegisterKey): unknown[] {
  return [organizationId, sectionId, date, subjectId];
}

/** A recorded student stays on the sheet even if a move or withdrawal was later backdated. */
const SHEET_STUDENT_IDS_SQL = `
  SELECT student_id FROM enrolments WHERE section_id = $2 AND period @> $3::date
  UNION
  SELECT student_id FROM attendance
  WHERE section_id = $2 AND date = $3 AND subject_id IS NOT DISTINCT FROM $4::uuid`;

const HOLIDAY_NAME_SQL = `
  SELECT min(name) FROM holidays WHERE organization_id = $1 AND $3 BETWEEN start_date AND end_date`;

export function getStoredSheet(database: Database, key: RegisterKey): Promise<StoredSheet> {
  return queryRow(
    database,
    `SELECT sections.organization_id AS "organizationId", sections.id AS "sectionId",
            $3::date AS date, $4::uuid AS "subjectId",
            (SELECT name FROM classes WHERE id = class_id) AS "className", name AS "sectionName",
            (SELECT name FROM subjects WHERE id = $4) AS "subjectName",
            (${HOLIDAY_NAME_SQL}) AS "holidayName",
            to_json(ARRAY(
              SELECT sheet_row FROM (
                SELECT id, name, (
                  SELECT record FROM (
                    SELECT status, versions[1] AS version FROM attendance
                    WHERE student_id = students.id AND date = $3 AND subject_id IS NOT DISTINCT FROM $4
                  ) AS record
                )
                FROM students
                WHERE id = ANY(ARRAY(${SHEET_STUDENT_IDS_SQL}))
                ORDER BY search_name, id
              ) AS sheet_row
            )) AS rows
     FROM sections
     WHERE sections.organization_id = $1 AND sections.id = $2`,
    toKeyValues(key),
  );
}

/**
 * Stores nothing on a holiday. Skips an entry whose student is not on the sheet, and one whose
 * record has changed to another status since `baseVersion`. Sorting makes concurrent saves lock
 * their rows in the same order. The same statement enqueues sendAbsenceMessagesJob, so that the job
 * commits with the records without the round trips of a transaction.
 */
export async function upsertAttendance(
  database: Database,
  key: RegisterKey,
  { version, entries }: AttendanceSave,
): Promise<void> {
  await executeStatement(
    database,
    `WITH entries AS (
       SELECT * FROM json_to_recordset($6) AS entry ("studentId" uuid, status text, "baseVersion" uuid)
       WHERE "studentId" IN (${SHEET_STUDENT_IDS_SQL}) AND (${HOLIDAY_NAME_SQL}) IS NULL
     ), records AS (
       INSERT INTO attendance AS stored
         (organization_id, section_id, date, subject_id, student_id, status, versions)
       SELECT $1, $2, $3, $4, "studentId", status, ARRAY[$5::uuid] FROM entries ORDER BY "studentId"
       ON CONFLICT (student_id, date, subject_id) DO UPDATE
       SET status = excluded.status,
           versions = CASE WHEN stored.status = excluded.status
                           THEN stored.versions || excluded.versions
                           ELSE excluded.versions END
       WHERE $5 <> ALL(stored.versions)
         AND (stored.status = excluded.status
              OR (SELECT "baseVersion" FROM entries WHERE "studentId" = stored.student_id)
                 = ANY(stored.versions))
       RETURNING student_id, status
     )
     SELECT graphile_worker.add_job($7, json_build_object('studentIds', json_agg(student_id), 'date', $3))
     FROM records WHERE status = 'absent' HAVING count(*) > 0`,
    [...toKeyValues(key), version, JSON.stringify(entries), sendAbsenceMessagesJob.name],
  );
}

export async function deleteRegister(database: Database, key: RegisterKey): Promise<void> {
  await executeStatement(
    database,
    `DELETE FROM attendance
     WHERE organization_id = $1 AND section_id = $2 AND date = $3
       AND subject_id IS NOT DISTINCT FROM $4`,
    toKeyValues(key),
  );
}
