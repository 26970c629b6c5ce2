import type {
  AttendanceCounts,
  CalendarDate,
  MinorUnits,
  RosterStudent,
  SectionAttendanceQuery,
  SectionName,
  StudentSummary,
} from '@riwaq/core';
import { queryRow, queryRows, type Database } from '../../database/queries';
import type { OrganizationAccess } from '../../http/authorization';
import { ATTENDANCE_COUNTS_JSON } from '../attendance/attendanceSql';
import { STUDENT_SUMMARY_COLUMNS, STUDENT_SUMMARY_TABLES } from '../students/studentSql';

export interface StudentAttendanceTotal extends RosterStudent, SectionName {
  counts: AttendanceCounts;
}

export interface StudentArrears extends StudentSummary {
  guardianName: string | null;
  guardianPhone: string | null;
  chargeCount: number;
  oldestDueDate: CalendarDate;
  balance: MinorUnits;
}

/** The names of a section and, unless `subjectId` is null, of one of its subjects. */
export function getRegisterNames(
  database: Database,
  sectionId: string,
  subjectId: string | null,
): Promise<SectionName & { subjectName: string | null }> {
  return queryRow(
    database,
    `SELECT classes.name AS "className", sections.name AS "sectionName",
            (SELECT name FROM subjects WHERE id = $2) AS "subjectName"
     FROM sections JOIN classes ON classes.id = class_id WHERE sections.id = $1`,
    [sectionId, subjectId],
  );
}

/**
 * A student has a row for each section that they were in during the range, even after leaving.
 * Records are grouped one section at a time, because a whole school's would be sorted on disk.
 */
export function listAttendanceTotals(
  database: Database,
  sectionIds: string[],
  { startDate, endDate, subjectId }: SectionAttendanceQuery,
): Promise<StudentAttendanceTotal[]> {
  return queryRows(
    database,
    `SELECT students.id, students.name, classes.name AS "className", sections.name AS "sectionName", counts
     FROM sections
     JOIN classes ON classes.id = class_id
     CROSS JOIN LATERAL (
       SELECT student_id, ${ATTENDANCE_COUNTS_JSON} AS counts
       FROM (
         SELECT student_id, status FROM attendance
         WHERE section_id = sections.id AND date BETWEEN $2 AND $3 AND subject_id IS NOT DISTINCT FROM $4
         UNION ALL
         SELECT student_id, NULL FROM enrolments
         WHERE section_id = sections.id AND period && daterange($2, $3, '[]')
       ) AS attendance
       GROUP BY student_id
     ) AS totals
     JOIN students ON students.id = student_id
     WHERE sections.id = ANY($1)
     ORDER BY classes.name, sections.name, search_name, students.id`,
    [sectionIds, startDate, endDate, subjectId],
  );
}

/** Largest overdue balance first. Students who have left are included, under their last section. */
export function listArrears(
  database: Database,
  { organizationId, today }: OrganizationAccess,
  sectionId: string | undefined,
): Promise<StudentArrears[]> {
  return queryRows(
    database,
    `WITH arrears AS (
       SELECT student_id, count(*) AS "chargeCount", min(due_date) AS "oldestDueDate", sum(balance) AS balance
       FROM fee_charges WHERE organization_id = $1 AND balance > 0 AND due_date < $2
       GROUP BY student_id
     )
     SELECT ${STUDENT_SUMMARY_COLUMNS}, "chargeCount", "oldestDueDate", balance,
            guardian.name AS "guardianName", guardian.phone AS "guardianPhone"
     FROM ${STUDENT_SUMMARY_TABLES}
     JOIN arrears ON arrears.student_id = students.id
     LEFT JOIN LATERAL (
       SELECT name, phone FROM student_guardians JOIN guardians ON guardians.id = guardian_id
       WHERE student_id = students.id ORDER BY phone = '', name LIMIT 1
     ) AS guardian ON true
     WHERE $3::uuid IS NULL OR sections.id = $3
     ORDER BY balance DESC, search_name, students.id`,
    [organizationId, today, sectionId],
  );
}
