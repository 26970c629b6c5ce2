import { delegationSchema, SCHEDULE_PATHS, scheduleSlotSchema } from '@riwaq/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createSeedId } from '../../../../dev/seed/seedIds';
import { TEST_LOGINS } from '../../../../dev/seed/testLogins';
import {
  buildDelegation,
  buildScheduleSlot,
  SUBSTITUTE_FIXTURE,
} from '../../../../dev/standIn/attendanceFixtures';
import { buildSchool } from '../../../../dev/standIn/schoolFixtures';
import { StandInError } from '../../../../dev/standIn/standInServer';
import {
  createSchoolTestApp,
  SCHOOL_PORTAL_PATH,
} from '../../../../dev/testing/app/createSchoolTestApp';
import { fillField, pressControl } from '../../../../dev/testing/app/formActions';

const SCHEDULE = { slots: [buildScheduleSlot()], substitutions: [buildDelegation()] };
const AUTUMN_TERM = {
  id: createSeedId('autumn term'),
  name: 'Autumn term',
  startDate: '2026-09-01',
  endDate: '2026-12-18',
};

function createScheduleApp(role, holidays = []) {
  const { terms, teachers } = buildSchool();
  const app = createSchoolTestApp(role, {
    school: buildSchool({
      terms: [AUTUMN_TERM, ...terms],
      holidays,
      teachers: [...teachers, SUBSTITUTE_FIXTURE],
    }),
  });
  app.server.addRoute('GET', SCHEDULE_PATHS.termSchedule, () => SCHEDULE);
  app.server.addRoute('GET', SCHEDULE_PATHS.studentSchedule, () => SCHEDULE);
  app.server.addRoute('GET', SCHEDULE_PATHS.delegations, () => []);
  return app;
}

async function chooseOption(fieldLabel, optionLabel) {
  fireEvent.press(await screen.findByRole('button', { name: fieldLabel }));
  fireEvent.press(await screen.findByRole('radio', { name: optionLabel }));
}

describe('timetable', () => {
  it.each([
    ['teacher', 'schedule'],
    ['parent', 'student-schedule'],
    ['student', 'student-schedule'],
  ])('shows a %s today’s substitute', async (role, pageName) => {
    await createScheduleApp(role).openPath(`${SCHOOL_PORTAL_PATH}/${pageName}`);

    expect(await screen.findByText('Substitute: Hafsa Noor')).toBeOnTheScreen();
  });

  it('drops the substitute badge in the week after the delegation', async () => {
    await createScheduleApp('teacher').openPath(`${SCHOOL_PORTAL_PATH}/schedule`);

    fireEvent.press(await screen.findByLabelText('Next'));

    expect(screen.getByText('Tajwid')).toBeOnTheScreen();
    expect(screen.queryByText('Substitute: Hafsa Noor')).toBeNull();
  });

  it('opens on the next date that has a lesson', async () => {
    const { server, openPath } = createScheduleApp('student');
    server.addRoute('GET', SCHEDULE_PATHS.studentSchedule, () => ({
      slots: [buildScheduleSlot({ weekday: 1 })],
      substitutions: [],
    }));

    await openPath(`${SCHOOL_PORTAL_PATH}/student-schedule`);

    expect(await screen.findByLabelText('Monday 11 January')).toBeChecked();
  });

  it('shows a teacher their stored lessons offline', async () => {
    const { services, openPath } = createScheduleApp('teacher');
    await openPath('/portal');
    await screen.findByText('Take the register');
    act(() => services.connectivity.setConnected(false));

    fireEvent.press(screen.getByText('Timetable'));

    expect(await screen.findByText('Tajwid')).toBeOnTheScreen();
  });

  it('shows a parent the syllabus of each subject', async () => {
    const subjects = buildSchool().subjects.map(subject => ({
      ...subject,
      syllabus: 'Rules of madd',
    }));
    const { server, openPath } = createSchoolTestApp('parent', {
      school: buildSchool({ subjects }),
    });
    server.addRoute('GET', SCHEDULE_PATHS.studentSchedule, () => SCHEDULE);

    await openPath(`${SCHOOL_PORTAL_PATH}/student-schedule`);

    expect(await screen.findByText('Rules of madd')).toBeOnTheScreen();
  });

  it('adds a lesson after the day’s last one, with the subject’s teacher', async () => {
    const { server, openPath } = createScheduleApp('school_admin');
    server.addRoute('PUT', SCHEDULE_PATHS.slot, ({ body }) => void scheduleSlotSchema.parse(body));
    await openPath(`${SCHOOL_PORTAL_PATH}/schedule`);

    fireEvent.press(await screen.findByLabelText('Add a lesson on Thursday'));
    await chooseOption(/^Subject/, 'Tajwid');
    fireEvent.press(screen.getByText('Save'));
    await screen.findByText('Lesson saved');

    expect(server.listRequests('PUT', SCHEDULE_PATHS.slot)[0].body).toMatchObject({
      teacherId: TEST_LOGINS.teacher.id,
      weekday: 4,
      startTime: '18:00',
      endTime: '18:45',
    });
  });

  it('follows a lesson that is moved to another weekday', async () => {
    const { server, openPath } = createScheduleApp('school_admin');
    server.addRoute('PUT', SCHEDULE_PATHS.slot, () => undefined);
    await openPath(`${SCHOOL_PORTAL_PATH}/schedule`);
    fireEvent.press(await screen.findByText('Tajwid'));

    await pressControl('Mon', 'radio');
    fireEvent.press(screen.getByText('Save'));

    expect(await screen.findByText('Monday')).toBeOnTheScreen();
  });

  it('follows a moved lesson past a holiday', async () => {
    const holiday = {
      id: 'holiday',
      name: 'Training',
      startDate: '2027-01-04',
      endDate: '2027-01-04',
    };
    const { server, openPath } = createScheduleApp('school_admin', [holiday]);
    server.addRoute('PUT', SCHEDULE_PATHS.slot, () => undefined);
    await openPath(`${SCHOOL_PORTAL_PATH}/schedule`);
    fireEvent.press(await screen.findByText('Tajwid'));

    await pressControl('Mon', 'radio');
    fireEvent.press(screen.getByText('Save'));

    expect(await screen.findByLabelText('Monday 11 January')).toBeChecked();
  });

  it.each([
    ['proposes an end 45 minutes after a start that passes it', '18:30', '19:15'],
    ['keeps an end that is still after the start', '17:30', '18:00'],
  ])('%s', async (_description, startTime, expectedEndTime) => {
    await createScheduleApp('school_admin').openPath(`${SCHOOL_PORTAL_PATH}/schedule`);
    fireEvent.press(await screen.findByText('Tajwid'));

    await fillField('Starts', startTime);

    expect(await screen.findByLabelText('Ends')).toHaveDisplayValue(expectedEndTime);
  });

  it('names the lesson that an edit would overlap', async () => {
    const { server, openPath } = createScheduleApp('school_admin');
    server.addRoute('PUT', SCHEDULE_PATHS.slot, () => {
      throw new StandInError(
        409,
        'SECTION_SLOT_OVERLAP',
        buildScheduleSlot({ subjectName: 'Arabic' }),
      );
    });
    await openPath(`${SCHOOL_PORTAL_PATH}/schedule`);

    fireEvent.press(await screen.findByText('Tajwid'));
    fireEvent.press(await screen.findByText('Save'));

    expect(
      await screen.findByText('This section already has Arabic from 17:00 to 18:00.'),
    ).toBeOnTheScreen();
  });

  it('copies the previous term into an empty one', async () => {
    const { server, openPath } = createScheduleApp('school_admin');
    server.addRoute('GET', SCHEDULE_PATHS.termSchedule, () => ({ slots: [], substitutions: [] }));
    server.addRoute('PUT', SCHEDULE_PATHS.scheduleCopy, () => ({
      copiedCount: 12,
      skippedCount: 0,
    }));
    await openPath(`${SCHOOL_PORTAL_PATH}/schedule`);

    fireEvent.press(await screen.findByText('Copy from last term'));
    fireEvent.press(await screen.findByText('Copy'));
    await screen.findByText('12 lessons copied');

    expect(server.listRequests('PUT', SCHEDULE_PATHS.scheduleCopy)[0].body).toEqual({
      sourceTermId: AUTUMN_TERM.id,
    });
  });
});

describe('cover', () => {
  it.each([
    ['Hafsa Noor', 'Cover saved'],
    ['Idris Bello', 'Choose someone other than the teacher on leave.'],
  ])(
    'answers %s as the substitute for Idris Bello with "%s"',
    async (substituteName, expectedText) => {
      const { server, openPath } = createScheduleApp('school_admin');
      server.addRoute(
        'PUT',
        SCHEDULE_PATHS.delegation,
        ({ body }) => void delegationSchema.parse(body),
      );
      await openPath(`${SCHOOL_PORTAL_PATH}/cover`);

      fireEvent.press(await screen.findByText('Arrange cover'));
      await chooseOption(/^Teacher on leave/, 'Idris Bello');
      await chooseOption(/^Substitute/, substituteName);
      fireEvent.press(screen.getByText('Save'));

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('removes a delegation after confirmation', async () => {
    const { server, openPath } = createScheduleApp('school_admin');
    server.addRoute('GET', SCHEDULE_PATHS.delegations, () => [buildDelegation()]);
    server.addRoute('DELETE', SCHEDULE_PATHS.delegation, () => undefined);
    await openPath(`${SCHOOL_PORTAL_PATH}/cover`);

    fireEvent.press(await screen.findByText('Covering for Idris Bello'));
    fireEvent.press(await screen.findByText('Remove'));
    await screen.findByText('Remove this cover?');
    fireEvent.press(screen.getAllByText('Remove').at(-1));

    expect(await screen.findByText('Cover removed')).toBeOnTheScreen();
  });
});
