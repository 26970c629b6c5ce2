import { normalizeSearchText, type CalendarDate, type StudentStatus } from '@riwaq/core';
import type { Database } from '../../server/src/database/queries';
import { insertRows } from './insertRows';

export interface StudentFixture {
  id: string;
  name: string;
  /** The current section, or the last one when `leftOn` is set. */
  sectionId: string;
  joinedOn: CalendarDate;
  /** Set with a `status` other than active. Exclusive. */
  leftOn?: CalendarDate;
  status?: StudentStatus;
  /** An earlier enrolment, which ended with a move on `joinedOn`. */
  previousEnrolment?: { sectionId: string; joinedOn: CalendarDate };
  dateOfBirth?: CalendarDate;
  emergencyPhone?: string;
  medicalNote?: string;
}

const LEAVE_REASONS = { active: null, alumni: 'graduated', withdrawn: 'withdrawn' };

/** For seeds, tests and benchmarks: inserts the students with their enrolments. */
export async function insertStudents(
  database: Database,
  organizationId: string,
  students: StudentFixture[],
): Promise<void> {
  await insertRows(
    database,
    'students',
    students.map(student => ({
      id: student.id,
      organization_id: organizationId,
      section_id: student.sectionId,
      status: student.status ?? 'active',
      name: student.name,
      search_name: normalizeSearchText(student.name),
      date_of_birth: student.dateOfBirth ?? null,
      emergency_phone: student.emergencyPhone ?? '',
      medical_note: student.medicalNote ?? '',
    })),
  );
  await insertRows(
    database,
    'enrolments',
    students.flatMap(({ id, sectionId, joinedOn, leftOn, status, previousEnrolment }) => {
      const latestRow = {
        organization_id: organizationId,
        student_id: id,
        section_id: sectionId,
        joined_on: joinedOn,
        left_on: leftOn ?? null,
        leave_reason: LEAVE_REASONS[status ?? 'active'],
      };
      if (!previousEnrolment) {
        return [latestRow];
      }
      const previousRow = {
        ...latestRow,
        section_id: previousEnrolment.sectionId,
        joined_on: previousEnrolment.joinedOn,
        left_on: joinedOn,
        leave_reason: 'moved',
      };
      return [previousRow, latestRow];
    }),
  );
}
