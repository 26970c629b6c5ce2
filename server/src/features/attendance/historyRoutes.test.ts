import { ATTENDANCE_PATHS } from '@riwaq/core';
import { describe, expect, it } from 'vitest';
import { insertRows } from '../../../../dev/seed/insertRows';
import {
  createSchool,
  createSection,
  createStudent,
  createSubstitute,
} from '../../../../dev/testing/server/schoolBuilders';
import {
  ALL_STAFF,
  ALL_USERS,
  SECTION_STAFF,
  testSchoolPermissions,
} from '../../../../dev/testing/server/schoolPermissions';
import { setUpTestServer } from '../../../../dev/testing/server/testServer';

const server = setUpTestServer();

const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };

function createRecord(school, columns = {}) {
  return insertRows(server.pool, 'attendance', [
    {
      organization_id: school.organizationId,
      student_id: school.studentId,
      section_id: school.sectionId,
      date: '2027-01-05',
      status: 'present',
      ...columns,
    },
  ]);
}

async function createSchoolWithRecords() {
  const school = await createSchool(server);
  await createRecord(school);
  await createRecord(school, { subject_id: school.subjectId, status: 'late' });
  return school;
}

testSchoolPermissions(server, [
  { method: 'get', path: ATTENDANCE_PATHS.teachingSchools, allowed: ALL_USERS },
  {
    method: 'get',
    path: ATTENDANCE_PATHS.registers,
    allowed: ALL_STAFF,
    createRequest: () => ({ params: { date: '2027-01-07' } }),
  },
  {
    method: 'get',
    path: ATTENDANCE_PATHS.sectionAttendance,
    allowed: ['admin', 'classTeacher', 'substitute'],
    createRequest: () => ({ query: JANUARY }),
  },
  {
    method: 'get',
    path: ATTENDANCE_PATHS.studentAttendance,
    allowed: [...SECTION_STAFF, 'parent'],
    notFound: ['otherTeacher', 'unrelatedParent'],
    createRequest: () => ({ query: JANUARY }),
  },
]);

describe('history', () => {
  it('counts only the registers that the teacher may read', async () => {
    const school = await createSchoolWithRecords();

    const response = await school.subjectTeacher.get(`${school.path}/attendance/2027-01-05`);

    expect(response.body).toMatchObject([
      { subjectId: school.subjectId, counts: { present: 0, absent: 0, late: 1, excused: 0 } },
    ]);
  });

  it('keeps a student who left in February in January’s month', async () => {
    const school = await createSchoolWithRecords();
    const studentId = await createStudent(server, school, {
      status: 'withdrawn',
      leftOn: '2027-02-01',
    });
    await createRecord(school, { student_id: studentId, status: 'absent' });

    const response = await school.classTeacher.get(
      `${school.path}/sections/${school.sectionId}/attendance`,
      JANUARY,
    );

    expect(response.body).toMatchObject([
      { name: 'Aisha Mansour', statusByDate: { '2027-01-05': 'present' } },
      { name: 'Bilal Osman', statusByDate: { '2027-01-05': 'absent' } },
    ]);
  });

  it.each([
    ['parent', [null, 'Tajwid']],
    ['classTeacher', [null, 'Tajwid']],
    ['subjectTeacher', ['Tajwid']],
  ])('gives the %s the student’s records for %j', async (actor, expectedSubjectNames) => {
    const school = await createSchoolWithRecords();

    const response = await school[actor].get(
      `${school.path}/students/${school.studentId}/attendance`,
      JANUARY,
    );

    expect(response.body.records.map(record => record.subjectName)).toEqual(expectedSubjectNames);
  });
});

describe('teaching schools', () => {
  it('holds only ids, names and enrolment dates of the teacher’s own students', async () => {
    const school = await createSchool(server);
    await createStudent(server, school, { sectionId: await createSection(server, school) });

    const response = await school.classTeacher.get(ATTENDANCE_PATHS.teachingSchools);

    expect(response.body[0].sections.flatMap(section => section.students)).toEqual([
      { id: school.studentId, name: 'Aisha Mansour', joinedOn: '2026-09-01', leftOn: null },
    ]);
  });

  it('drops a covered section once the delegation has ended', async () => {
    const school = await createSchool(server);
    const substitute = await createSubstitute(server, school, [school.classTeacher]);
    server.clock.setTime('2027-01-09T00:00Z');

    const response = await substitute.get(ATTENDANCE_PATHS.teachingSchools);

    expect(response.body[0].sections).toEqual([]);
  });

  it('is empty for a parent', async () => {
    const school = await createSchool(server);

    await school.parent.get(ATTENDANCE_PATHS.teachingSchools).expect(200, []);
  });
});
