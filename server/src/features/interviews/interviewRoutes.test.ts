import { INTERVIEW_PATHS } from '@riwaq/core';
import { randomUUID } from 'node:crypto';
import { createMember } from '../../../../dev/testing/server/builders';
import {
  createLinkedUser,
  createSchool,
  createSchoolRow,
  createStudent,
  withdrawStudent,
} from '../../../../dev/testing/server/schoolBuilders';
import { testSchoolPermissions } from '../../../../dev/testing/server/schoolPermissions';
import { setUpTestServer } from '../../../../dev/testing/server/testServer';
import { deleteAccount } from '../account/accountService';
import { sendInterviewRemindersJob } from './sendInterviewRemindersJob';

const APPOINTMENT = {
  date: '2027-01-16',
  startTime: '10:00',
  durationMinutes: 10,
  location: 'Room 2',
};
const SLOT_SERIES = { ...APPOINTMENT, endTime: '10:30' };

const server = setUpTestServer();
let school;
let interviewId;

beforeEach(async () => {
  school = await createSchool(server);
  interviewId = randomUUID();
});

function getTeacherPath(teacher = school.classTeacher) {
  return `${school.path}/teachers/${teacher.id}`;
}

function getInterviewPath(action, id = interviewId) {
  return `${school.path}/interviews/${id}/${action}`;
}

async function getAgenda(teacher = school.classTeacher) {
  return (await teacher.get(`${getTeacherPath(teacher)}/interview-agenda`)).body;
}

async function getFamilyAgenda() {
  return (await school.parent.get(`${school.path}/students/${school.studentId}/interview-agenda`))
    .body;
}

function publishSlots(overrides = {}, teacher = school.classTeacher) {
  return teacher.put(`${getTeacherPath(teacher)}/interview-slots`, {
    ...SLOT_SERIES,
    ...overrides,
  });
}

async function createSlots(teacher = school.classTeacher) {
  await publishSlots({}, teacher).expect(204);
  return (await getAgenda(teacher)).slots;
}

function proposeInterview(overrides = {}, id = interviewId) {
  return school.classTeacher.put(`${getTeacherPath()}/interviews/${id}`, {
    ...APPOINTMENT,
    studentId: school.studentId,
    note: '',
    ...overrides,
  });
}

function bookSlot(slot, { parent, studentId } = school, id = interviewId) {
  return parent.put(getInterviewPath('booking', id), { slotId: slot.id, studentId, note: '' });
}

function confirmInterview(startsAt = '2027-01-16T10:00:00Z') {
  return school.parent.put(getInterviewPath('confirmation'), { startsAt });
}

async function createFamily() {
  const studentId = await createStudent(server, school);
  return { studentId, parent: await createLinkedUser(server, school, 'parent', [studentId]) };
}

async function listPushTitles(user) {
  await server.runQueuedJobs();
  return server.listPushes(user.id).map(push => push.title);
}

describe('slots', () => {
  it('offers the published slots to a parent', async () => {
    await publishSlots();

    expect((await getFamilyAgenda()).slots).toMatchObject([
      { date: '2027-01-16', startTime: '10:00', endTime: '10:10', isFree: true },
      { startTime: '10:10' },
      { startTime: '10:20' },
    ]);
  });

  it('reads the times in the time zone of the school', async () => {
    school = await createSchool(server, { time_zone: 'America/Los_Angeles' });

    const [slot] = await createSlots();

    expect(slot).toMatchObject({ startsAt: '2027-01-16T18:00:00.000Z', startTime: '10:00' });
  });

  it('adds nothing when the same slots are published twice', async () => {
    await createSlots();

    expect(await createSlots()).toHaveLength(3);
  });

  it.each([
    [{ startTime: '10:05' }, 'startTime', 'interviewSlotsOverlap'],
    [{ date: '2027-01-07' }, 'startTime', 'interviewInPast'],
    [{ endTime: '10:05' }, 'endTime', 'noSlotFits'],
  ])('reports %o as a field error', async (overrides, path, messageKey) => {
    await publishSlots();

    const { body } = await publishSlots(overrides);

    expect(body.error.details.issues).toEqual([{ path, messageKey }]);
  });

  it('refuses more than 200 upcoming slots', async () => {
    const { body } = await publishSlots({
      startTime: '01:00',
      endTime: '23:00',
      durationMinutes: 5,
    });

    expect(body.error.code).toBe('TOO_MANY_INTERVIEW_SLOTS');
  });

  it('keeps a booking when the slots of its date are removed', async () => {
    await bookSlot((await createSlots())[0]);

    await school.classTeacher.delete(`${getTeacherPath()}/interview-dates/2027-01-16`);

    expect(await getAgenda()).toMatchObject({ slots: [], interviews: [{ status: 'confirmed' }] });
  });
});

describe('booking', () => {
  let slots;

  beforeEach(async () => {
    slots = await createSlots();
  });

  it('tells the teacher once when a booking is replayed', async () => {
    await bookSlot(slots[0]).expect(204);
    await bookSlot(slots[0]).expect(204);

    expect(await listPushTitles(school.classTeacher)).toEqual(['Interview booked']);
  });

  it('has one winner among fifty concurrent requests for a slot', async () => {
    const families = await Promise.all(Array.from({ length: 50 }, createFamily));

    const responses = await Promise.all(
      families.map(family => bookSlot(slots[0], family, randomUUID())),
    );

    expect(responses.filter(({ status }) => status === 204)).toHaveLength(1);
    expect(responses.filter(({ body }) => body.error?.code === 'INTERVIEW_CLASH')).toHaveLength(49);
  });

  it('shows a booked slot without the other family', async () => {
    await bookSlot(slots[0], await createFamily());

    expect(await getFamilyAgenda()).toEqual({
      interviews: [],
      slots: [{ ...slots[0], isFree: false }, slots[1], slots[2]],
    });
  });

  it('frees the slot of a cancelled interview', async () => {
    await bookSlot(slots[0]);
    await school.parent.put(getInterviewPath('cancellation'));

    const { status } = await bookSlot(slots[0], await createFamily(), randomUUID());

    expect(status).toBe(204);
  });

  it('frees the old slot when a booking moves', async () => {
    await bookSlot(slots[0]);
    await bookSlot(slots[2]);

    expect((await getFamilyAgenda()).slots.map(slot => slot.isFree)).toEqual([true, true, false]);
  });

  it('refuses a second slot with the same teacher for one student', async () => {
    await bookSlot(slots[0]);

    const { body } = await bookSlot(slots[1], school, randomUUID());

    expect(body.error.code).toBe('INTERVIEW_ALREADY_BOOKED');
  });

  it('refuses two teachers at one time for a parent', async () => {
    const [simultaneousSlot] = await createSlots(school.subjectTeacher);
    await bookSlot(slots[0]);

    const { body } = await bookSlot(simultaneousSlot, school, randomUUID());

    expect(body.error.code).toBe('PARENT_INTERVIEW_CLASH');
  });

  it('refuses a slot of a teacher who does not teach the student', async () => {
    const [slot] = await createSlots(await createMember(server, school.organizationId, 'teacher'));

    expect((await bookSlot(slot)).body.error.code).toBe('INTERVIEW_SLOT_UNAVAILABLE');
  });

  it('does not move the interview of another family', async () => {
    await bookSlot(slots[0], await createFamily());

    expect((await bookSlot(slots[1])).status).toBe(404);
  });
});

describe('with 10:00 to 10:10 proposed', () => {
  beforeEach(async () => {
    await proposeInterview().expect(204);
  });

  it('reports 10:05 as a clash', async () => {
    const { body } = await proposeInterview({ startTime: '10:05' }, randomUUID());

    expect(body.error.code).toBe('INTERVIEW_CLASH');
  });

  it('accepts 10:10', async () => {
    expect((await proposeInterview({ startTime: '10:10' }, randomUUID())).status).toBe(204);
  });

  it('refuses a student of another school', async () => {
    const { studentId } = await createSchool(server);

    const { body } = await proposeInterview({ studentId }, randomUUID());

    expect(body.error.details.issues).toEqual([
      { path: 'studentId', messageKey: 'studentNotTaught' },
    ]);
  });

  it('sends the parent a push that names no child', async () => {
    await server.runQueuedJobs();

    expect(server.listPushes(school.parent.id)).toMatchObject([
      { title: 'Interview proposed', body: 'Saturday 16 January · 10:00' },
    ]);
  });

  it('records the parent who confirms', async () => {
    await confirmInterview();

    expect((await getAgenda()).interviews).toMatchObject([
      { status: 'confirmed', parentName: 'Amina Rahman' },
    ]);
  });

  it('needs a new confirmation after rescheduling', async () => {
    await confirmInterview();
    await proposeInterview({ startTime: '11:00' });

    expect((await getAgenda()).interviews).toMatchObject([
      { status: 'proposed', startTime: '11:00' },
    ]);
  });

  it('stays confirmed when only the location changes', async () => {
    await confirmInterview();
    await proposeInterview({ location: 'Library' });

    expect((await getAgenda()).interviews).toMatchObject([
      { status: 'confirmed', location: 'Library' },
    ]);
  });

  it('refuses to confirm a time that has since changed', async () => {
    await proposeInterview({ startTime: '11:00' });

    expect((await confirmInterview()).body.error.code).toBe('INTERVIEW_RESCHEDULED');
  });

  it('refuses to confirm after a cancellation', async () => {
    await school.classTeacher.put(getInterviewPath('cancellation'));

    expect((await confirmInterview()).body.error.code).toBe('INTERVIEW_CLOSED');
  });

  it('tells the teacher once when the parent cancels twice', async () => {
    await school.parent.put(getInterviewPath('cancellation')).expect(204);
    await school.parent.put(getInterviewPath('cancellation')).expect(204);

    expect(await listPushTitles(school.classTeacher)).toEqual(['Interview cancelled']);
  });

  it('is cancelled when the teacher leaves the school', async () => {
    await school.admin.delete(`${school.path}/team/members/${school.classTeacher.id}/teacher`);

    expect(await listPushTitles(school.parent)).toContain('Interview cancelled');
  });

  it.each(['withdrawn', 'alumni'])('is cancelled when the student becomes %s', async status => {
    await school.admin.put(`${school.path}/student-departure`, {
      studentIds: [school.studentId],
      status,
    });

    expect((await getFamilyAgenda()).interviews).toMatchObject([{ status: 'cancelled' }]);
  });

  it('tells the teacher once when the student is withdrawn twice', async () => {
    await withdrawStudent(school);
    await withdrawStudent(school);

    expect(await listPushTitles(school.classTeacher)).toEqual(['Interview cancelled']);
  });

  it('stays proposed when another student is withdrawn', async () => {
    await withdrawStudent({ ...school, studentId: await createStudent(server, school) });

    expect((await getFamilyAgenda()).interviews).toMatchObject([{ status: 'proposed' }]);
  });

  it('is kept as cancelled when the teacher deletes their account', async () => {
    await deleteAccount(server.pool, school.classTeacher.id, server.clock.getNow());

    expect((await getFamilyAgenda()).interviews).toMatchObject([
      { status: 'cancelled', teacherName: null },
    ]);
  });

  it('cannot be marked done before its date', async () => {
    const { body } = await school.classTeacher.put(getInterviewPath('completion'));

    expect(body.error.code).toBe('INTERVIEW_NOT_DUE');
  });

  it('moves to the history once it is marked done', async () => {
    await proposeInterview({ date: '2027-01-07', startTime: '13:15' });
    await school.classTeacher.put(getInterviewPath('completion'));

    const { body } = await school.classTeacher.get(`${getTeacherPath()}/interview-history`);

    expect(body.items).toMatchObject([{ id: interviewId, status: 'done' }]);
  });
});

describe('reminders', () => {
  /** Restores the clock afterwards, so that the users' access tokens are still valid. */
  async function runJobAt(...isoTimes) {
    const startTime = server.clock.getNow().toISOString();
    for (const isoTime of isoTimes) {
      server.clock.setTime(isoTime);
      await sendInterviewRemindersJob.run(server.context);
      await server.runQueuedJobs();
    }
    server.clock.setTime(startTime);
  }

  function countReminders(user = school.parent) {
    return server.listPushes(user.id).filter(push => push.title === 'Interview reminder').length;
  }

  beforeEach(async () => {
    await proposeInterview();
    await confirmInterview();
  });

  it('sends none earlier than 24 hours before', async () => {
    await runJobAt('2027-01-15T09:59:00Z');

    expect(countReminders()).toBe(0);
  });

  it('reminds both sides once 24 hours before', async () => {
    await runJobAt('2027-01-15T10:00:00Z', '2027-01-16T08:59:00Z');

    expect([countReminders(school.parent), countReminders(school.classTeacher)]).toEqual([1, 1]);
  });

  it('reminds both sides once more 1 hour before', async () => {
    await runJobAt('2027-01-15T10:00:00Z', '2027-01-16T09:00:00Z', '2027-01-16T09:01:00Z');

    expect([countReminders(school.parent), countReminders(school.classTeacher)]).toEqual([2, 2]);
  });

  it('skips a reminder that was already past when the time was set', async () => {
    await proposeInterview({ date: '2027-01-07', startTime: '18:00' });

    await runJobAt('2027-01-07T13:10:00Z');

    expect(countReminders()).toBe(0);
  });

  it('sends none once the interview has started', async () => {
    await runJobAt('2027-01-16T10:00:00Z');

    expect(countReminders()).toBe(0);
  });

  it('resets the reminders after rescheduling', async () => {
    await runJobAt('2027-01-15T10:00:00Z', '2027-01-16T09:00:00Z');
    await proposeInterview({ date: '2027-01-23' });

    await runJobAt('2027-01-22T10:00:00Z', '2027-01-23T09:00:00Z');

    expect(countReminders()).toBe(4);
  });

  it('sends none for a cancelled interview', async () => {
    await school.parent.put(getInterviewPath('cancellation'));

    await runJobAt('2027-01-15T10:00:00Z');

    expect(countReminders()).toBe(0);
  });
});

describe('permissions', () => {
  const AGENDA_OWNERS = ['admin', 'classTeacher'] as const;
  const OTHER_TEACHERS = ['subjectTeacher', 'substitute', 'otherTeacher'] as const;
  const STARTS_AT = '2027-01-07T18:00:00Z';

  async function createOnlyRow(testSchool, tableName, columns = {}) {
    await server.pool.query('DELETE FROM interviews; DELETE FROM interview_slots');
    return createSchoolRow(server, testSchool, tableName, {
      teacher_id: testSchool.classTeacher.id,
      starts_at: STARTS_AT,
      ends_at: '2027-01-07T18:10:00Z',
      ...columns,
    });
  }

  function createAgendaRequest({ classTeacher }) {
    return {
      params: { teacherId: classTeacher.id, interviewId, slotId: randomUUID(), date: '2027-01-16' },
    };
  }

  async function createStatusRequest(testSchool) {
    const id = await createOnlyRow(testSchool, 'interviews', {
      student_id: testSchool.studentId,
      status: 'proposed',
    });
    return { params: { interviewId: id }, body: { startsAt: STARTS_AT } };
  }

  const agendaRule = { allowed: AGENDA_OWNERS, createRequest: createAgendaRequest };
  const parentRule = { allowed: ['parent'], notFound: ['unrelatedParent'] } as const;
  const completionRule = {
    allowed: AGENDA_OWNERS,
    notFound: OTHER_TEACHERS,
    createRequest: createStatusRequest,
  };

  testSchoolPermissions(server, [
    { method: 'get', path: INTERVIEW_PATHS.agenda, ...agendaRule },
    { method: 'get', path: INTERVIEW_PATHS.history, ...agendaRule },
    { method: 'delete', path: INTERVIEW_PATHS.slot, ...agendaRule },
    { method: 'delete', path: INTERVIEW_PATHS.slotsOnDate, ...agendaRule },
    {
      method: 'put',
      path: INTERVIEW_PATHS.slots,
      allowed: AGENDA_OWNERS,
      createRequest: testSchool => ({ ...createAgendaRequest(testSchool), body: SLOT_SERIES }),
    },
    {
      method: 'put',
      path: INTERVIEW_PATHS.proposal,
      allowed: AGENDA_OWNERS,
      createRequest: testSchool => ({
        ...createAgendaRequest(testSchool),
        body: { ...APPOINTMENT, studentId: testSchool.studentId, note: '' },
      }),
    },
    { method: 'get', path: INTERVIEW_PATHS.studentAgenda, ...parentRule },
    {
      method: 'put',
      path: INTERVIEW_PATHS.booking,
      ...parentRule,
      createRequest: async testSchool => ({
        params: { interviewId },
        body: {
          slotId: await createOnlyRow(testSchool, 'interview_slots'),
          studentId: testSchool.studentId,
          note: '',
        },
      }),
    },
    {
      method: 'put',
      path: INTERVIEW_PATHS.confirmation,
      ...parentRule,
      createRequest: createStatusRequest,
    },
    {
      method: 'put',
      path: INTERVIEW_PATHS.cancellation,
      allowed: [...AGENDA_OWNERS, 'parent'],
      notFound: [...OTHER_TEACHERS, 'unrelatedParent'],
      createRequest: createStatusRequest,
    },
    { method: 'put', path: INTERVIEW_PATHS.completion, ...completionRule },
    { method: 'delete', path: INTERVIEW_PATHS.completion, ...completionRule },
  ]);
});
