import { SCHOOL_REPORT_PATHS } from '@riwaq/core';
import { createExam } from '../../../../dev/testing/server/lessonBuilders';
import {
  SECTION_STAFF,
  testSchoolPermissions,
} from '../../../../dev/testing/server/schoolPermissions';
import { setUpTestServer } from '../../../../dev/testing/server/testServer';

const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };

const server = setUpTestServer();

const CLASS_STAFF = ['admin', 'classTeacher', 'substitute'] as const;

async function createRequest(testSchool) {
  const { sectionId, termId } = testSchool;
  return { query: { ...JANUARY, sectionId, termId, examId: await createExam(server, testSchool) } };
}

testSchoolPermissions(server, [
  { method: 'get', path: SCHOOL_REPORT_PATHS.reportCards, allowed: CLASS_STAFF, createRequest },
  { method: 'get', path: SCHOOL_REPORT_PATHS.attendance, allowed: CLASS_STAFF, createRequest },
  { method: 'get', path: SCHOOL_REPORT_PATHS.examResults, allowed: SECTION_STAFF, createRequest },
  { method: 'get', path: SCHOOL_REPORT_PATHS.feeArrears, allowed: ['admin'], createRequest },
  {
    method: 'get',
    path: SCHOOL_REPORT_PATHS.studentReportCard,
    allowed: [...CLASS_STAFF, 'parent'],
    notFound: ['otherTeacher', 'unrelatedParent'],
    createRequest,
  },
]);
