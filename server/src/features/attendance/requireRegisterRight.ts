import {
  registerKeySchema,
  SCHOOL_STAFF_ROLES,
  type CalendarDate,
  type RegisterKey,
  type SectionRights,
} from '@riwaq/core';
import type { Request } from 'express';
import type { Database } from '../../database/queries';
import { assertRole, requireUser, type OrganizationAccess } from '../../http/authorization';
import type { ServerContext } from '../../serverContext';
import {
  findMemberWithStaffing,
  findSectionStaffing,
  type StaffingRow,
} from '../school/authorizationQueries';
import { assertSectionRight, assertSubjectRight } from '../school/schoolAuthorization';

interface RegisterTarget {
  sectionId: string;
  subjectId: string | null;
  /** The date that a delegation must cover. Defaults to the school's today. */
  date?: CalendarDate;
}

function assertRegisterRight(
  access: OrganizationAccess,
  staffing: StaffingRow | undefined,
  right: 'read' | 'record',
  subjectId: string | null,
): SectionRights {
  return subjectId
    ? assertSubjectRight(access, staffing, right, subjectId)
    : assertSectionRight(access, staffing, 'canTakeDailyAttendance');
}

export async function requireRegisterRight(
  database: Database,
  access: OrganizationAccess,
  right: 'read' | 'record',
  { sectionId, subjectId, date = access.today }: RegisterTarget,
): Promise<SectionRights> {
  const staffing = await findSectionStaffing(database, access, date, sectionId);
  return assertRegisterRight(access, staffing, right, subjectId);
}

/** requireSchoolStaff and requireRegisterRight for the register in the URL, with one query. */
export async function requireSheetAccess(
  context: ServerContext,
  request: Request,
  right: 'read' | 'record',
): Promise<{ key: RegisterKey; rights: SectionRights; today: CalendarDate }> {
  const { userId } = await requireUser(context, request);
  const key = registerKeySchema.parse({ subjectId: request.query.subjectId, ...request.params });
  const { organizationId, subjectId } = key;
  const row = await findMemberWithStaffing(context.pool, userId, key);
  const access = assertRole(context, { userId, organizationId }, row?.member, SCHOOL_STAFF_ROLES);
  const rights = assertRegisterRight(access, row?.staffing ?? undefined, right, subjectId);
  return { key, rights, today: access.today };
}
