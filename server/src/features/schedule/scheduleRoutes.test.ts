import { SCHEDULE_PATHS } from '@riwaq/core';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createSchool,
  createSchoolRow,
  createSection,
  createSubstitute,
} from '../../../../dev/testing/server/schoolBuilders';
import {
  ALL_STAFF,
  SECTION_STAFF,
  testSchoolPermissions,
} from '../../../../dev/testing/server/schoolPermissions';
import { setUpTestServer } from '../../../../dev/testing/server/testServer';

const server = setUpTestServer();

function buildSlot({ termId, sectionId, subjectId, subjectTeacher }) {
  return {
    termId,
    sectionId,
    subjectId,
    teacherId: subjectTeacher.id,
    weekday: 4,
    startTime: '17:00',
    endTime: '18:00',
  };
}

function saveSlot(school, overrides = {}, id = randomUUID()) {
  return school.admin.put(`${school.path}/schedule-slots/${id}`, {
    ...buildSlot(school),
    ...overrides,
  });
}

async function listStartTimes(school, termId = school.termId) {
  const { body } = await school.admin.get(`${school.path}/terms/${termId}/schedule`);
  return body.slots.map(slot => slot.startTime);
}

function buildDelegation({ classTeacher, subjectTeacher }) {
  return {
    absentTeacherId: classTeacher.id,
    substituteId: subjectTeacher.id,
    startDate: '2027-01-07',
    endDate: '2027-01-08',
    note: '',
  };
}

function createRecordRoutes(path, buildBody) {
  return ['put', 'delete'].map(method => ({
    method,
    path,
    allowed: ['admin'],
    createRequest: school => ({ params: { id: randomUUID() }, body: buildBody(school) }),
  }));
}

testSchoolPermissions(server, [
  { method: 'get', path: SCHEDULE_PATHS.termSchedule, allowed: ALL_STAFF },
  { method: 'get', path: SCHEDULE_PATHS.delegations, allowed: ALL_STAFF },
  {
    method: 'get',
    path: SCHEDULE_PATHS.studentSchedule,
    allowed: [...SECTION_STAFF, 'parent', 'student'],
    notFound: ['otherTeacher', 'unrelatedParent'],
  },
  {
    method: 'put',
    path: SCHEDULE_PATHS.scheduleCopy,
    allowed: ['admin'],
    createRequest: school => ({ body: { sourceTermId: school.termId } }),
  },
  ...createRecordRoutes(SCHEDULE_PATHS.slot, buildSlot),
  ...createRecordRoutes(SCHEDULE_PATHS.delegation, buildDelegation),
]);

describe('slots', () => {
  it('refuses an overlap in a section and names the other lesson', async () => {
    const school = await createSchool(server);
    await saveSlot(school);

    const response = await saveSlot(school, {
      teacherId: null,
      startTime: '17:59',
      endTime: '18:30',
    });

    expect(response.body.error).toMatchObject({
      code: 'SECTION_SLOT_OVERLAP',
      details: { subjectName: 'Tajwid', startTime: '17:00' },
    });
  });

  it('refuses a teacher in two sections at once', async () => {
    const school = await createSchool(server);
    await saveSlot(school);

    const response = await saveSlot(school, { sectionId: await createSection(server, school) });

    expect(response.body.error).toMatchObject({
      code: 'TEACHER_SLOT_OVERLAP',
      details: { teacherName: 'Hafsa Noor', sectionName: 'Section A' },
    });
  });

  it('accepts a slot that starts as another ends', async () => {
    const school = await createSchool(server);
    await saveSlot(school);

    await saveSlot(school, { startTime: '18:00', endTime: '18:30' }).expect(204);
  });

  it('gives two concurrent overlapping slots one winner', async () => {
    const school = await createSchool(server);

    const responses = await Promise.all([saveSlot(school), saveSlot(school)]);

    expect(responses.map(response => response.status).sort()).toEqual([204, 409]);
  });

  it('moves a slot within its own time', async () => {
    const school = await createSchool(server);
    const id = randomUUID();
    await saveSlot(school, {}, id);

    await saveSlot(school, { startTime: '17:15' }, id);

    expect(await listStartTimes(school)).toEqual(['17:15']);
  });

  it('refuses a subject of another class', async () => {
    const school = await createSchool(server);
    const classId = await createSchoolRow(server, school, 'classes', {
      name: 'Qaida',
      capacity: 9,
    });

    await saveSlot(school, {
      sectionId: await createSection(server, school, { class_id: classId }),
    }).expect(404);
  });

  it('removes the slots of an archived subject', async () => {
    const school = await createSchool(server);
    await saveSlot(school);

    await school.admin.delete(`${school.path}/subjects/${school.subjectId}`);

    expect(await listStartTimes(school)).toEqual([]);
  });

  it('copies a term’s slots except those that would overlap', async () => {
    const school = await createSchool(server);
    const termId = await createSchoolRow(server, school, 'terms', {
      name: 'Summer term',
      start_date: '2027-05-01',
      end_date: '2027-07-20',
    });
    await saveSlot(school);
    await saveSlot(school, { startTime: '18:00', endTime: '19:00' });
    await saveSlot(school, { termId, startTime: '18:30', endTime: '19:30' });

    const response = await school.admin.put(`${school.path}/terms/${termId}/schedule-copy`, {
      sourceTermId: school.termId,
    });

    expect(response.body).toEqual({ copiedCount: 1, skippedCount: 1 });
    expect(await listStartTimes(school, termId)).toEqual(['17:00', '18:30']);
  });

  it('shows a parent their child’s section and the substitute, without the note', async () => {
    const school = await createSchool(server);
    await saveSlot(school);
    await saveSlot(school, { sectionId: await createSection(server, school), weekday: 5 });
    await createSubstitute(server, school, [school.subjectTeacher], { note: 'In hospital' });

    const { body, text } = await school.parent.get(
      `${school.path}/terms/${school.termId}/students/${school.studentId}/schedule`,
    );

    expect(body).toMatchObject({
      slots: [{ weekday: 4 }],
      substitutions: [{ substituteName: 'Amina Rahman' }],
    });
    expect(text).not.toContain('In hospital');
  });
});

describe('changing a subject’s teacher', () => {
  /** Gives the subject to the class teacher, and returns the teacher of each of the term's slots. */
  async function reassignSubject(school, termId = school.termId) {
    const { admin, path, classId, subjectId, classTeacher } = school;
    const subject = {
      classId,
      name: 'Tajwid',
      teacherId: classTeacher.id,
      syllabus: '',
      author: '',
    };
    await admin.put(`${path}/subjects/${subjectId}`, subject).expect(204);
    const { body } = await admin.get(`${path}/terms/${termId}/schedule`);
    return body.slots.map(slot => slot.teacherId);
  }

  it('gives the new teacher the previous teacher’s lessons', async () => {
    const school = await createSchool(server);
    await saveSlot(school);

    expect(await reassignSubject(school)).toEqual([school.classTeacher.id]);
  });

  it('keeps the teacher in an earlier term', async () => {
    const school = await createSchool(server);
    const termId = await createSchoolRow(server, school, 'terms', {
      name: 'Autumn term',
      start_date: '2026-09-07',
      end_date: '2026-12-18',
    });
    await saveSlot(school, { termId });

    expect(await reassignSubject(school, termId)).toEqual([school.subjectTeacher.id]);
  });

  it('skips a lesson that overlaps one of the new teacher’s', async () => {
    const school = await createSchool(server);
    const sectionId = await createSection(server, school);
    await saveSlot(school);
    await saveSlot(school, { sectionId, teacherId: school.classTeacher.id, startTime: '17:30' });

    expect(await reassignSubject(school)).toEqual([
      school.subjectTeacher.id,
      school.classTeacher.id,
    ]);
  });

  it('assigns one of two simultaneous lessons that had no teacher', async () => {
    const school = await createSchool(server);
    await server.pool.query('UPDATE subjects SET teacher_id = NULL WHERE id = $1', [
      school.subjectId,
    ]);
    await saveSlot(school, { teacherId: null });
    await saveSlot(school, { teacherId: null, sectionId: await createSection(server, school) });

    expect(new Set(await reassignSubject(school))).toEqual(new Set([school.classTeacher.id, null]));
  });
});

describe('delegations', () => {
  it('grants the register until the delegation is deleted', async () => {
    const school = await createSchool(server);
    const delegationPath = `${school.path}/delegations/${randomUUID()}`;
    const sheetPath = `${school.path}/sections/${school.sectionId}/attendance/2027-01-07`;

    await school.admin.put(delegationPath, buildDelegation(school));
    await school.subjectTeacher.get(sheetPath).expect(200);
    await school.admin.delete(delegationPath);
    await school.subjectTeacher.get(sheetPath).expect(403);
  });

  it('refuses a substitute who is not a teacher of the school', async () => {
    const school = await createSchool(server);
    const delegation = { ...buildDelegation(school), substituteId: school.parent.id };

    await school.admin.put(`${school.path}/delegations/${randomUUID()}`, delegation).expect(404);
  });

  it('hides a delegation from a teacher who has no part in it', async () => {
    const school = await createSchool(server);
    await createSubstitute(server, school, [school.classTeacher]);

    await school.subjectTeacher.get(`${school.path}/delegations`).expect(200, []);
  });
});
