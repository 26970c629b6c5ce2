import {
  type FamilyRole,
  type LinkedStudent,
  type RosterStudent,
  type StudentFilter,
  type StudentSummary,
} from '@riwaq/core';
import { queryRows, type Database } from '../../database/queries';
import { toSearchPatterns } from '../../database/toSearchPatterns';
import { PAGE_SIZE } from '../../http/pagination';
import { ENROLMENTS_COLUMN, STUDENT_SUMMARY_COLUMNS, STUDENT_SUMMARY_TABLES } from './studentSql';

interface StudentSearch extends StudentFilter {
  /** Undefined permits every section. */
  permittedSectionIds: string[] | undefined;
  afterSortKey: [searchName: string, id: string] | undefined;
}

interface StudentLink {
  studentId: string;
  userId: string;
}

/** Unlike today's roster, it includes students whose first day is still to come. */
export function listSeatedStudents(
  database: Database,
  organizationId: string,
  sectionId: string,
): Promise<RosterStudent[]> {
  return queryRows(
    database,
    `SELECT id, name FROM students
     WHERE organization_id = $1 AND section_id = $2 AND status = 'active'
     ORDER BY search_name, id`,
    [organizationId, sectionId],
  );
}

export function listStudents(
  database: Database,
  organizationId: string,
  { query = '', status, sectionId, permittedSectionIds, afterSortKey }: StudentSearch,
): Promise<StudentSummary[]> {
  return queryRows(
    database,
    `SELECT ${STUDENT_SUMMARY_COLUMNS} FROM ${STUDENT_SUMMARY_TABLES}
     WHERE students.organization_id = $1
       AND search_name LIKE ALL($2)
       AND ($3::text IS NULL OR status = $3)
       AND ($4::uuid IS NULL OR section_id = $4)
       AND ($5::uuid[] IS NULL OR section_id = ANY($5))
       AND ($6::text IS NULL OR (search_name, students.id) > ($6, $7))
     ORDER BY search_name, students.id
     LIMIT ${PAGE_SIZE + 1}`,
    [
      organizationId,
      toSearchPatterns(query),
      status,
      sectionId,
      permittedSectionIds,
      afterSortKey?.[0],
      afterSortKey?.[1],
    ],
  );
}

export function listLinkedStudents(
  database: Database,
  organizationId: string,
  userId: string,
): Promise<LinkedStudent[]> {
  return queryRows(
    database,
    `SELECT ${STUDENT_SUMMARY_COLUMNS}, role, ${ENROLMENTS_COLUMN}
     FROM ${STUDENT_SUMMARY_TABLES} JOIN student_links ON student_id = students.id
     WHERE student_links.organization_id = $1 AND user_id = $2
     ORDER BY status <> 'active', search_name, students.id`,
    [organizationId, userId],
  );
}

/** The accounts to tell about `studentIds`: pass `['parent']` for their guardians. */
export function listStudentLinks(
  database: Database,
  studentIds: string[],
  roles: readonly FamilyRole[],
): Promise<StudentLink[]> {
  return queryRows(
    database,
    `SELECT DISTINCT student_id AS "studentId", user_id AS "userId"
     FROM student_links WHERE student_id = ANY($1) AND role = ANY($2)`,
    [studentIds, roles],
  );
}
