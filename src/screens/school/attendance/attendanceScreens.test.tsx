import { ATTENDANCE_PATHS, attendanceSaveSchema } from '@riwaq/core';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { createSeedId } from '../../../../dev/seed/seedIds';
import {
  buildAttendanceSheet,
  buildDelegation,
  buildTeachingSchool,
  SUBSTITUTE_FIXTURE,
  TODAY_REGISTER_KEY,
} from '../../../../dev/standIn/attendanceFixtures';
import { addLessonRoutes } from '../../../../dev/standIn/lessonFixtures';
import { STUDENT_FIXTURES } from '../../../../dev/standIn/schoolFixtures';
import { StandInError } from '../../../../dev/standIn/standInServer';
import {
  createSchoolTestApp,
  SCHOOL_PORTAL_PATH,
} from '../../../../dev/testing/app/createSchoolTestApp';
import * as statusButtonModule from './sheet/StatusButton';

const SHEET_PATH = `${SCHOOL_PORTAL_PATH}/attendance/${TODAY_REGISTER_KEY.sectionId}`;
const STORED_VERSION = createSeedId('stored version');
const STORED_SHEET = buildAttendanceSheet(
  ['present', 'excused', 'present'].map(status => ({ status, version: STORED_VERSION })),
);
const CONFLICT = {
  studentId: STUDENT_FIXTURES.bilal.id,
  studentName: 'Bilal Osman',
  submittedStatus: 'absent',
  storedStatus: 'excused',
};
const CONFLICT_TEXT = 'Bilal Osman stays Excused. You had marked Absent.';

/** The sheet is `sheet` until a save arrives, and STORED_SHEET afterwards. */
function createTeacherApp({ sheet = buildAttendanceSheet(), conflicts = [] } = {}) {
  const app = createSchoolTestApp('teacher');
  app.server.addRoute('GET', ATTENDANCE_PATHS.sheet, () => sheet);
  app.server.addRoute('PUT', ATTENDANCE_PATHS.sheet, ({ body }) => {
    attendanceSaveSchema.parse(body);
    app.server.addRoute('GET', ATTENDANCE_PATHS.sheet, () => STORED_SHEET);
    return { sheet: STORED_SHEET, conflicts };
  });
  return app;
}

async function findStatusButton(studentName, statusName) {
  return within(await screen.findByLabelText(studentName)).getByLabelText(statusName);
}

async function saveStatus(studentName, statusName, expectedText = 'Saved') {
  fireEvent.press(await findStatusButton(studentName, statusName));
  fireEvent.press(screen.getByText('Save attendance'));
  await screen.findByText(expectedText);
}

async function restartOffline({ services, openPath }, path) {
  await waitFor(async () =>
    expect(await services.storage.getItem('query.listTeachingSchools')).not.toBeNull(),
  );
  screen.unmount();
  services.connectivity.setConnected(false);
  await openPath(path);
}

async function reconnectAndListSaves({ services, server }, expectedCount) {
  const listSaves = () =>
    server.listRequests('PUT', ATTENDANCE_PATHS.sheet).map(request => request.body);
  act(() => services.connectivity.setConnected(true));
  await waitFor(() => expect(listSaves()).toHaveLength(expectedCount));
  return listSaves();
}

describe('the teacher’s home', () => {
  it('fetches the rosters again when they predate the role', async () => {
    const { server, openPath } = createTeacherApp();
    const listSchools = jest.fn(() => [buildTeachingSchool()]).mockReturnValueOnce([]);
    server.addRoute('GET', ATTENDANCE_PATHS.teachingSchools, listSchools);

    await openPath('/portal');

    expect(await screen.findByText('Take the register')).toBeOnTheScreen();
  });

  it('names the substitute of a teacher who is on leave', async () => {
    const { server, openPath } = createTeacherApp();
    server.addRoute('GET', ATTENDANCE_PATHS.teachingSchools, () => [
      buildTeachingSchool({ substitutions: [buildDelegation()] }),
    ]);

    await openPath('/portal');

    expect(await screen.findByText('Hafsa Noor is covering your classes.')).toBeOnTheScreen();
  });

  it('leads to the marking of today’s assignment', async () => {
    const { server, openPath } = createTeacherApp();
    addLessonRoutes(server);
    await openPath('/portal');

    fireEvent.press(await screen.findByText('2 to mark'));

    expect(await screen.findByText('Save and next')).toBeOnTheScreen();
  });
});

describe('the sheet', () => {
  it('opens from Home and saves everyone else as present', async () => {
    const { server, openPath } = createTeacherApp();
    await openPath('/');

    fireEvent.press(await screen.findByText('Daily register'));
    await saveStatus('Bilal Osman', 'Excused');

    const [{ body }] = server.listRequests('PUT', ATTENDANCE_PATHS.sheet);
    expect(body.entries.map(entry => entry.status)).toEqual(['present', 'excused', 'present']);
  });

  it('re-renders only the four buttons of the tapped row', async () => {
    const renderSpy = jest.spyOn(statusButtonModule, 'StatusButton');
    await createTeacherApp().openPath(SHEET_PATH);
    const button = await findStatusButton('Bilal Osman', 'Late');
    renderSpy.mockClear();

    fireEvent.press(button);

    expect(renderSpy).toHaveBeenCalledTimes(4);
  });

  it('keeps the edits when the server refuses the save', async () => {
    const { server, openPath } = createTeacherApp();
    server.addRoute('PUT', ATTENDANCE_PATHS.sheet, () => {
      throw new StandInError(409, 'ATTENDANCE_ON_HOLIDAY', { holidayName: 'Snow day' });
    });
    await openPath(SHEET_PATH);

    await saveStatus('Bilal Osman', 'Late', /holiday \(Snow day\)/);

    expect(await findStatusButton('Bilal Osman', 'Late')).toBeChecked();
  });

  it.each([
    ['a holiday', { holidayName: 'Snow day' }, 'Snow day'],
    ['a future date', { date: '2027-01-08' }, 'This day is still to come'],
    ['another teacher’s subject', { ...STORED_SHEET, canRecord: false }, /Only this subject’s/],
  ])('cannot be saved for %s', async (_description, overrides, expectedText) => {
    const sheet = buildAttendanceSheet([], overrides);
    await createTeacherApp({ sheet }).openPath(`${SHEET_PATH}?date=${sheet.date}`);

    await screen.findByText(expectedText);

    expect(screen.queryByText('Save attendance')).toBeNull();
  });

  it('asks before another date discards the edits', async () => {
    await createTeacherApp().openPath(SHEET_PATH);
    fireEvent.press(await findStatusButton('Bilal Osman', 'Late'));

    fireEvent.press(screen.getByLabelText('Change date or subject'));
    fireEvent.press(await screen.findByLabelText('Tuesday 5 January'));

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('disables the dates outside a substitute’s delegation', async () => {
    const { server, openPath } = createTeacherApp();
    server.addRoute('GET', ATTENDANCE_PATHS.teachingSchools, () => [
      buildTeachingSchool({ userId: SUBSTITUTE_FIXTURE.id, substitutions: [buildDelegation()] }),
    ]);
    await openPath(SHEET_PATH);
    await screen.findByText('Save attendance');

    fireEvent.press(screen.getByLabelText('Change date or subject'));

    expect(await screen.findByLabelText('Tuesday 5 January')).toBeDisabled();
    expect(screen.getByLabelText('Wednesday 6 January')).toBeEnabled();
  });

  it('can be taken again after it is deleted', async () => {
    const { server, openPath } = createTeacherApp({ sheet: STORED_SHEET });
    server.addRoute('DELETE', ATTENDANCE_PATHS.sheet, () => {
      server.addRoute('GET', ATTENDANCE_PATHS.sheet, () => buildAttendanceSheet());
    });
    await openPath(SHEET_PATH);

    fireEvent.press(await screen.findByText('Delete this register'));
    fireEvent.press(await screen.findByText('Delete'));

    expect(await screen.findByText('Save attendance')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  async function openUnseenSheetOffline(options) {
    const app = createTeacherApp(options);
    await app.openPath('/portal');
    await screen.findByText('Take the register');
    await restartOffline(app, SHEET_PATH);
    return app;
  }

  it('shows a queued save after a restart', async () => {
    const app = await openUnseenSheetOffline();
    await saveStatus('Bilal Osman', 'Absent', 'Saved on this device');

    await restartOffline(app, SHEET_PATH);

    expect(await findStatusButton('Bilal Osman', 'Absent')).toBeChecked();
  });

  it('bases a second edit on the version of the queued one', async () => {
    const app = await openUnseenSheetOffline();
    await saveStatus('Bilal Osman', 'Absent', /1 change will sync/);
    await saveStatus('Bilal Osman', 'Late', /2 changes will sync/);

    const saves = await reconnectAndListSaves(app, 2);

    expect(saves[1].entries).toMatchObject([{ status: 'late', baseVersion: saves[0].version }]);
  });

  it('bases an edit after a restart on the version that was saved online', async () => {
    const app = createTeacherApp();
    await app.openPath(SHEET_PATH);
    await saveStatus('Bilal Osman', 'Excused');
    await restartOffline(app, SHEET_PATH);
    await saveStatus('Bilal Osman', 'Late', /1 change will sync/);

    const saves = await reconnectAndListSaves(app, 2);

    expect(saves[1].entries).toMatchObject([{ status: 'late', baseVersion: STORED_VERSION }]);
  });

  it('keeps the notice of a conflict across a restart until it is dismissed', async () => {
    const app = await openUnseenSheetOffline({ conflicts: [CONFLICT] });
    await saveStatus('Bilal Osman', 'Absent', /1 change will sync/);
    await reconnectAndListSaves(app, 1);
    await screen.findByText(CONFLICT_TEXT);

    await restartOffline(app, '/');
    await screen.findByText(CONFLICT_TEXT);
    fireEvent.press(screen.getByText('Got it'));

    expect(screen.queryByText(CONFLICT_TEXT)).toBeNull();
  });

  it('deletes the stored names when the role is lost', async () => {
    const { server, services, openPath } = createTeacherApp({ conflicts: [CONFLICT] });
    await openPath(SHEET_PATH);
    await saveStatus('Bilal Osman', 'Absent');
    screen.unmount();
    server.addRoute('GET', ATTENDANCE_PATHS.teachingSchools, () => []);

    await openPath('/');

    await waitFor(async () => {
      expect(await services.storage.getItem('query.listTeachingSchools')).toBe('[]');
      expect(await services.storage.getItem('state.attendance')).not.toContain('Bilal');
    });
  });
});

describe('history', () => {
  it('summarizes the day’s register of each section', async () => {
    const { server, openPath } = createSchoolTestApp('school_admin');
    server.addRoute('GET', ATTENDANCE_PATHS.registers, () => [
      { ...TODAY_REGISTER_KEY, counts: { present: 2, absent: 1, late: 0, excused: 0 } },
    ]);

    await openPath(`${SCHOOL_PORTAL_PATH}/attendance`);

    expect(await screen.findByText(/2 present.*1 absent/)).toBeOnTheScreen();
  });

  it('leads from a student’s monthly rate to their calendar', async () => {
    const { server, openPath } = createSchoolTestApp('teacher');
    const { aisha, bilal } = STUDENT_FIXTURES;
    server.addRoute('GET', ATTENDANCE_PATHS.sectionAttendance, () => [
      { ...aisha, statusByDate: { '2027-01-04': 'present' } },
      { ...bilal, statusByDate: { '2027-01-04': 'late', '2027-01-05': 'absent' } },
    ]);
    server.addRoute('GET', ATTENDANCE_PATHS.studentAttendance, () => ({
      studentName: bilal.name,
      records: [{ date: '2027-01-05', subjectId: null, subjectName: null, status: 'absent' }],
    }));
    await openPath(`${SCHOOL_PORTAL_PATH}/attendance?view=month`);

    fireEvent.press(await screen.findByText('50%'));

    expect(await screen.findByLabelText(/Tuesday 5 January.*Absent/)).toBeOnTheScreen();
  });

  it('lists a date once when the child missed several of its registers', async () => {
    const { server, openPath } = createSchoolTestApp('parent');
    server.addRoute('GET', ATTENDANCE_PATHS.studentAttendance, () => ({
      records: [null, 'Tajwid'].map(subjectName => ({
        date: '2027-01-05',
        subjectName,
        status: 'absent',
      })),
    }));

    await openPath(`${SCHOOL_PORTAL_PATH}/child-attendance`);

    expect(await screen.findByText('Daily register · Tajwid')).toBeOnTheScreen();
  });

  it('shows the rate in each register beside the combined one', async () => {
    const { server, openPath } = createSchoolTestApp('parent');
    server.addRoute('GET', ATTENDANCE_PATHS.studentAttendance, () => ({
      records: [
        { date: '2027-01-04', subjectName: 'Tajwid', status: 'absent' },
        { date: '2027-01-05', subjectName: null, status: 'absent' },
        { date: '2027-01-07', subjectName: null, status: 'present' },
      ],
    }));

    await openPath(`${SCHOOL_PORTAL_PATH}/child-attendance`);

    const rates = await screen.findAllByText(/%$/);
    expect(rates.map(rate => rate.props.children)).toEqual(['33%', '50%', '0%']);
  });

  it('shows a parent the calendar of the chosen child', async () => {
    const { server, openPath } = createSchoolTestApp('parent');
    server.addRoute('GET', ATTENDANCE_PATHS.studentAttendance, ({ params }) => {
      const status = params.studentId === STUDENT_FIXTURES.yusuf.id ? 'late' : 'present';
      return { records: [{ date: '2027-01-05', subjectId: null, subjectName: null, status }] };
    });
    await openPath(`${SCHOOL_PORTAL_PATH}/child-attendance`);

    fireEvent.press(await screen.findByText('Yusuf'));

    expect(await screen.findByLabelText(/Tuesday 5 January.*Late/)).toBeOnTheScreen();
  });
});
