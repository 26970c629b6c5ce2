import type {
  AttendanceRecord,
  AttendanceSheet,
  Delegation,
  RegisterKey,
  ScheduleSlot,
  TeachingSchool,
} from '@riwaq/core';
import { createSeedId, SEED_SCHOOL_ID } from '../seed/seedIds';
import { TEST_LOGINS } from '../seed/testLogins';
import { buildSchool, SCHOOL_FIXTURE_IDS, STUDENT_FIXTURES } from './schoolFixtures';

const { termId, sectionId, subjectId } = SCHOOL_FIXTURE_IDS;
const { teacher } = TEST_LOGINS;

const SECTION_NAME = { className: 'Hifz 1', sectionName: 'Section A' };
const ROSTER = Object.values(STUDENT_FIXTURES).map(({ id, name }) => ({ id, name }));

export const SUBSTITUTE_FIXTURE = { id: createSeedId('fixture substitute'), name: 'Hafsa Noor' };

export const TODAY_REGISTER_KEY: RegisterKey = {
  organizationId: SEED_SCHOOL_ID,
  sectionId,
  subjectId: null,
  date: '2027-01-07',
};

/** Tajwid on Thursdays, with the teacher login. */
export function buildScheduleSlot(overrides: Partial<ScheduleSlot> = {}): ScheduleSlot {
  return {
    ...SECTION_NAME,
    id: createSeedId('fixture slot'),
    termId,
    sectionId,
    subjectId,
    subjectName: 'Tajwid',
    teacherId: teacher.id,
    teacherName: teacher.name,
    weekday: 4,
    startTime: '17:00',
    endTime: '18:00',
    ...overrides,
  };
}

export function buildDelegation(overrides: Partial<Delegation> = {}): Delegation {
  return {
    id: createSeedId('fixture delegation'),
    absentTeacherId: teacher.id,
    absentTeacherName: teacher.name,
    substituteId: SUBSTITUTE_FIXTURE.id,
    substituteName: SUBSTITUTE_FIXTURE.name,
    startDate: '2027-01-06',
    endDate: '2027-01-07',
    note: '',
    ...overrides,
  };
}

export function buildTeachingSchool(overrides: Partial<TeachingSchool> = {}): TeachingSchool {
  const { terms, holidays, teachingWeekdays, subjects } = buildSchool();
  const students = ROSTER.map(student => ({ ...student, joinedOn: '2026-09-01', leftOn: null }));
  return {
    organizationId: SEED_SCHOOL_ID,
    timeZone: 'Europe/London',
    userId: teacher.id,
    isAdmin: false,
    startDate: '2026-12-07',
    terms,
    holidays,
    teachingWeekdays,
    sections: [{ ...SECTION_NAME, id: sectionId, classTeacherId: teacher.id, subjects, students }],
    slots: [buildScheduleSlot()],
    substitutions: [],
    takenRegisters: [],
    ...overrides,
  };
}

/** Today's daily register. `records` are those of Aisha, Bilal and Yusuf, in that order. */
export function buildAttendanceSheet(
  records: AttendanceRecord[] = [],
  overrides: Partial<AttendanceSheet> = {},
): AttendanceSheet {
  return {
    ...TODAY_REGISTER_KEY,
    ...SECTION_NAME,
    subjectName: null,
    holidayName: null,
    canRecord: true,
    rows: ROSTER.map((student, index) => ({ ...student, record: records[index] ?? null })),
    ...overrides,
  };
}
