import { randomUUID } from 'node:crypto';
import {
  APPOINTMENT,
  getAgenda,
  getFamilyAgenda,
  getInterviewPath,
  getTeacherPath,
} from '../../../../dev/testing/server/interviewBuilders';
import { listPushTitles } from '../../../../dev/testing/server/messageBuilders';
import {
  createSchool,
  createStudent,
  withdrawStudent,
} from '../../../../dev/testing/server/schoolBuilders';
import { setUpTestServer } from '../../../../dev/testing/server/testServer';
import { deleteAccount } from '../account/accountService';
import { sendInterviewRemindersJob } from './sendInterviewRemindersJob';

const server = setUpTestServer();
let school;
let interviewId;

beforeEach(async () => {
  school = await createSchool(server);
  interviewId = randomUUID();
});

function proposeInterview(overrides = {}, id = interviewId) {
  return school.classTeacher.put(`${getTeacherPath(school)}/interviews/${id}`, {
    ...APPOINTMENT,
    studentId: school.studentId,
    note: '',
    ...overrides,
  });
}

function confirmInterview(startsAt = '2027-01-16T10:00:00Z') {
  return school.parent.put(getInterviewPath(school, interviewId, 'confirmation'), { startsAt });
}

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

    expect((await getAgenda(school)).interviews).toMatchObject([
      { status: 'confirmed', parentName: 'Amina Rahman' },
    ]);
  });

  it('needs a new confirmation after rescheduling', async () => {
    await confirmInterview();
    await proposeInterview({ startTime: '11:00' });

    expect((await getAgenda(school)).interviews).toMatchObject([
      { status: 'proposed', startTime: '11:00' },
    ]);
  });

  it('stays confirmed when only the location changes', async () => {
    await confirmInterview();
    await proposeInterview({ location: 'Library' });

    expect((await getAgenda(school)).interviews).toMatchObject([
      { status: 'confirmed', location: 'Library' },
    ]);
  });

  it('refuses to confirm a time that has since changed', async () => {
    await proposeInterview({ startTime: '11:00' });

    expect((await confirmInterview()).body.error.code).toBe('INTERVIEW_RESCHEDULED');
  });

  it('refuses to confirm after a cancellation', async () => {
    await school.classTeacher.put(getInterviewPath(school, interviewId, 'cancellation'));

    expect((await confirmInterview()).body.error.code).toBe('INTERVIEW_CLOSED');
  });

  it('tells the teacher once when the parent cancels twice', async () => {
    await school.parent.put(getInterviewPath(school, interviewId, 'cancellation')).expect(204);
    await school.parent.put(getInterviewPath(school, interviewId, 'cancellation')).expect(204);

    expect(await listPushTitles(server, school.classTeacher)).toEqual(['Interview cancelled']);
  });

  it('is cancelled when the teacher leaves the school', async () => {
    await school.admin.delete(`${school.path}/team/members/${school.classTeacher.id}/teacher`);

    expect(await listPushTitles(server, school.parent)).toContain('Interview cancelled');
  });

  it.each(['withdrawn', 'alumni'])('is cancelled when the student becomes %s', async status => {
    await school.admin.put(`${school.path}/student-departure`, {
      studentIds: [school.studentId],
      status,
    });

    expect((await getFamilyAgenda(school)).interviews).toMatchObject([{ status: 'cancelled' }]);
  });

  it('tells the teacher once when the student is withdrawn twice', async () => {
    await withdrawStudent(school);
    await withdrawStudent(school);

    expect(await listPushTitles(server, school.classTeacher)).toEqual(['Interview cancelled']);
  });

  it('stays proposed when another student is withdrawn', async () => {
    await withdrawStudent({ ...school, studentId: await createStudent(server, school) });

    expect((await getFamilyAgenda(school)).interviews).toMatchObject([{ status: 'proposed' }]);
  });

  it('is kept as cancelled when the teacher deletes their account', async () => {
    await deleteAccount(server.pool, school.classTeacher.id, server.clock.getNow());

    expect((await getFamilyAgenda(school)).interviews).toMatchObject([
      { status: 'cancelled', teacherName: null },
    ]);
  });

  it('cannot be marked done before its date', async () => {
    const { body } = await school.classTeacher.put(
      getInterviewPath(school, interviewId, 'completion'),
    );

    expect(body.error.code).toBe('INTERVIEW_NOT_DUE');
  });

  it('moves to the history once it is marked done', async () => {
    await proposeInterview({ date: '2027-01-07', startTime: '13:15' });
    await school.classTeacher.put(getInterviewPath(school, interviewId, 'completion'));

    const { body } = await school.classTeacher.get(`${getTeacherPath(school)}/interview-history`);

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
    await school.parent.put(getInterviewPath(school, interviewId, 'cancellation'));

    await runJobAt('2027-01-15T10:00:00Z');

    expect(countReminders()).toBe(0);
  });
});
