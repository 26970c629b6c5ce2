import { DASHBOARD_PATHS, type AcademicDashboard } from '@riwaq/core';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { insertRows } from '../../../../dev/seed/insertRows';
import { createMember, type TestUser } from '../../../../dev/testing/server/builders';
import { getDashboard } from '../../../../dev/testing/server/getDashboard';
import {
  createAssignment,
  createExam,
  RESULT_INPUT,
} from '../../../../dev/testing/server/lessonBuilders';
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
import { testSchoolPermissions } from '../../../../dev/testing/server/schoolPermissions';
import { setUpTestServer } from '../../../../dev/testing/server/testServer';

const server = setUpTestServer();

async function getTeacherDashboard(
  school: TestSchool,
  teacher: TestUser,
): Promise<AcademicDashboard> {
  return (await teacher.get(`${school.path}/teacher-dashboard`, { period: 'month' })).body;
}

const createRequest = () => ({ query: { period: 'month' } });

testSchoolPermissions(server, [
  { method: 'get', path: DASHBOARD_PATHS.school, allowed: ['admin'], createRequest },
  {
    method: 'get',
    path: DASHBOARD_PATHS.teacher,
    allowed: ['classTeacher', 'subjectTeacher', 'substitute', 'otherTeacher'],
    createRequest,
  },
]);

it('refuses an unknown period', async () => {
  const school = await createSchool(server);

  const response = await school.admin.get(`${school.path}/dashboard`, { period: 'decade' });

  expect(response.status).toBe(400);
});

it('takes today from the school’s time zone', async () => {
  const school = await createSchool(server, { time_zone: 'Pacific/Kiritimati' });

  expect((await getDashboard(school, 'today')).today).toBe('2027-01-08');
});

it('counts a move as neither joining nor leaving', async () => {
  const school = await createSchool(server);
  await createStudent(server, school, { joinedOn: '2027-01-04' });
  await createStudent(server, school, { status: 'withdrawn', leftOn: '2027-01-05' });
  await createStudent(server, school, {
    joinedOn: '2027-01-04',
    previousEnrolment: { sectionId: await createSection(server, school), joinedOn: '2026-09-01' },
  });

  const { students } = await getDashboard(school);

  expect(students).toEqual({
    activeCount: 3,
    joinedCount: 1,
    graduatedCount: 0,
    withdrawnCount: 1,
  });
});

it('does not count a student as joined before their first day', async () => {
  const school = await createSchool(server);
  await createStudent(server, school, { joinedOn: '2027-01-08' });

  const { students } = await getDashboard(school, 'general');

  expect(students).toMatchObject({ activeCount: 2, joinedCount: 1 });
});

describe('attendance', () => {
  const getSheetPath = (school: TestSchool) =>
    `${school.path}/sections/${school.sectionId}/attendance/2027-01-07`;

  async function saveStatus(school: TestSchool, status: string, baseVersion: string | null) {
    const version = randomUUID();
    const entries = [{ studentId: school.studentId, status, baseVersion }];
    await school.admin.put(getSheetPath(school), { version, entries });
    return version;
  }

  it.each([
    ['today', 1],
    ['week', 2],
    ['month', 3],
    ['year', 4],
    ['general', 5],
  ])('covers the %s period', async (period, expectedCount) => {
    const school = await createSchool(server);
    await createAttendanceRecords(server, school, {
      '2027-01-07': 'present',
      '2027-01-04': 'present',
      '2027-01-03': 'present',
      '2026-02-01': 'present',
      '2026-01-31': 'present',
    });

    expect((await getDashboard(school, period)).attendance.counts.present).toBe(expectedCount);
  });

  it('groups a year’s trend by month', async () => {
    const school = await createSchool(server);
    await createAttendanceRecords(server, school, {
      '2026-11-02': 'late',
      '2026-11-30': 'absent',
      '2027-01-05': 'present',
    });

    expect((await getDashboard(school, 'year')).attendance.trend).toEqual([
      { date: '2026-11-01', counts: { present: 0, absent: 1, late: 1, excused: 0 } },
      { date: '2027-01-01', counts: { present: 1, absent: 0, late: 0, excused: 0 } },
    ]);
  });

  it('compares a month with the month before', async () => {
    const school = await createSchool(server);
    await createAttendanceRecords(server, school, { '2026-11-30': 'late', '2026-12-01': 'absent' });

    const { previousCounts } = (await getDashboard(school)).attendance;

    expect(previousCounts).toEqual({ present: 0, absent: 1, late: 0, excused: 0 });
  });

  it('follows a corrected record', async () => {
    const school = await createSchool(server);
    await saveStatus(school, 'late', await saveStatus(school, 'absent', null));

    const { counts } = (await getDashboard(school)).attendance;

    expect(counts).toEqual({ present: 0, absent: 0, late: 1, excused: 0 });
  });

  it('omits a deleted register', async () => {
    const school = await createSchool(server);
    await saveStatus(school, 'present', null);
    await school.admin.delete(getSheetPath(school));

    expect((await getDashboard(school)).attendance).toMatchObject({ trend: [], sections: [] });
  });

  it('deletes the register counts with their organization', async () => {
    const school = await createSchool(server);
    await saveStatus(school, 'present', null);

    await server.pool.query('DELETE FROM organizations WHERE id = $1', [school.organizationId]);

    const { rowCount } = await server.pool.query(
      'SELECT FROM register_counts WHERE organization_id = $1',
      [school.organizationId],
    );
    expect(rowCount).toBe(0);
  });
});

describe('results', () => {
  async function createAssignmentPath(school: TestSchool): Promise<string> {
    return `${school.path}/assignments/${await createAssignment(server, school)}`;
  }

  it('totals the scores and behaviour of the assignments due in the period', async () => {
    const school = await createSchool(server);
    await createResult(server, school, '2027-01-05', { score: 7.7, behaviour: 'fair' });
    await createResult(server, school, '2027-01-06', { score: 9.1, behaviour: 'excellent' });
    await createResult(server, school, '2026-12-15');

    expect((await getDashboard(school)).assignments).toEqual({
      total: { score: 16.8, maxMarks: 20 },
      behaviourCounts: { excellent: 1, good: 0, fair: 1, poor: 0 },
    });
  });

  it('follows a corrected result', async () => {
    const school = await createSchool(server);
    const resultPath = `${await createAssignmentPath(school)}/results/${school.studentId}`;
    await school.admin.put(resultPath, RESULT_INPUT);
    await school.admin.put(resultPath, { ...RESULT_INPUT, mistakeCount: 1, behaviour: 'fair' });

    expect((await getDashboard(school)).assignments).toEqual({
      total: { score: 9.5, maxMarks: 10 },
      behaviourCounts: { excellent: 0, good: 0, fair: 1, poor: 0 },
    });
  });

  it.each(['assignment', 'result'])('has no total once the only %s is deleted', async kind => {
    const school = await createSchool(server);
    const assignmentPath = await createAssignmentPath(school);
    const resultPath = `${assignmentPath}/results/${school.studentId}`;
    await school.admin.put(resultPath, RESULT_INPUT);

    await school.admin.delete(kind === 'result' ? resultPath : assignmentPath);

    expect((await getDashboard(school)).assignments.total).toBeNull();
  });

  it('lists the latest marked exam when the period has none', async () => {
    const school = await createSchool(server);
    await createExam(server, school, { name: 'Unmarked test' });
    await createMark(server, school, 20, { name: 'October test', date: '2026-10-20' });
    await createMark(server, school, 45, { name: 'Autumn exam', date: '2026-12-10' });

    expect((await getDashboard(school)).exams).toMatchObject([
      { name: 'Autumn exam', total: { score: 45, maxMarks: 50 } },
    ]);
  });

  it('counts an exam’s marks by grade', async () => {
    const school = await createSchool(server);
    await createMark(server, school, 40);

    const [exam] = (await getDashboard(school)).exams;

    expect(exam?.gradeFrequencies).toContainEqual({ letter: 'B', markCount: 1 });
  });
});

describe('for a teacher', () => {
  it('holds no money', async () => {
    const school = await createSchool(server);

    const dashboard = await getTeacherDashboard(school, school.classTeacher);

    expect(Object.keys(dashboard)).toEqual([
      'period',
      'today',
      'students',
      'attendance',
      'assignments',
      'exams',
    ]);
  });

  it('omits other sections, even if the teacher is also an admin', async () => {
    const school = await createSchool(server);
    const sectionId = await createSection(server, school);
    const studentId = await createStudent(server, school, { sectionId });
    await createAttendanceRecords(
      server,
      { ...school, sectionId, studentId },
      { '2027-01-05': 'absent' },
    );
    await createResult(server, { ...school, sectionId, studentId }, '2027-01-05');
    await createMark(server, { ...school, sectionId, studentId }, 40);
    await insertRows(server.pool, 'memberships', [
      {
        organization_id: school.organizationId,
        user_id: school.classTeacher.id,
        role: 'school_admin',
      },
    ]);

    expect(await getTeacherDashboard(school, school.classTeacher)).toMatchObject({
      students: { activeCount: 1 },
      attendance: { sections: [] },
      assignments: { total: null },
      exams: [],
    });
  });

  it('counts only a subject teacher’s own registers', async () => {
    const school = await createSchool(server);
    await createAttendanceRecords(server, school, { '2027-01-05': 'absent' });
    await createAttendanceRecords(server, school, { '2027-01-05': 'late' }, school.subjectId);

    const { attendance } = await getTeacherDashboard(school, school.subjectTeacher);

    expect(attendance.counts).toEqual({ present: 0, absent: 0, late: 1, excused: 0 });
  });

  it('omits a section in which the teacher only has a timetable slot', async () => {
    const school = await createSchool(server);
    const teacher = await createMember(server, school.organizationId, 'teacher');
    await createSchoolRow(server, school, 'schedule_slots', {
      term_id: school.termId,
      section_id: school.sectionId,
      subject_id: school.subjectId,
      teacher_id: teacher.id,
      weekday: 4,
      start_time: '17:00',
      end_time: '18:00',
    });

    expect((await getTeacherDashboard(school, teacher)).students.activeCount).toBe(0);
  });
});
