import { ACTIVITY_PATHS, listDates, type ActivityEntry, type Page } from '@riwaq/core';
import { expect, it } from 'vitest';
import type { TestUser } from '../../../../dev/testing/server/builders';
import {
  createAttendanceRecords,
  createMark,
  createResult,
} from '../../../../dev/testing/server/recordBuilders';
import {
  createSchool,
  createSchoolRow,
  createSection,
  createStudent,
  type TestSchool,
} from '../../../../dev/testing/server/schoolBuilders';
import {
  SECTION_STAFF,
  testSchoolPermissions,
} from '../../../../dev/testing/server/schoolPermissions';
import { setUpTestServer } from '../../../../dev/testing/server/testServer';

const server = setUpTestServer();

async function getActivity(
  school: TestSchool,
  user: TestUser,
  query = {},
): Promise<Page<ActivityEntry>> {
  return (await user.get(`${school.path}/students/${school.studentId}/activity`, query)).body;
}

function listKinds({ items }: Page<ActivityEntry>): string[] {
  return items.map(entry => entry.activity.kind);
}

testSchoolPermissions(server, [
  {
    method: 'get',
    path: ACTIVITY_PATHS.studentActivity,
    allowed: [...SECTION_STAFF, 'parent', 'student'],
    notFound: ['otherTeacher', 'unrelatedParent'],
  },
]);

it('lists every kind of record, newest first', async () => {
  const school = await createSchool(server);
  await createAttendanceRecords(server, school, { '2027-01-04': 'late' });
  await createResult(server, school, '2027-01-05');
  await createMark(server, school, 45);
  await createSchoolRow(server, school, 'recognitions', {
    student_id: school.studentId,
    title: 'Most improved',
    period: 'December',
    awarded_at: '2027-01-07T09:00:00Z',
  });

  expect((await getActivity(school, school.parent)).items).toMatchObject([
    { date: '2027-01-07', activity: { kind: 'recognition', title: 'Most improved' } },
    { date: '2027-01-06', activity: { kind: 'mark', subjectName: 'Tajwid', score: 45 } },
    { date: '2027-01-05', activity: { kind: 'result', passage: { surah: 67 }, score: 8 } },
    { date: '2027-01-04', activity: { kind: 'attendance', records: [{ status: 'late' }] } },
    { date: '2026-09-01', activity: { kind: 'enrolment', change: 'joined' } },
  ]);
});

it('lists a move once, between joining and leaving', async () => {
  const school = await createSchool(server);
  const studentId = await createStudent(server, school, {
    previousEnrolment: { sectionId: await createSection(server, school), joinedOn: '2026-09-01' },
    joinedOn: '2026-11-02',
    leftOn: '2027-01-05',
    status: 'alumni',
  });

  expect((await getActivity({ ...school, studentId }, school.admin)).items).toMatchObject([
    { date: '2027-01-05', activity: { change: 'graduated', sectionName: 'Section A' } },
    { date: '2026-11-02', activity: { change: 'moved', sectionName: 'Section A' } },
    { date: '2026-09-01', activity: { change: 'joined', sectionName: 'Section B' } },
  ]);
});

it('filters by kind', async () => {
  const school = await createSchool(server);
  await createMark(server, school, 45);

  expect(listKinds(await getActivity(school, school.parent, { kind: 'mark' }))).toEqual(['mark']);
});

it('continues a page that ends within a date', async () => {
  const school = await createSchool(server);
  const dates = listDates({ startDate: '2026-09-01', endDate: '2026-09-30' });
  await createAttendanceRecords(
    server,
    school,
    Object.fromEntries(dates.map(date => [date, 'present'])),
  );
  const { nextCursor } = await getActivity(school, school.parent);

  const secondPage = await getActivity(school, school.parent, { cursor: nextCursor });

  expect(secondPage).toMatchObject({
    items: [{ date: '2026-09-01', activity: { kind: 'enrolment' } }],
    nextCursor: null,
  });
});

it('omits attendance for the student', async () => {
  const school = await createSchool(server);
  await createAttendanceRecords(server, school, { '2027-01-04': 'late' });

  expect(listKinds(await getActivity(school, school.student))).toEqual(['enrolment']);
});

it('omits the registers and marks that a subject teacher may not read', async () => {
  const school = await createSchool(server);
  const subjectId = await createSchoolRow(server, school, 'subjects', {
    class_id: school.classId,
    name: 'Arabic',
  });
  await createAttendanceRecords(server, school, { '2027-01-04': 'late' });
  await createMark(server, { ...school, subjectId }, 45);

  expect(listKinds(await getActivity(school, school.subjectTeacher))).toEqual(['enrolment']);
});
