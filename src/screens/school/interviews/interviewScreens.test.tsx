import { INTERVIEW_PATHS } from '@riwaq/core';
import { act, screen } from '@testing-library/react-native';
import {
  buildInterview,
  buildInterviewSlot,
  buildInterviewTime,
} from '../../../../dev/standIn/interviewFixtures';
import { buildSchool, STUDENT_FIXTURES } from '../../../../dev/standIn/schoolFixtures';
import { StandInError } from '../../../../dev/standIn/standInServer';
import {
  createSchoolTestApp,
  SCHOOL_PORTAL_PATH,
} from '../../../../dev/testing/app/createSchoolTestApp';
import {
  fillField,
  pressControl,
  waitForRequestBody,
} from '../../../../dev/testing/app/formActions';

const TAKEN_SLOT = buildInterviewSlot('10:00', false);
const FREE_SLOT = buildInterviewSlot('10:10');

function createApp(role, interviews) {
  const app = createSchoolTestApp(role);
  for (const path of Object.values(INTERVIEW_PATHS)) {
    app.server.addRoute('PUT', path, () => undefined);
    app.server.addRoute('DELETE', path, () => undefined);
  }
  const agenda = { interviews, slots: [TAKEN_SLOT, FREE_SLOT] };
  app.server.addRoute('GET', INTERVIEW_PATHS.agenda, () => agenda);
  app.server.addRoute('GET', INTERVIEW_PATHS.studentAgenda, () => agenda);
  return app;
}

describe('the teacher’s agenda', () => {
  async function openAgenda(interviews = []) {
    const app = createApp('teacher', interviews);
    await app.openPath(`${SCHOOL_PORTAL_PATH}/interviews`);
    return app.server;
  }

  it('publishes an hour of ten-minute slots', async () => {
    const server = await openAgenda();

    await pressControl('Publish slots');
    await fillField('Where (optional)', 'Library');
    await pressControl('Publish 6 slots');

    expect(await waitForRequestBody(server, 'PUT', INTERVIEW_PATHS.slots)).toEqual({
      date: '2027-01-14',
      startTime: '17:00',
      endTime: '18:00',
      durationMinutes: 10,
      location: 'Library',
    });
  });

  it('removes a free slot', async () => {
    const server = await openAgenda();

    await pressControl(/^Remove .*10:10/);
    await pressControl('Remove');
    await screen.findByText('Removed');

    expect(server.listRequests('DELETE', INTERVIEW_PATHS.slot)).toMatchObject([
      { params: { slotId: FREE_SLOT.id } },
    ]);
  });

  it('reschedules under the id of the interview', async () => {
    const interview = buildInterview();
    const server = await openAgenda([interview]);

    await pressControl(/Aisha Mansour/);
    await pressControl('Change time or place');
    await pressControl('20', 'radio');
    await pressControl('Save');
    await screen.findByText('Saved');

    expect(server.listRequests('PUT', INTERVIEW_PATHS.proposal)).toMatchObject([
      { params: { interviewId: interview.id }, body: { durationMinutes: 20 } },
    ]);
  });

  it('marks an interview of today as done', async () => {
    await openAgenda([buildInterview(buildInterviewTime('2027-01-07', '12:00'))]);

    await pressControl(/Aisha Mansour/);
    await pressControl('Mark as done');

    expect(await screen.findByText('Marked as done')).toBeOnTheScreen();
  });

  it('lists a cancelled interview in the history', async () => {
    const server = await openAgenda();
    server.addRoute('GET', INTERVIEW_PATHS.history, () => ({
      items: [buildInterview({ status: 'cancelled' })],
      nextCursor: null,
    }));

    await pressControl('History', 'tab');

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });

  it('tells an admin when the school has no teachers', async () => {
    const app = createSchoolTestApp('school_admin', { school: buildSchool({ teachers: [] }) });

    await app.openPath(`${SCHOOL_PORTAL_PATH}/interviews`);

    expect(await screen.findByText('No teachers yet')).toBeOnTheScreen();
  });
});

describe('the parent’s interviews', () => {
  async function openFamilyAgenda(interviews = [], queryString = '') {
    const app = createApp('parent', interviews);
    await app.openPath(`${SCHOOL_PORTAL_PATH}/family-interviews${queryString}`);
    return app.server;
  }

  it('books a free slot for the child in the link', async () => {
    const studentId = STUDENT_FIXTURES.yusuf.id;
    const server = await openFamilyAgenda([], `?studentId=${studentId}`);

    await pressControl(/^Book .*10:10/);
    await pressControl('Book this time');

    expect(await waitForRequestBody(server, 'PUT', INTERVIEW_PATHS.booking)).toEqual({
      slotId: FREE_SLOT.id,
      studentId,
      note: '',
    });
  });

  it('shows a booking made offline as not booked yet', async () => {
    const app = createApp('parent', []);
    await app.openPath(`${SCHOOL_PORTAL_PATH}/family-interviews`);
    await pressControl(/^Book .*10:10/);
    act(() => app.services.connectivity.setConnected(false));

    await pressControl('Book this time');

    expect(await screen.findByText(/Not booked yet/)).toBeOnTheScreen();
  });

  it('disables a slot that is taken', async () => {
    await openFamilyAgenda();

    expect(await screen.findByRole('button', { name: '10:00, taken' })).toBeDisabled();
  });

  it('shows a clash in the booking sheet', async () => {
    const server = await openFamilyAgenda();
    server.addRoute('PUT', INTERVIEW_PATHS.booking, () => {
      throw new StandInError(409, 'INTERVIEW_CLASH');
    });

    await pressControl(/^Book .*10:10/);
    await pressControl('Book this time');

    expect(await screen.findByText(/That time clashes/)).toBeOnTheScreen();
  });

  it('moves the existing interview with the same teacher', async () => {
    const interview = buildInterview();
    const server = await openFamilyAgenda([interview]);

    await pressControl(/^Book .*10:10/);
    await pressControl('Move to this time');
    await screen.findByText('Interview moved');

    expect(server.listRequests('PUT', INTERVIEW_PATHS.booking)).toMatchObject([
      { params: { interviewId: interview.id } },
    ]);
  });

  it('confirms the proposed time that it shows', async () => {
    const server = await openFamilyAgenda([buildInterview({ status: 'proposed' })]);

    await pressControl('Confirm');

    expect(await waitForRequestBody(server, 'PUT', INTERVIEW_PATHS.confirmation)).toEqual({
      startsAt: '2027-01-16T10:00:00.000Z',
    });
  });

  it('cancels after asking', async () => {
    await openFamilyAgenda([buildInterview({ status: 'proposed' })]);

    await pressControl('Can’t make it');
    await pressControl('Cancel interview');

    expect(await screen.findByText('Interview cancelled')).toBeOnTheScreen();
  });
});
