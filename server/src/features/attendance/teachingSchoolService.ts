import {
  addCalendarDays,
  getZonedDate,
  OFFLINE_REGISTER_DAY_COUNT,
  SCHOOL_STAFF_ROLES,
  type ScheduleSlot,
  type TeachingSchool,
} from '@riwaq/core';
import type { Pool } from 'pg';
import type { OrganizationAccess } from '../../http/authorization';
import { listMembershipsByUser } from '../organizations/membershipQueries';
import { listSubstitutions } from '../schedule/delegationQueries';
import { listSlotsByTerms } from '../schedule/slotQueries';
import { isSchoolAdmin, listPermittedSectionIds } from '../school/schoolAuthorization';
import { getStoredStructure } from '../school/structureQueries';
import { listReadableRegisters } from './historyService';
import { listTeachingSections } from './teachingSchoolQueries';

async function listStaffAccess(
  pool: Pool,
  userId: string,
  now: Date,
): Promise<OrganizationAccess[]> {
  const accessBySchoolId = new Map<string, OrganizationAccess>();
  for (const { role, ...school } of await listMembershipsByUser(pool, userId)) {
    if (SCHOOL_STAFF_ROLES.includes(role)) {
      const otherRoles = accessBySchoolId.get(school.organizationId)?.roles ?? [];
      accessBySchoolId.set(school.organizationId, {
        ...school,
        userId,
        roles: [...otherRoles, role],
        today: getZonedDate(now, school.timeZone),
      });
    }
  }
  return [...accessBySchoolId.values()];
}

async function getTeachingSchool(pool: Pool, access: OrganizationAccess): Promise<TeachingSchool> {
  const { organizationId, userId, timeZone, today } = access;
  const startDate = addCalendarDays(today, -OFFLINE_REGISTER_DAY_COUNT);
  const [structure, sectionIds, substitutions, registers] = await Promise.all([
    getStoredStructure(pool, organizationId),
    listPermittedSectionIds(pool, access, 'canReadRoster'),
    listSubstitutions(pool, organizationId, startDate),
    listReadableRegisters(pool, access, today),
  ]);
  const termIds = structure.terms.filter(term => term.endDate >= startDate).map(term => term.id);
  const [sections, slots] = await Promise.all([
    listTeachingSections(pool, sectionIds, startDate),
    listSlotsByTerms(pool, organizationId, termIds),
  ]);
  const isRelevantSlot = ({ sectionId, teacherId }: ScheduleSlot): boolean =>
    sectionIds.includes(sectionId) ||
    teacherId === userId ||
    substitutions.some(item => item.substituteId === userId && item.absentTeacherId === teacherId);

  return {
    organizationId,
    timeZone,
    userId,
    isAdmin: isSchoolAdmin(access),
    teachingWeekdays: structure.teachingWeekdays,
    startDate,
    terms: structure.terms,
    holidays: structure.holidays,
    sections,
    slots: slots.filter(isRelevantSlot),
    substitutions,
    takenRegisters: registers.map(({ sectionId, subjectId, date }) => ({
      organizationId,
      sectionId,
      subjectId,
      date,
    })),
  };
}

/** Empty for a user who is not staff, which makes their device drop its stored rosters. */
export async function listTeachingSchools(
  pool: Pool,
  userId: string,
  now: Date,
): Promise<TeachingSchool[]> {
  const staffAccess = await listStaffAccess(pool, userId, now);
  return Promise.all(staffAccess.map(access => getTeachingSchool(pool, access)));
}
