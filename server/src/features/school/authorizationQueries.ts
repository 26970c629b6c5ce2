import type { CalendarDate, RegisterKey, Role, SectionStaffing, StudentSummary } from '@riwaq/core';
import { queryOptionalRow, queryRows, type Database } from '../../database/queries';
import type { OrganizationAccess } from '../../http/authorization';
import { MEMBER_ACCESS_SQL, type MemberAccess } from '../organizations/membershipQueries';
import { STUDENT_SUMMARY_COLUMNS, STUDENT_SUMMARY_TABLES } from '../students/studentSql';

export interface StaffingRow extends SectionStaffing {
  sectionId: string;
  date: CalendarDate;
  /** The teachers who delegated `date` to the user. */
  coveredTeacherIds: string[];
}

/** $1 is the organization, $2 the user and $3 the date that a delegation must cover. */
const STAFFING_SQL = `
  SELECT sections.id AS "sectionId", $3::date AS date, class_teacher_id AS "classTeacherId",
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

export function listSectionStaffing(
  database: Database,
  { organizationId, userId }: OrganizationAccess,
  date: CalendarDate,
): Promise<StaffingRow[]> {
  return queryRows(database, STAFFING_SQL, [organizationId, userId, date]);
}

export function findSectionStaffing(
  database: Database,
  { organizationId, userId }: OrganizationAccess,
  date: CalendarDate,
  sectionId: string,
): Promise<StaffingRow | undefined> {
  return queryOptionalRow(database, `${STAFFING_SQL} AND sections.id = $4`, [
    organizationId,
    userId,
    date,
    sectionId,
  ]);
}

/** findMemberAccess and findSectionStaffing in one round trip. */
export function findMemberWithStaffing(
  database: Database,
  userId: string,
  { organizationId, date, sectionId }: RegisterKey,
): Promise<{ member: MemberAccess; staffing: StaffingRow | null } | undefined> {
  return queryOptionalRow(
    database,
    `SELECT to_json(member) AS member, to_json(staffing) AS staffing
     FROM (${MEMBER_ACCESS_SQL}) AS member
     LEFT JOIN (${STAFFING_SQL} AND sections.id = $4) AS staffing ON true`,
    [organizationId, userId, date, sectionId],
  );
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
