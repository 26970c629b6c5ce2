import { DEFAULT_GRADES, EXAM_PATHS } from '@riwaq/core';
import { createExam } from '../../../../dev/testing/server/lessonBuilders';
import type { TestSchool } from '../../../../dev/testing/server/schoolBuilders';
import {
  ALL_STAFF,
  SECTION_STAFF,
  testSchoolPermissions,
} from '../../../../dev/testing/server/schoolPermissions';
import { setUpTestServer } from '../../../../dev/testing/server/testServer';

const server = setUpTestServer();

async function createRequest(school: TestSchool, body?: object) {
  return { params: { examId: await createExam(server, school) }, body };
}

testSchoolPermissions(server, [
  { method: 'get', path: EXAM_PATHS.exams, allowed: ALL_STAFF },
  { method: 'get', path: EXAM_PATHS.exam, allowed: ALL_STAFF, createRequest },
  {
    method: 'put',
    path: EXAM_PATHS.exam,
    allowed: ['admin'],
    createRequest: school =>
      createRequest(school, {
        termId: school.termId,
        name: 'Quiz',
        date: '2027-02-01',
        maxMarks: 9,
      }),
  },
  { method: 'delete', path: EXAM_PATHS.exam, allowed: ['admin'], createRequest },
  { method: 'get', path: EXAM_PATHS.sectionMarks, allowed: SECTION_STAFF, createRequest },
  {
    method: 'put',
    path: EXAM_PATHS.subjectMarks,
    allowed: ['admin', 'subjectTeacher', 'substitute'],
    createRequest: school =>
      createRequest(school, { marks: [{ studentId: school.studentId, score: 40 }] }),
  },
  {
    method: 'get',
    path: EXAM_PATHS.studentMarks,
    allowed: [...SECTION_STAFF, 'parent', 'student'],
    notFound: ['otherTeacher', 'unrelatedParent'],
  },
  { method: 'get', path: EXAM_PATHS.gradeScale, allowed: ALL_STAFF },
  {
    method: 'put',
    path: EXAM_PATHS.gradeScale,
    allowed: ['admin'],
    createRequest: () => ({ body: { grades: DEFAULT_GRADES } }),
  },
]);
