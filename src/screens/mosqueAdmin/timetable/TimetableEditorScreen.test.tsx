import { PRAYER_TIMETABLE_PATHS } from '@riwaq/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { SEED_MOSQUE_ID } from '../../../../dev/seed/seedIds';
import {
  buildMembership,
  buildOrganization,
  buildUser,
} from '../../../../dev/standIn/accountFixtures';
import { buildEnteredDay, buildTimetable } from '../../../../dev/standIn/prayerFixtures';
import { addTimetableRoutes } from '../../../../dev/standIn/timetableFixtures';
import { createTestApp } from '../../../../dev/testing/app/createTestApp';
import { pressText } from '../../../../dev/testing/app/formActions';

const EDITOR_PATH = `/portal/${SEED_MOSQUE_ID}/prayer-times`;
const ISHA_RULE = { prayer: 'isha', startDate: '2027-01-01', kind: 'fixed', time: '19:30' };

async function openScreen(pathSuffix, timetableOverrides, timeFormat = '24h') {
  const app = createTestApp({
    user: buildUser({ memberships: [buildMembership('mosque_admin')] }),
    organizations: [buildOrganization({ timetable: buildTimetable(timetableOverrides) })],
  });
  app.services.locale.getTimeFormat = () => timeFormat;
  addTimetableRoutes(app.server);
  await app.openPath(EDITOR_PATH + pathSuffix);
  return app;
}

async function openFriday() {
  fireEvent.press(await screen.findByLabelText(/^Edit Friday 8 January/));
}

async function getSavedBody(app, pathName) {
  await screen.findByText(/^(Saved|Published)/);
  return app.server.listRequests('PUT', PRAYER_TIMETABLE_PATHS[pathName])[0].body;
}

describe('editor', () => {
  it('publishes a whole prefilled day when only Fajr is typed', async () => {
    const app = await openScreen('');
    await openFriday();

    fireEvent.changeText(screen.getByLabelText('Fajr adhan'), '510');
    await pressText('Done');
    await pressText('Publish 1 change');

    expect((await getSavedBody(app, 'days')).enteredDays).toMatchObject([
      { date: '2027-01-08', fajr: { adhan: '05:10' }, dhuhr: { adhan: '12:08' } },
    ]);
  });

  it('shows times on a 12-hour clock', async () => {
    await openScreen(
      '',
      { enteredDays: [buildEnteredDay('2027-01-08', { isha: ['19:30'] })] },
      '12h',
    );

    await openFriday();

    expect(screen.getByLabelText('Isha adhan')).toHaveDisplayValue('7:30');
  });

  it('keeps an unpublished change through a restart', async () => {
    const app = await openScreen('');
    await openFriday();
    fireEvent.changeText(screen.getByLabelText('Fajr adhan'), '510');
    await pressText('Done');
    await screen.findByText('Publish 1 change');
    screen.unmount();

    await app.openPath(EDITOR_PATH);

    expect(await screen.findByText('05:10')).toBeOnTheScreen();
  });

  it('repeats a change for seven days', async () => {
    await openScreen('');
    await openFriday();

    fireEvent.changeText(screen.getByLabelText('Isha iqamah'), '745');
    await pressText('7 days');
    await pressText('Done');

    expect(await screen.findByText('Publish 7 changes')).toBeOnTheScreen();
  });

  it('shows an iqamah before its adhan beside the field', async () => {
    await openScreen('');
    await openFriday();

    fireEvent.changeText(screen.getByLabelText('Fajr iqamah'), '400');
    await pressText('Done');

    expect(await screen.findByText('Before the adhan')).toBeOnTheScreen();
  });

  it('returns a day to calculated times', async () => {
    const app = await openScreen('', {
      enteredDays: [buildEnteredDay('2027-01-08', { fajr: ['05:10'] })],
    });
    await openFriday();

    await pressText('Use calculated times');
    await pressText('Publish 1 change');

    expect((await getSavedBody(app, 'days')).calculatedDates).toEqual(['2027-01-08']);
  });

  it('names the first date on which a rule would precede the adhan', async () => {
    await openScreen('', {
      iqamahRules: [ISHA_RULE],
      enteredDays: [buildEnteredDay('2027-01-20', { isha: ['19:31'] })],
    });

    expect(await screen.findByText(/adhan on 20 Jan/)).toBeOnTheScreen();
  });
});

describe('rules', () => {
  it('saves a rounded offset rule from today', async () => {
    const app = await openScreen('/rules');
    fireEvent.press(await screen.findByLabelText('Add a rule for Fajr'));

    fireEvent.changeText(screen.getByLabelText('Minutes after the adhan'), '20');
    await pressText('15 min');
    await pressText('Save');

    expect(await getSavedBody(app, 'iqamahRule')).toEqual({
      prayer: 'fajr',
      kind: 'offset',
      startDate: '2027-01-07',
      offsetMinutes: 20,
      roundingMinutes: 15,
    });
  });

  it('removes a rule', async () => {
    const app = await openScreen('/rules', { iqamahRules: [ISHA_RULE] });

    await pressText('Isha');
    await pressText('Remove');

    await screen.findByText('Removed');
    expect(app.server.listRequests('DELETE', PRAYER_TIMETABLE_PATHS.iqamahRule)).toMatchObject([
      { params: { prayer: 'isha', startDate: '2027-01-01' } },
    ]);
  });

  it('saves two Jumu’ah sessions', async () => {
    const app = await openScreen('/rules');
    await pressText('No Jumu’ah times yet');

    fireEvent.changeText(screen.getByLabelText('Session 1'), '12:30');
    await pressText('Add a session');
    fireEvent.changeText(screen.getByLabelText('Session 2'), '13:15');
    await pressText('Save');

    expect((await getSavedBody(app, 'jumuahSchedule')).times).toEqual(['12:30', '13:15']);
  });

  it('refuses Jumu’ah times that would overwrite those with the same start date', async () => {
    await openScreen('/rules', {
      jumuahSchedules: [{ startDate: '2027-01-07', endDate: null, times: ['12:30'] }],
    });
    fireEvent.press(await screen.findByLabelText('Add Jumu’ah times'));

    await pressText('Save');

    expect(await screen.findByText(/^Other Jumu’ah times start on this date/)).toBeOnTheScreen();
  });

  it('fills in the name and date of Eid', async () => {
    const app = await openScreen('/rules');
    await pressText('None planned');

    await pressText('Eid al-Fitr');
    fireEvent.changeText(screen.getByLabelText('Session 1'), '08:00');
    await pressText('Save');

    expect(await getSavedBody(app, 'specialPrayer')).toMatchObject({
      name: 'Eid al-Fitr',
      startDate: '2027-03-09',
    });
  });

  it('saves a minute offset', async () => {
    const app = await openScreen('/rules');
    await pressText('Calculated times');

    fireEvent.press(screen.getByLabelText('Maghrib a minute later'));
    await pressText('Save');

    expect((await getSavedBody(app, 'settings')).calculation.offsetMinutes).toEqual({ maghrib: 1 });
  });

  it('saves the Hijri offset', async () => {
    const app = await openScreen('/rules');

    await pressText('Hijri date');
    await pressText('1 day behind');

    expect((await getSavedBody(app, 'settings')).hijriOffsetDays).toBe(-1);
  });
});
