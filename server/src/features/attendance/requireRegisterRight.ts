import type { CalendarDate, SectionRights } from '@riwaq/core';
import type { Database } from '../../database/queries';
import type { OrganizationAccess } from '../../http/authorization';
import { requireSectionRight, requireSubjectRight } from '../school/schoolAuthorization';

interface RegisterTarget {
  sectionId: string;
  subjectId: string | null;
  /** The date that a delegation must cover. Defaults to the school's today. */
  date?: CalendarDate;
}

export function requireRegisterRight(
  database: Database,
  access: OrganizationAccess,
  right: 'read' | 'record',
  { sectionId, subjectId, date }: RegisterTarget,
): Promise<SectionRights> {
  return subjectId
    ? requireSubjectRight(database, access, right, { sectionId, subjectId, date })
    : requireSectionRight(database, access, 'canTakeDailyAttendance', { sectionId, date });
}
