import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { buildEnteredDay } from '../../../dev/standIn/prayerFixtures';
import { createHomeMosqueApp } from '../../../dev/testing/app/createHomeMosqueApp';
import { createTestApp } from '../../../dev/testing/app/createTestApp';

const POSITION_49_KM_NORTH = { latitude: 51.948, longitude: -0.1278 };
const POSITION_100_KM_NORTH = { latitude: 52.407, longitude: -0.1278 };
const AUCKLAND = { latitude: -36.85, longitude: 174.76 };

async function openPrayerTimes(coordinates, timetableOverrides) {
  const app = createHomeMosqueApp(timetableOverrides);
  app.services.location.setResult(coordinates ? { status: 'found', coordinates } : null);
  await app.openPath('/prayer-times');
  await screen.findByText('Home mosque');
  return app;
}

const findCard = async title => within(await screen.findByLabelText(title));

describe('times', () => {
  it('shows the entered time of a chosen day', async () => {
    await openPrayerTimes();

    fireEvent.press(screen.getByRole('radio', { name: 'Friday 8 January' }));

    expect(await screen.findByText('05:10')).toBeOnTheScreen();
  });

  it('reads "Not listed" for the prayers that an entered day omits', async () => {
    await openPrayerTimes();

    fireEvent.press(screen.getByRole('radio', { name: 'Friday 8 January' }));

    expect(await screen.findAllByText('Not listed')).toHaveLength(4);
  });

  it('gives the current location the home mosque’s times within 50 km', async () => {
    await openPrayerTimes(POSITION_49_KM_NORTH);

    expect(await screen.findByText(/You’re near Masjid an-Noor/)).toBeOnTheScreen();
  });

  it('labels the current location "Calculated" 100 km away', async () => {
    await openPrayerTimes(POSITION_100_KM_NORTH);

    expect((await findCard('Current location')).getByText('Calculated')).toBeOnTheScreen();
  });

  it('calculates with the home mosque’s method and asr school by default', async () => {
    await openPrayerTimes(POSITION_100_KM_NORTH, {
      calculation: { method: 'Karachi', asrSchool: 'hanafi' },
    });

    expect((await findCard('Current location')).getByText('Karachi, Hanafi Asr')).toBeOnTheScreen();
  });

  it('shows the traveller’s date at a home mosque that is a day behind', async () => {
    await openPrayerTimes(AUCKLAND);
    await screen.findByRole('radio', { name: 'Friday 8 January', checked: true });

    expect((await findCard('Masjid an-Noor')).getByText('05:10')).toBeOnTheScreen();
  });

  it('shows no Dhuhr iqamah on a Friday with Jumu’ah', async () => {
    await openPrayerTimes(undefined, {
      enteredDays: [buildEnteredDay('2027-01-08', { dhuhr: ['12:20', '12:45'] })],
      jumuahSchedules: [{ startDate: '2027-01-01', endDate: null, times: ['13:15'] }],
    });

    fireEvent.press(screen.getByRole('radio', { name: 'Friday 8 January' }));

    expect(screen.getByLabelText('Masjid an-Noor')).toHaveTextContent(/Jumu’ah12:2013:15/);
  });

  it('asks for a location when there is no mosque to show', async () => {
    await createTestApp().openPath('/prayer-times');

    expect(await screen.findByText('Use my location')).toBeOnTheScreen();
  });

  it('switches to a 12-hour clock', async () => {
    await openPrayerTimes();

    fireEvent.press(screen.getByRole('button', { name: 'Prayer settings' }));
    fireEvent.press(await screen.findByRole('radio', { name: '12-hour' }));

    expect(await screen.findByText('7:30 pm')).toBeOnTheScreen();
  });
});

describe('month', () => {
  async function openMonthOffline() {
    const { services } = await openPrayerTimes();
    act(() => services.connectivity.setConnected(false));
    fireEvent.press(screen.getByRole('link', { name: 'Month' }));
  }

  it('opens from the prayer times', async () => {
    await openPrayerTimes();

    fireEvent.press(screen.getByRole('link', { name: 'Month' }));

    expect(await screen.findByText('Fri 8')).toBeOnTheScreen();
  });

  it('shows a stored entered time offline', async () => {
    await openMonthOffline();

    expect(await screen.findByText('05:10')).toBeOnTheScreen();
  });

  it('ends at the last stored day offline', async () => {
    await openMonthOffline();

    fireEvent.press(await screen.findByLabelText('Next'));

    expect(await screen.findByText('Sat 6')).toBeOnTheScreen();
    expect(screen.queryByText('Sun 7')).toBeNull();
  });
});

describe('reminders', () => {
  async function chooseAsrReminder(optionName) {
    fireEvent.press(screen.getByRole('button', { name: /Asr reminder/ }));
    fireEvent.press(await screen.findByRole('radio', { name: optionName }));
    await screen.findByRole('radio', { name: optionName, checked: true });
  }

  it('schedules before the home mosque’s iqamah', async () => {
    const { services } = await openPrayerTimes();

    await chooseAsrReminder('Before the iqamah');

    await waitFor(() =>
      expect(services.reminderScheduler.scheduledReminders[0]).toEqual({
        id: '2027-01-07-asr',
        instant: new Date('2027-01-07T14:00Z'),
        title: 'Asr iqamah at 14:15',
        body: 'Masjid an-Noor',
      }),
    );
  });

  it('is worded in Arabic on an Arabic device', async () => {
    const app = createHomeMosqueApp();
    app.services.locale.getLanguageTag = () => 'ar-SA';
    await app.openPath('/notification-settings');

    fireEvent.press(await screen.findByText('العصر'));
    fireEvent.press(await screen.findByText('قبل الإقامة'));

    await waitFor(() =>
      expect(app.services.reminderScheduler.scheduledReminders[0].title).toBe(
        'إقامة العصر الساعة 14:15',
      ),
    );
  });

  it('can be set from the notification settings', async () => {
    await createHomeMosqueApp().openPath('/notification-settings');

    fireEvent.press(await screen.findByText('Asr'));
    fireEvent.press(await screen.findByText('Before the iqamah'));

    expect(await screen.findByText('15 min before the iqamah', { hidden: true })).toBeOnTheScreen();
  });

  it('follows travel mode', async () => {
    const { services } = await openPrayerTimes(POSITION_100_KM_NORTH);

    await chooseAsrReminder('At the adhan');

    await waitFor(() =>
      expect(services.reminderScheduler.scheduledReminders[0].body).toBe(
        'Calculated for your location',
      ),
    );
  });

  it('unschedules when turned off', async () => {
    const { services } = await openPrayerTimes();
    await chooseAsrReminder('At the adhan');
    await waitFor(() => expect(services.reminderScheduler.scheduledReminders).not.toEqual([]));

    await chooseAsrReminder('Off');

    await waitFor(() => expect(services.reminderScheduler.scheduledReminders).toEqual([]));
  });

  it.each([
    ['denied', /Notifications are off/],
    ['inexact', /Reminders may arrive late/],
  ])('explains the permission state %s', async (permission, expectedText) => {
    const { services } = await openPrayerTimes();
    services.reminderScheduler.permission = permission;

    await chooseAsrReminder('At the adhan');

    expect((await screen.findAllByText(expectedText))[0]).toBeOnTheScreen();
  });
});
