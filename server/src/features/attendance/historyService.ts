import {
  canReadRegister,
  type CalendarDate,
  type DateRange,
  type StudentAttendanceRecord,
  type TakenRegister,
} from '@riwaq/core';
import type { Pool } from 'pg';
import type { OrganizationAccess } from '../../http/authorization';
import {
  getRightsBySection,
  requireSectionRight,
  type AccessibleStudent,
} from '../school/schoolAuthorization';
import { listAttendanceByStudent, listRegistersByDate } from './historyQueries';

export async function listReadableRegisters(
  pool: Pool,
  access: OrganizationAccess,
  date: CalendarDate,
): Promise<TakenRegister[]> {
  const [registers, rightsBySection] = await Promise.all([
    listRegistersByDate(pool, access.organizationId, date),
    getRightsBySection(pool, access, date),
  ]);
  return registers.filter(({ sectionId, subjectId }) => {
    const rights = rightsBySection.get(sectionId);
    return rights !== undefined && canReadRegister(rights, subjectId);
  });
}

/** A subject teacher gets only the records of their subjects. */
export async function listReadableStudentRecords(
  pool: Pool,
  access: OrganizationAccess,
  { id, sectionId, grantingRoles }: AccessibleStudent,
  range: DateRange,
): Promise<StudentAttendanceRecord[]> {
  const records = await listAttendanceByStudent(pool, id, range);
  if (grantingRoles.some(role => role !== 'teacher')) {
    return records;
  }
  const rights = await requireSectionRight(pool, access, 'canReadRoster', { sectionId });
  return rights.canTakeDailyAttendance
    ? records
    : records.filter(record => canReadRegister(rights, record.subjectId));
}
