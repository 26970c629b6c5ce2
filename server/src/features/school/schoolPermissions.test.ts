import { APPLICATION_PATHS, SCHOOL_PATHS, STUDENT_PATHS } from '@riwaq/core';
import { randomUUID } from 'node:crypto';
import {
  createSchoolRow,
  createSection,
  createStudent,
} from '../../../../dev/testing/server/schoolBuilders';
import {
  ALL_ACTORS,
  ALL_FAMILIES,
  ALL_MEMBERS,
  ALL_STAFF,
  ALL_USERS,
  SECTION_STAFF,
  testSchoolPermissions,
} from '../../../../dev/testing/server/schoolPermissions';
import { setUpTestServer } from '../../../../dev/testing/server/testServer';

const server = setUpTestServer();

const DATE_RANGE = { name: 'Summer', startDate: '2027-05-01', endDate: '2027-07-01' };
const DETAILS = { name: 'Sara Ali', dateOfBirth: null, emergencyPhone: '', medicalNote: '' };
const ROSTER = {
  joinedOn: '2027-01-07',
  entries: [{ ...DETAILS, rowNumber: 2, guardians: [], className: 'Qaida', sectionName: 'A' }],
};

function createAdminRoute(method, path, createRequest) {
  return { method, path, createRequest, allowed: ['admin'] };
}

function createRecordRoutes(path, createBody) {
  return [
    createAdminRoute('put', path, school => ({
      params: { id: randomUUID() },
      body: createBody(school),
    })),
    createAdminRoute('delete', path, () => ({ params: { id: randomUUID() } })),
  ];
}

function createApplicationRequest({ programId }) {
  const applicationId = randomUUID();
  const child = { studentName: `Child ${applicationId}`, dateOfBirth: '2019-05-01' };
  return {
    params: { applicationId },
    body: { ...child, programId, relation: 'mother', phone: '', note: '' },
  };
}

testSchoolPermissions(server, [
  { method: 'get', path: SCHOOL_PATHS.structure, allowed: ALL_MEMBERS },
  { method: 'get', path: SCHOOL_PATHS.programs, allowed: ALL_ACTORS },
  createAdminRoute('put', SCHOOL_PATHS.settings, () => ({
    body: { currency: 'GBP', teachingWeekdays: [6] },
  })),
  ...createRecordRoutes(SCHOOL_PATHS.term, () => DATE_RANGE),
  ...createRecordRoutes(SCHOOL_PATHS.holiday, () => DATE_RANGE),
  ...createRecordRoutes(SCHOOL_PATHS.program, () => ({
    name: 'Arabic',
    description: '',
    isAcceptingApplications: true,
  })),
  ...createRecordRoutes(SCHOOL_PATHS.class, () => ({
    name: 'Qaida',
    programId: null,
    capacity: 10,
  })),
  ...createRecordRoutes(SCHOOL_PATHS.section, ({ classId }) => ({
    classId,
    name: 'B',
    classTeacherId: null,
  })),
  ...createRecordRoutes(SCHOOL_PATHS.subject, ({ classId }) => ({
    classId,
    name: 'Fiqh',
    teacherId: null,
    syllabus: '',
    author: '',
  })),

  { method: 'get', path: STUDENT_PATHS.students, allowed: ALL_STAFF },
  { method: 'get', path: STUDENT_PATHS.linkedStudents, allowed: ALL_FAMILIES },
  {
    method: 'get',
    path: STUDENT_PATHS.student,
    allowed: SECTION_STAFF,
    notFound: ['otherTeacher'],
  },
  createAdminRoute('put', STUDENT_PATHS.student, ({ sectionId }) => ({
    body: { ...DETAILS, sectionId, joinedOn: '2027-01-07' },
  })),
  createAdminRoute('delete', STUDENT_PATHS.student, async school => ({
    params: { studentId: await createStudent(server, school) },
  })),
  createAdminRoute('put', STUDENT_PATHS.reenrolment, ({ sectionId }) => ({ body: { sectionId } })),
  createAdminRoute('put', STUDENT_PATHS.migration, async school => ({
    body: {
      studentIds: [school.studentId],
      sourceSectionId: school.sectionId,
      targetSectionId: await createSection(server, school, { name: randomUUID() }),
    },
  })),
  createAdminRoute('put', STUDENT_PATHS.departure, ({ studentId }) => ({
    body: { status: 'alumni', studentIds: [studentId] },
  })),
  createAdminRoute('get', STUDENT_PATHS.guardians, () => ({ query: { query: 'Huda' } })),
  ...['put', 'delete'].map(method =>
    createAdminRoute(method, STUDENT_PATHS.guardian, () => ({
      params: { guardianId: randomUUID() },
      body: { name: 'Huda', relation: 'mother', phone: '', email: '' },
    })),
  ),
  createAdminRoute('get', STUDENT_PATHS.seatedStudents),
  createAdminRoute('get', STUDENT_PATHS.accounts),
  createAdminRoute('delete', STUDENT_PATHS.account, () => ({
    params: { userId: randomUUID(), role: 'parent' },
  })),
  createAdminRoute('put', STUDENT_PATHS.invitation, ({ studentId }) => ({
    params: { invitationId: randomUUID() },
    body: { role: 'parent', email: null, studentIds: [studentId] },
  })),
  createAdminRoute('get', STUDENT_PATHS.guardianInvitations),
  createAdminRoute('post', STUDENT_PATHS.guardianInvitations),
  createAdminRoute('post', STUDENT_PATHS.importPreview, () => ({ body: ROSTER })),
  createAdminRoute('post', STUDENT_PATHS.import, () => ({ body: ROSTER })),

  { method: 'get', path: APPLICATION_PATHS.ownApplications, allowed: ALL_USERS },
  ...['put', 'delete'].map(method => ({
    method,
    path: APPLICATION_PATHS.application,
    allowed: ALL_USERS,
    createRequest: createApplicationRequest,
  })),
  createAdminRoute('get', APPLICATION_PATHS.applications),
  createAdminRoute('put', APPLICATION_PATHS.decision, async school => {
    const applicationId = await createSchoolRow(server, school, 'applications', {
      program_id: school.programId,
      applicant_id: school.parent.id,
      student_name: randomUUID(),
      date_of_birth: '2019-05-01',
      submitted_at: server.clock.getNow(),
    });
    return { params: { applicationId }, body: { status: 'rejected', note: '' } };
  }),
]);
