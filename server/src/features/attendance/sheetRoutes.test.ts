import { ATTENDANCE_PATHS } from '@riwaq/core';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createSchool,
  createSchoolRow,
  createSection,
  createStudent,
  createSubstitute,
} from '../../../../dev/testing/server/schoolBuilders';
import {
  SECTION_STAFF,
  testSchoolPermissions,
} from '../../../../dev/testing/server/schoolPermissions';
import { setUpTestServer } from '../../../../dev/testing/server/testServer';

const server = setUpTestServer();

function getSheetPath(school, date = '2027-01-07') {
  return `${school.path}/sections/${school.sectionId}/attendance/${date}`;
}

function getSubjectSheetPath(school) {
  return `${getSheetPath(school)}?subjectId=${school.subjectId}`;
}

function buildSave({ studentId }, status, baseVersion = null) {
  return { version: randomUUID(), entries: [{ studentId, status, baseVersion }] };
}

async function listStatuses(school, path = getSheetPath(school)) {
  const { body } = await school.admin.get(path).expect(200);
  return body.rows.map(row => row.record?.status);
}

function createSheetRoutes(path, readers, recorders) {
  const createRequest = school => ({
    params: { date: '2027-01-07' },
    body: buildSave(school, 'late'),
  });
  return [
    { method: 'get', path, createRequest, allowed: readers },
    { method: 'put', path, createRequest, allowed: recorders },
    { method: 'delete', path, createRequest, allowed: recorders },
  ];
}

const DAILY_STAFF = ['admin', 'classTeacher', 'substitute'];

testSchoolPermissions(server, [
  ...createSheetRoutes(ATTENDANCE_PATHS.sheet, DAILY_STAFF, DAILY_STAFF),
  ...createSheetRoutes(`${ATTENDANCE_PATHS.sheet}?subjectId=:subjectId`, SECTION_STAFF, [
    'admin',
    'subjectTeacher',
    'substitute',
  ]),
]);

describe('records', () => {
  it('keeps the daily and the subject record of a date apart', async () => {
    const school = await createSchool(server);

    await school.admin.put(getSheetPath(school), buildSave(school, 'present'));
    await school.admin.put(getSubjectSheetPath(school), buildSave(school, 'late'));

    expect(await listStatuses(school)).toEqual(['present']);
    expect(await listStatuses(school, getSubjectSheetPath(school))).toEqual(['late']);
  });

  it('gives one of two concurrent daily saves a conflict', async () => {
    const school = await createSchool(server);

    const responses = await Promise.all([
      school.admin.put(getSheetPath(school), buildSave(school, 'excused')),
      school.classTeacher.put(getSheetPath(school), buildSave(school, 'late')),
    ]);

    expect(responses.map(response => response.body.conflicts.length).sort()).toEqual([0, 1]);
  });

  it('lists students who have since moved or left on an old sheet only', async () => {
    const school = await createSchool(server);
    await createStudent(server, school, {
      name: 'Bilal Osman',
      status: 'withdrawn',
      leftOn: '2027-01-06',
    });
    await createStudent(server, school, {
      name: 'Omar Siddiq',
      sectionId: await createSection(server, school),
      joinedOn: '2027-01-06',
      previousEnrolment: { sectionId: school.sectionId, joinedOn: '2026-09-01' },
    });

    const oldSheet = await school.classTeacher.get(getSheetPath(school, '2027-01-05'));
    const newSheet = await school.classTeacher.get(getSheetPath(school, '2027-01-06'));

    expect(oldSheet.body.rows.map(row => row.name)).toEqual([
      'Aisha Mansour',
      'Bilal Osman',
      'Omar Siddiq',
    ]);
    expect(newSheet.body.rows.map(row => row.name)).toEqual(['Aisha Mansour']);
  });

  it('records nothing for a student of another section', async () => {
    const school = await createSchool(server);
    const sectionId = await createSection(server, school);
    const studentId = await createStudent(server, school, { sectionId });

    await school.classTeacher.put(getSheetPath(school), buildSave({ studentId }, 'absent'));

    expect(await listStatuses({ ...school, sectionId })).toEqual([undefined]);
  });

  it('refuses a save that names a student twice', async () => {
    const school = await createSchool(server);
    const { version, entries } = buildSave(school, 'late');

    await school.admin
      .put(getSheetPath(school), { version, entries: [...entries, ...entries] })
      .expect(400);
  });

  it('deletes one register and keeps the others of the date', async () => {
    const school = await createSchool(server);
    await school.admin.put(getSheetPath(school), buildSave(school, 'present'));
    await school.admin.put(getSubjectSheetPath(school), buildSave(school, 'late'));

    await school.classTeacher.delete(getSheetPath(school)).expect(204);

    expect(await listStatuses(school)).toEqual([undefined]);
    expect(await listStatuses(school, getSubjectSheetPath(school))).toEqual(['late']);
  });
});

describe('dates', () => {
  it('refuses a holiday by name and stores nothing', async () => {
    const school = await createSchool(server);
    await createSchoolRow(server, school, 'holidays', {
      name: 'Snow day',
      start_date: '2027-01-06',
      end_date: '2027-01-07',
    });

    const response = await school.classTeacher.put(
      getSheetPath(school),
      buildSave(school, 'absent'),
    );

    expect(response.body.error).toMatchObject({
      code: 'ATTENDANCE_ON_HOLIDAY',
      details: { holidayName: 'Snow day' },
    });
    expect(await listStatuses(school)).toEqual([undefined]);
  });

  it.each([
    ['2027-01-11', 200],
    ['2027-01-12', 409],
  ])('answers a save for %s with %i in Los Angeles at 2027-01-12T02:30Z', async (date, status) => {
    const school = await createSchool(server, { time_zone: 'America/Los_Angeles' });
    server.clock.setTime('2027-01-12T02:30Z');

    await school.classTeacher
      .put(getSheetPath(school, date), buildSave(school, 'present'))
      .expect(status);
  });

  it.each([
    ['2027-01-05', 403],
    ['2027-01-06', 200],
    ['2027-01-08', 200],
    ['2027-01-09', 403],
  ])(
    'answers a save for %s with %i under a delegation from 6 to 8 January',
    async (date, status) => {
      const school = await createSchool(server);
      const substitute = await createSubstitute(server, school, [school.classTeacher]);
      server.clock.setTime('2027-01-09T12:00Z');

      await substitute.put(getSheetPath(school, date), buildSave(school, 'present')).expect(status);
    },
  );

  it.each([
    ['2027-02-08', 200],
    ['2027-02-09', 403],
  ])('answers the substitute of 8 January on %s with %i', async (today, status) => {
    const school = await createSchool(server);
    const substitute = await createSubstitute(server, school, [school.classTeacher]);
    server.clock.setTime(`${today}T12:00Z`);

    await substitute
      .put(getSheetPath(school, '2027-01-08'), buildSave(school, 'late'))
      .expect(status);
  });
});

describe('versions', () => {
  it('keeps the stored status of a conflicting row and saves the other rows', async () => {
    const school = await createSchool(server);
    const studentId = await createStudent(server, school);
    await school.admin.put(getSheetPath(school), buildSave(school, 'excused'));
    const save = buildSave(school, 'absent');
    save.entries.push({ studentId, status: 'late', baseVersion: null });

    const response = await school.classTeacher.put(getSheetPath(school), save);

    expect(response.body.conflicts).toEqual([
      {
        studentId: school.studentId,
        studentName: 'Aisha Mansour',
        submittedStatus: 'absent',
        storedStatus: 'excused',
      },
    ]);
    expect(await listStatuses(school)).toEqual(['excused', 'late']);
  });

  it('accepts an edit that is based on the previous save', async () => {
    const school = await createSchool(server);
    const firstSave = buildSave(school, 'absent');
    await school.classTeacher.put(getSheetPath(school), firstSave);

    await school.classTeacher.put(
      getSheetPath(school),
      buildSave(school, 'late', firstSave.version),
    );

    expect(await listStatuses(school)).toEqual(['late']);
  });

  it.each([0, 1])(
    'accepts an edit based on save %i of two that sent the same status',
    async index => {
      const school = await createSchool(server);
      const saves = [buildSave(school, 'present'), buildSave(school, 'present')];
      await school.admin.put(getSheetPath(school), saves[0]);
      await school.classTeacher.put(getSheetPath(school), saves[1]);

      await school.classTeacher.put(
        getSheetPath(school),
        buildSave(school, 'late', saves[index].version),
      );

      expect(await listStatuses(school)).toEqual(['late']);
    },
  );

  it('answers a replay as it answered the save', async () => {
    const school = await createSchool(server);
    const save = buildSave(school, 'absent');
    const response = await school.classTeacher.put(getSheetPath(school), save);

    await school.classTeacher.put(getSheetPath(school), save).expect(200, response.body);
  });

  it('does not let a replay undo a later edit', async () => {
    const school = await createSchool(server);
    const firstSave = buildSave(school, 'present');
    const secondSave = buildSave(school, 'absent', firstSave.version);
    await school.classTeacher.put(getSheetPath(school), firstSave);
    await school.classTeacher.put(getSheetPath(school), secondSave);
    await school.admin.put(getSheetPath(school), buildSave(school, 'present', secondSave.version));

    await school.classTeacher.put(getSheetPath(school), secondSave);

    expect(await listStatuses(school)).toEqual(['present']);
  });
});

describe('absence message', () => {
  it('emails the guardian once for absences in two registers of a date', async () => {
    const school = await createSchool(server);

    await school.classTeacher.put(getSheetPath(school), buildSave(school, 'absent'));
    await school.subjectTeacher.put(getSubjectSheetPath(school), buildSave(school, 'absent'));
    await server.runQueuedJobs();

    const emails = server.listEmails(school.parent.email);
    expect(emails.map(email => email.subject)).toEqual([
      expect.stringContaining('Aisha Mansour was marked absent'),
    ]);
    expect(server.listEmails(school.student.email)).toEqual([]);
  });

  it('names no child in the push', async () => {
    const school = await createSchool(server);

    await school.classTeacher.put(getSheetPath(school), buildSave(school, 'absent'));
    await server.runQueuedJobs();

    expect(server.listPushes(school.parent.id)).toMatchObject([
      { title: 'Noor Academy', body: 'You have a new message about attendance.' },
    ]);
  });

  it('sends nothing for an absence that lost a conflict', async () => {
    const school = await createSchool(server);
    await school.admin.put(getSheetPath(school), buildSave(school, 'excused'));

    await school.classTeacher.put(getSheetPath(school), buildSave(school, 'absent'));
    await server.runQueuedJobs();

    expect(server.listEmails(school.parent.email)).toEqual([]);
  });
});
