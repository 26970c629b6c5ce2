import type { Database } from '../../database/queries';
import type { OrganizationAccess } from '../../http/authorization';
import { getRightsBySection } from '../school/schoolAuthorization';

/** A teacher's SectionRights as lists of ids, for filtering in SQL. */
export interface TeacherScope {
  taughtSectionIds: string[];
  /** Every register and mark of these sections is readable. */
  classTeacherSectionIds: string[];
  /** The registers and marks of these subjects are readable in every section. */
  subjectIds: string[];
}

/** Ignores the caller's other roles, so an admin who also teaches gets only their own sections. */
export async function getTeacherScope(
  database: Database,
  access: OrganizationAccess,
): Promise<TeacherScope> {
  const rightsBySection = await getRightsBySection(database, { ...access, roles: ['teacher'] });
  const sections = [...rightsBySection].map(([id, rights]) => ({ id, ...rights }));
  return {
    taughtSectionIds: sections.filter(section => section.canTeach).map(({ id }) => id),
    classTeacherSectionIds: sections
      .filter(section => section.canTakeDailyAttendance)
      .map(({ id }) => id),
    subjectIds: sections.flatMap(section => section.recordableSubjectIds),
  };
}

/** For a row with section_id and subject_id. $2 and $3 are the result of toScopeValues. */
export const IS_READABLE_SQL = `($2::uuid[] IS NULL OR section_id = ANY($2) OR subject_id = ANY($3))`;

/** Without a scope every row is readable. */
export function toScopeValues(scope: TeacherScope | undefined): unknown[] {
  return [scope?.classTeacherSectionIds, scope?.subjectIds];
}
