import {
  countDaysBetween,
  OFFLINE_REGISTER_DAY_COUNT,
  type CalendarDate,
  type Role,
  type SectionStaffing,
  type StudentSummary,
} from '@riwaq/core';
import { queryOptionalRow, queryRows, type Database } from '../../database/queries';
import type { OrganizationAccess } from '../../http/authorization';
import { STUDENT_SUMMARY_COLUMNS, STUDENT_SUMMARY_TABLES } from '../students/studentSql';

export interface StaffingRow extends SectionStaffing {
  sectionId: string;
  coveredTeacherIds: string[];
}

/** $1 is the organization, $2 the user and $3 the date that a delegation must cover. */
const STAFFING_SQL = `
  SELECT sections.id AS "sectionId", class_teacher_id AS "classTeacherId",
         to_json(ARRAY(
           SELECT json_build_object('id', id, 'teacherId', teacher_id)
           FROM subjects WHERE class_id = sections.class_id
         )) AS subjects,
         ARRAY(
           SELECT absent_teacher_id FROM delegations
           WHERE organization_id = $1 AND substitute_id = $2 AND $3 BETWEEN start_date AND end_date
         ) AS "coveredTeacherIds"
  FROM sections
  WHERE sections.organization_id = $1`;

/** A delegation covers no date older than a register that a device can still take offline. */
function toStaffingValues(
  { organizationId, userId, today }: OrganizationAccess,
  date: CalendarDate,
): unknown[] {
  const isCoverable = countDaysBetween(date, today) <= OFFLINE_REGISTER_DAY_COUNT;
  return [organizationId, userId, isCoverable ? date : null];
}

export function listSectionStaffing(
  database: Database,
  access: OrganizationAccess,
  date: CalendarDate,
): Promise<StaffingRow[]> {
  return queryRows(database, STAFFING_SQL, toStaffingValues(access, date));
}

export function findSectionStaffing(
  database: Database,
  access: OrganizationAccess,
  date: CalendarDate,
  sectionId: string,
): Promise<StaffingRow | undefined> {
  return queryOptionalRow(database, `${STAFFING_SQL} AND sections.id = $4`, [
    ...toStaffingValues(access, date),
    sectionId,
  ]);
}

export function findStudentWithLinks(
  database: Database,
  { organizationId, userId, today }: OrganizationAccess,
  studentId: string,
): Promise<(StudentSummary & { linkedRoles: Role[]; staffing: StaffingRow }) | undefined> {
  return queryOptionalRow(
    database,
    `SELECT ${STUDENT_SUMMARY_COLUMNS}, to_json(staffing) AS staffing,
            ARRAY(SELECT role FROM student_links WHERE student_id = $4 AND user_id = $2) AS "linkedRoles"
     FROM ${STUDENT_SUMMARY_TABLES},
          LATERAL (${STAFFING_SQL} AND sections.id = students.section_id) AS staffing
     WHERE students.organization_id = $1 AND students.id = $4`,
    [organizationId, userId, today, studentId],
  );
}
