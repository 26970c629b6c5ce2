import { ASSIGNMENT_PATHS, RECOGNITION_PATHS } from '@riwaq/core';
import { randomUUID } from 'node:crypto';
import {
  createAssignment,
  QURAN_ASSIGNMENT_INPUT,
  RESULT_INPUT,
} from '../../../../dev/testing/server/lessonBuilders';
import type { TestSchool } from '../../../../dev/testing/server/schoolBuilders';
import {
  ALL_STAFF,
  ALL_USERS,
  SECTION_STAFF,
  testSchoolPermissions,
} from '../../../../dev/testing/server/schoolPermissions';
import { setUpTestServer } from '../../../../dev/testing/server/testServer';

const server = setUpTestServer();
const TEACHING_STAFF = ['admin', 'classTeacher', 'subjectTeacher'] as const;

const STUDENT_RECORD_ACCESS = {
  allowed: [...SECTION_STAFF, 'parent', 'student'],
  notFound: ['otherTeacher', 'unrelatedParent'],
} as const;

const ASSIGNMENT_ACCESS = {
  allowed: TEACHING_STAFF,
  createRequest: async (school: TestSchool) => ({
    params: { assignmentId: await createAssignment(server, school) },
    body: { ...QURAN_ASSIGNMENT_INPUT, sectionId: school.sectionId },
  }),
};

const RESULT_ACCESS = {
  allowed: TEACHING_STAFF,
  createRequest: async (school: TestSchool) => ({
    params: { assignmentId: await createAssignment(server, school) },
    body: RESULT_INPUT,
  }),
};

const RECOGNITION_ACCESS = {
  allowed: TEACHING_STAFF,
  notFound: ['otherTeacher'] as const,
  createRequest: () => ({
    params: { id: randomUUID() },
    body: { title: 'Most improved', period: 'December', note: '' },
  }),
};

testSchoolPermissions(server, [
  { method: 'get', path: ASSIGNMENT_PATHS.currentAssignments, allowed: ALL_USERS },
  { method: 'get', path: ASSIGNMENT_PATHS.assignments, allowed: ALL_STAFF },
  { method: 'get', path: ASSIGNMENT_PATHS.assignment, ...ASSIGNMENT_ACCESS },
  { method: 'put', path: ASSIGNMENT_PATHS.assignment, ...ASSIGNMENT_ACCESS },
  { method: 'delete', path: ASSIGNMENT_PATHS.assignment, ...ASSIGNMENT_ACCESS },
  { method: 'put', path: ASSIGNMENT_PATHS.result, ...RESULT_ACCESS },
  { method: 'delete', path: ASSIGNMENT_PATHS.result, ...RESULT_ACCESS },
  { method: 'get', path: ASSIGNMENT_PATHS.studentHistory, ...STUDENT_RECORD_ACCESS },
  { method: 'get', path: ASSIGNMENT_PATHS.studentSummary, ...STUDENT_RECORD_ACCESS },
  { method: 'get', path: RECOGNITION_PATHS.recognitions, allowed: ALL_STAFF },
  { method: 'get', path: RECOGNITION_PATHS.studentRecognitions, ...STUDENT_RECORD_ACCESS },
  { method: 'put', path: RECOGNITION_PATHS.recognition, ...RECOGNITION_ACCESS },
  { method: 'delete', path: RECOGNITION_PATHS.recognition, ...RECOGNITION_ACCESS },
]);
