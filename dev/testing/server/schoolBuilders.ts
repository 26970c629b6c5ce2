import type { FamilyRole } from '@riwaq/core';
import { randomUUID } from 'node:crypto';
import { insertRows } from '../../seed/insertRows';
import { insertStudents, type StudentFixture } from '../../seed/insertStudents';
import { createMember, createOrganization, type ColumnValues, type TestUser } from './builders';
import type { TestServer } from './testServer';

/** "Hifz 1 · Section A" with 20 seats, the subject Tajwid and one student, Aisha Mansour. */
export interface TestSchool {
  organizationId: string;
  /** `/organizations/<organizationId>` */
  path: string;
  /** 4 January to 30 April 2027. */
  termId: string;
  programId: string;
  classId: string;
  sectionId: string;
  subjectId: string;
  studentId: string;
  admin: TestUser;
  classTeacher: TestUser;
  subjectTeacher: TestUser;
  /** Linked to `studentId`. */
  parent: TestUser;
  /** The account of `studentId`. */
  student: TestUser;
}

type SchoolReference = Pick<TestSchool, 'organizationId'>;

/** Inserts a row that has an `id` and an `organization_id`, and returns the id. */
export async function createSchoolRow(
  { pool }: TestServer,
  { organizationId }: SchoolReference,
  tableName: string,
  columns: ColumnValues,
): Promise<string> {
  const id = randomUUID();
  await insertRows(pool, tableName, [{ id, organization_id: organizationId, ...columns }]);
  return id;
}

/** By default "Section B" of the school's class, with no class teacher. */
export function createSection(
  server: TestServer,
  school: TestSchool,
  columns: ColumnValues = {},
): Promise<string> {
  return createSchoolRow(server, school, 'sections', {
    class_id: school.classId,
    name: 'Section B',
    ...columns,
  });
}

/** By default in the school's section since 1 September 2026. */
export async function createStudent(
  { pool }: TestServer,
  { organizationId, sectionId }: Pick<TestSchool, 'organizationId' | 'sectionId'>,
  overrides: Partial<StudentFixture> = {},
): Promise<string> {
  const student = {
    id: randomUUID(),
    name: 'Bilal Osman',
    sectionId,
    joinedOn: '2026-09-01',
    ...overrides,
  };
  await insertStudents(pool, organizationId, [student]);
  return student.id;
}

export function createStudents(
  server: TestServer,
  school: TestSchool,
  studentCount: number,
  overrides: Partial<StudentFixture> = {},
): Promise<string[]> {
  return Promise.all(
    Array.from({ length: studentCount }, (_, index) =>
      createStudent(server, school, { name: `Student ${index + 1}`, ...overrides }),
    ),
  );
}

export async function createLinkedUser(
  server: TestServer,
  { organizationId }: SchoolReference,
  role: FamilyRole,
  studentIds: string[],
): Promise<TestUser> {
  const user = await createMember(server, organizationId, role);
  await insertRows(
    server.pool,
    'student_links',
    studentIds.map(studentId => ({
      organization_id: organizationId,
      student_id: studentId,
      user_id: user.id,
      role,
    })),
  );
  return user;
}

/** A teacher who covers for each of `absentTeachers`, by default from 6 to 8 January 2027. */
export async function createSubstitute(
  server: TestServer,
  school: SchoolReference,
  absentTeachers: TestUser[],
  columns: ColumnValues = {},
): Promise<TestUser> {
  const substitute = await createMember(server, school.organizationId, 'teacher');
  for (const absentTeacher of absentTeachers) {
    await createSchoolRow(server, school, 'delegations', {
      absent_teacher_id: absentTeacher.id,
      substitute_id: substitute.id,
      start_date: '2027-01-06',
      end_date: '2027-01-08',
      ...columns,
    });
  }
  return substitute;
}

/** `columns` are the organization's, such as `time_zone`. */
export async function createSchool(
  server: TestServer,
  columns: ColumnValues = {},
): Promise<TestSchool> {
  const { id: organizationId } = await createOrganization(server, {
    type: 'school',
    name: 'Noor Academy',
    ...columns,
  });
  const createRow = (tableName: string, values: ColumnValues): Promise<string> =>
    createSchoolRow(server, { organizationId }, tableName, values);

  const admin = await createMember(server, organizationId, 'school_admin', {
    name: 'Safiya Malik',
  });
  const classTeacher = await createMember(server, organizationId, 'teacher', {
    name: 'Idris Bello',
  });
  const subjectTeacher = await createMember(server, organizationId, 'teacher', {
    name: 'Hafsa Noor',
  });
  const termId = await createRow('terms', {
    name: 'Spring term',
    start_date: '2027-01-04',
    end_date: '2027-04-30',
  });
  const programId = await createRow('programs', { name: 'Hifz' });
  const classId = await createRow('classes', {
    name: 'Hifz 1',
    capacity: 20,
    program_id: programId,
  });
  const sectionId = await createRow('sections', {
    class_id: classId,
    name: 'Section A',
    class_teacher_id: classTeacher.id,
  });
  const subjectId = await createRow('subjects', {
    class_id: classId,
    name: 'Tajwid',
    teacher_id: subjectTeacher.id,
  });
  const studentId = await createStudent(
    server,
    { organizationId, sectionId },
    { name: 'Aisha Mansour' },
  );

  return {
    organizationId,
    path: `/organizations/${organizationId}`,
    termId,
    programId,
    classId,
    sectionId,
    subjectId,
    studentId,
    admin,
    classTeacher,
    subjectTeacher,
    parent: await createLinkedUser(server, { organizationId }, 'parent', [studentId]),
    student: await createLinkedUser(server, { organizationId }, 'student', [studentId]),
  };
}

export async function withdrawStudent({ admin, path, studentId }: TestSchool): Promise<void> {
  await admin
    .put(`${path}/student-departure`, { studentIds: [studentId], status: 'withdrawn' })
    .expect(204);
}
