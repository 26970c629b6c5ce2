import type { Holiday, Term } from '@riwaq/core';
import { insertRows } from './insertRows';
import {
  getSeedTerms,
  listSeedHolidays,
  listSeedTeachingWeekdays,
  SEED_CLASSES,
  SEED_PROGRAMS,
  SEED_SECTIONS,
  SEED_SUBJECTS,
  SEED_TEACHERS,
} from './schoolList';
import type { SeedContext } from './seedContext';
import { SEED_SCHOOL_ID } from './seedIds';
import { TEST_LOGINS, type TestLogin } from './testLogins';

const STAFF_BIOGRAPHIES = [
  [
    SEED_TEACHERS.hafsa,
    'Qaida teacher',
    'An early-years specialist who teaches our youngest readers.',
  ],
  [SEED_TEACHERS.salman, 'Hifz and tajwid teacher', 'Holds an ijazah in the recitation of Hafs.'],
  [SEED_TEACHERS.harun, 'Arabic teacher', 'Studied Arabic in Amman, and leads the senior class.'],
] as const;

/** Inserts rows that belong to the seeded school. */
export function insertSchoolRows(
  { client }: SeedContext,
  tableName: string,
  rows: Record<string, unknown>[],
): Promise<void> {
  return insertRows(
    client,
    tableName,
    rows.map(row => ({ organization_id: SEED_SCHOOL_ID, ...row })),
  );
}

export async function insertSchoolMembers(
  context: SeedContext,
  role: 'teacher' | 'parent' | 'student',
  logins: TestLogin[],
): Promise<void> {
  await insertRows(
    context.client,
    'users',
    logins.map(login => ({
      ...login,
      password_hash: context.passwordHash,
      is_email_verified: true,
      created_at: context.now,
    })),
  );
  await insertSchoolRows(
    context,
    'memberships',
    logins.map(login => ({ user_id: login.id, role })),
  );
}

function toDateRangeRow({ id, name, startDate, endDate }: Term | Holiday): Record<string, string> {
  return { id, name, start_date: startDate, end_date: endDate };
}

export async function seedSchool(context: SeedContext): Promise<void> {
  const { today } = context;
  const rowsByTable = {
    school_settings: [{ currency: 'GBP', teaching_weekdays: listSeedTeachingWeekdays(today) }],
    terms: Object.values(getSeedTerms(today)).map(toDateRangeRow),
    holidays: listSeedHolidays(today).map(toDateRangeRow),
    staff_members: STAFF_BIOGRAPHIES.map(([{ name }, title, biography], index) => ({
      name,
      title,
      biography,
      sort_index: 10 + index,
    })),
    programs: Object.values(SEED_PROGRAMS),
    classes: SEED_CLASSES.map(({ programId, ...columns }) => ({
      ...columns,
      program_id: programId,
    })),
    sections: SEED_SECTIONS.map(section => ({
      id: section.id,
      class_id: section.classId,
      name: section.sectionName,
      class_teacher_id: section.classTeacherId,
    })),
    subjects: SEED_SUBJECTS.map(({ classId, teacherId, ...columns }) => ({
      ...columns,
      class_id: classId,
      teacher_id: teacherId,
    })),
  };

  await insertSchoolMembers(
    context,
    'teacher',
    Object.values(SEED_TEACHERS).filter(teacher => teacher !== TEST_LOGINS.teacher),
  );
  for (const [tableName, rows] of Object.entries(rowsByTable)) {
    await insertSchoolRows(context, tableName, rows);
  }
}
