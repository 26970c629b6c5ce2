import { SCHOOL_PATHS, STUDENT_PATHS } from '@riwaq/core';
import {
  ALL_FAMILIES,
  ALL_MEMBERS,
  ALL_STAFF,
  SECTION_STAFF,
  testSchoolPermissions,
} from '../../../../dev/testing/server/schoolPermissions';
import { setUpTestServer } from '../../../../dev/testing/server/testServer';

const server = setUpTestServer();

testSchoolPermissions(server, [
  { method: 'get', path: SCHOOL_PATHS.structure, allowed: ALL_MEMBERS },
  { method: 'get', path: STUDENT_PATHS.students, allowed: ALL_STAFF },
  { method: 'get', path: STUDENT_PATHS.roster, allowed: SECTION_STAFF },
  { method: 'get', path: STUDENT_PATHS.linkedStudents, allowed: ALL_FAMILIES },
]);
