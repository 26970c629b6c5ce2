import type { CalendarDate } from '@riwaq/core';
import { queryRows, type Database } from '../../database/queries';

export interface Absence {
  organizationId: string;
  organizationName: string;
  studentId: string;
  studentName: string;
  date: CalendarDate;
  /** The student's linked parents. */
  userIds: string[];
}

/** Those of `studentIds` who have a linked parent and are absent in any register of `date`. */
export function listAbsences(
  database: Database,
  studentIds: string[],
  date: CalendarDate,
): Promise<Absence[]> {
  return queryRows(
    database,
    `SELECT organizations.id AS "organizationId", organizations.name AS "organizationName",
            students.id AS "studentId", students.name AS "studentName", $2::date AS date,
            array_agg(user_id) AS "userIds"
     FROM students
     JOIN organizations ON organizations.id = students.organization_id
     JOIN student_links ON student_links.student_id = students.id AND role = 'parent'
     WHERE students.id IN (
       SELECT student_id FROM attendance WHERE student_id = ANY($1) AND date = $2 AND status = 'absent'
     )
     GROUP BY organizations.id, students.id`,
    [studentIds, date],
  );
}
