import {
  countDaysBetween,
  getSectionRights,
  OFFLINE_REGISTER_DAY_COUNT,
  SCHOOL_ROLES,
  SCHOOL_STAFF_ROLES,
  type CalendarDate,
  type Role,
  type SectionRights,
  type StudentSummary,
} from '@riwaq/core';
import type { Request } from 'express';
import type { Database } from '../../database/queries';
import { requireRole, type OrganizationAccess } from '../../http/authorization';
import { ForbiddenError, NotFoundError, requireFound } from '../../http/httpErrors';
import type { ServerContext } from '../../serverContext';
import {
  findSectionStaffing,
  findStudentWithLinks,
  listSectionStaffing,
  type StaffingRow,
} from './authorizationQueries';

// A route first requires a role, then the right to the section, subject or student that it names.

type SectionRight = 'canReadRoster' | 'canTeach' | 'canTakeDailyAttendance';

interface SectionTarget {
  sectionId: string;
  /** The date that a delegation must cover. Defaults to the school's today. */
  date?: CalendarDate;
}

export interface AccessibleStudent extends StudentSummary {
  /** The roles through which the caller may read this student. */
  grantingRoles: Role[];
}

export function requireSchoolAdmin(
  context: ServerContext,
  request: Request,
): Promise<OrganizationAccess> {
  return requireRole(context, request, ['school_admin']);
}

export function requireSchoolStaff(
  context: ServerContext,
  request: Request,
): Promise<OrganizationAccess> {
  return requireRole(context, request, SCHOOL_STAFF_ROLES);
}

export function requireSchoolMember(
  context: ServerContext,
  request: Request,
): Promise<OrganizationAccess> {
  return requireRole(context, request, SCHOOL_ROLES);
}

export function isSchoolAdmin(access: OrganizationAccess): boolean {
  return access.roles.includes('school_admin');
}

function toSectionRights(access: OrganizationAccess, staffing: StaffingRow): SectionRights {
  // A delegation covers no date older than a register that a device can still take offline.
  const isCoverable = countDaysBetween(staffing.date, access.today) <= OFFLINE_REGISTER_DAY_COUNT;
  const coveredTeacherIds = isCoverable ? staffing.coveredTeacherIds : [];
  return getSectionRights(
    { userId: access.userId, isAdmin: isSchoolAdmin(access), coveredTeacherIds },
    staffing,
  );
}

/** The caller's rights in every section of the school, by section id. */
export async function getRightsBySection(
  database: Database,
  access: OrganizationAccess,
  date = access.today,
): Promise<Map<string, SectionRights>> {
  const rows = await listSectionStaffing(database, access, date);
  return new Map(rows.map(row => [row.sectionId, toSectionRights(access, row)]));
}

/** For limiting a list to the caller's sections. An admin gets every section. */
export async function listPermittedSectionIds(
  database: Database,
  access: OrganizationAccess,
  right: SectionRight,
): Promise<string[]> {
  const rightsBySection = await getRightsBySection(database, access);
  return [...rightsBySection].filter(([, rights]) => rights[right]).map(([sectionId]) => sectionId);
}

/** 404 for another school's section; 403 without `right` in it. */
export function assertSectionRight(
  access: OrganizationAccess,
  staffing: StaffingRow | undefined,
  right: SectionRight,
): SectionRights {
  const rights = toSectionRights(access, requireFound(staffing, 'section'));
  if (!rights[right]) {
    throw new ForbiddenError();
  }
  return rights;
}

export async function requireSectionRight(
  database: Database,
  access: OrganizationAccess,
  right: SectionRight,
  { sectionId, date = access.today }: SectionTarget,
): Promise<SectionRights> {
  const staffing = await findSectionStaffing(database, access, date, sectionId);
  return assertSectionRight(access, staffing, right);
}

/** For a subject's attendance and marks. 404 unless the subject is taught in the section. */
export function assertSubjectRight(
  access: OrganizationAccess,
  staffing: StaffingRow | undefined,
  right: 'read' | 'record',
  subjectId: string,
): SectionRights {
  if (!staffing?.subjects.some(subject => subject.id === subjectId)) {
    throw new NotFoundError('subject in the section');
  }
  const rights = toSectionRights(access, staffing);
  const subjectIds = right === 'read' ? rights.readableSubjectIds : rights.recordableSubjectIds;
  if (!subjectIds.includes(subjectId)) {
    throw new ForbiddenError();
  }
  return rights;
}

export async function requireSubjectRight(
  database: Database,
  access: OrganizationAccess,
  right: 'read' | 'record',
  { sectionId, subjectId, date = access.today }: SectionTarget & { subjectId: string },
): Promise<SectionRights> {
  const staffing = await findSectionStaffing(database, access, date, sectionId);
  return assertSubjectRight(access, staffing, right, subjectId);
}

/**
 * An admin reads any student, a teacher those of their sections, and a parent or student those
 * linked to their account; anyone else gets 404. Only `allowedRoles` count, so a teacher who is
 * also a parent cannot reach a pupil's fees with `['school_admin', 'parent']`.
 */
export async function requireStudentAccess(
  database: Database,
  access: OrganizationAccess,
  allowedRoles: readonly Role[],
  studentId: string,
): Promise<AccessibleStudent> {
  const heldRoles = access.roles.filter(role => allowedRoles.includes(role));
  if (heldRoles.length === 0) {
    throw new ForbiddenError();
  }
  const { linkedRoles, staffing, ...student } = requireFound(
    await findStudentWithLinks(database, access, studentId),
    'student',
  );
  const grantingRoles = heldRoles.filter(
    role =>
      role === 'school_admin' ||
      (role === 'teacher' && toSectionRights(access, staffing).canReadRoster) ||
      linkedRoles.includes(role),
  );
  if (grantingRoles.length === 0) {
    throw new NotFoundError('student');
  }
  return { ...student, grantingRoles };
}
