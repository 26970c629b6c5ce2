import { ATTENDANCE_PATHS, SCHOOL_STAFF_ROLES, type LinkedStudent } from '@riwaq/core';
import { SEED_SCHOOL_ID } from '../../seed/seedIds';
import { TEST_LOGINS } from '../../seed/testLogins';
import { buildMembership, buildUser } from '../../standIn/accountFixtures';
import { buildTeachingSchool } from '../../standIn/attendanceFixtures';
import {
  addSchoolRoutes,
  buildLinkedStudent,
  buildSchool,
  STUDENT_FIXTURES,
  type SchoolFixtures,
} from '../../standIn/schoolFixtures';
import { createTestApp, type TestApp } from './createTestApp';

export const SCHOOL_PORTAL_PATH = `/portal/${SEED_SCHOOL_ID}`;

const LOGINS_BY_ROLE = {
  school_admin: TEST_LOGINS.schoolAdmin,
  teacher: TEST_LOGINS.teacher,
  parent: TEST_LOGINS.parent,
  student: TEST_LOGINS.student,
};

const LINKED_STUDENTS: LinkedStudent[] = [
  buildLinkedStudent(STUDENT_FIXTURES.aisha, 'parent'),
  buildLinkedStudent(STUDENT_FIXTURES.yusuf, 'parent'),
  buildLinkedStudent(STUDENT_FIXTURES.aisha, 'student'),
];

/** Signed in with `role` in the fixture school. A parent has Aisha and Yusuf; a student is Aisha. */
export function createSchoolTestApp(
  role: keyof typeof LOGINS_BY_ROLE,
  fixtures: Partial<SchoolFixtures> = {},
): TestApp {
  const app = createTestApp({
    user: buildUser({ ...LOGINS_BY_ROLE[role], memberships: [buildMembership(role)] }),
  });
  addSchoolRoutes(app.server, {
    school: buildSchool(),
    students: Object.values(STUDENT_FIXTURES),
    linkedStudents: LINKED_STUDENTS.filter(student => student.role === role),
    ...fixtures,
  });
  app.server.addRoute('GET', ATTENDANCE_PATHS.teachingSchools, () =>
    SCHOOL_STAFF_ROLES.includes(role)
      ? [buildTeachingSchool({ userId: LOGINS_BY_ROLE[role].id, isAdmin: role === 'school_admin' })]
      : [],
  );
  return app;
}
