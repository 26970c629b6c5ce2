import type {
  CalendarDate,
  DateRange,
  SectionAttendanceQuery,
  SectionAttendanceRow,
  StudentAttendanceRecord,
  TakenRegister,
} from '@riwaq/core';
import { queryRows, type Database } from '../../database/queries';

export function listRegistersByDate(
  database: Database,
  organizationId: string,
  date: CalendarDate,
): Promise<TakenRegister[]> {
  return queryRows(
    database,
    `SELECT organization_id AS "organizationId", section_id AS "sectionId",
            subject_id AS "subjectId", date,
            json_build_object('present', present, 'absent', absent, 'late', late, 'excused', excused)
              AS counts
     FROM register_counts
     WHERE organization_id = $1 AND date = $2 AND present + absent + late + excused > 0`,
    [organizationId, date],
  );
}

/** One row for everyone who was in the section during the range, even if they have since left. */
export function listAttendanceBySection(
  database: Database,
  sectionId: string,
  { startDate, endDate, subjectId }: SectionAttendanceQuery,
): Promise<SectionAttendanceRow[]> {
  return queryRows(
    database,
    `WITH records AS (
       SELECT student_id, json_object_agg(date, status ORDER BY date) AS status_by_date
       FROM attendance
       WHERE section_id = $1 AND date BETWEEN $2 AND $3 AND subject_id IS NOT DISTINCT FROM $4
       GROUP BY student_id
     )
     SELECT id, name, coalesce(status_by_date, '{}') AS "statusByDate"
     FROM students LEFT JOIN records ON student_id = id
     WHERE id IN (
       SELECT student_id FROM enrolments WHERE section_id = $1 AND period && daterange($2, $3, '[]')
       UNION
       SELECT student_id FROM records
     )
     ORDER BY search_name, id`,
    [sectionId, startDate, endDate, subjectId],
  );
}

/** In date order, with a date's daily record before its subject records. */
export function listAttendanceByStudent(
  database: Database,
  studentId: string,
  { startDate, endDate }: DateRange,
): Promise<StudentAttendanceRecord[]> {
  return queryRows(
    database,
    `SELECT date, subject_id AS "subjectId", subjects.name AS "subjectName", status
     FROM attendance LEFT JOIN subjects ON subjects.id = subject_id
     WHERE student_id = $1 AND date BETWEEN $2 AND $3
     ORDER BY date, subjects.name NULLS FIRST`,
    [studentId, startDate, endDate],
  );
}
