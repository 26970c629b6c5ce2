import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { createHomeMosqueApp } from '../../../dev/testing/app/createHomeMosqueApp';

const POSITION_49_KM_NORTH = { latitude: 51.948, longitude: -0.1278 };
const POSITION_100_KM_NORTH = { latitude: 52.407, longitude: -0.1278 };

async function openPrayerTimes(coordinates) {
  const app = createHomeMosqueApp();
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

    expect((await findCard('Current location')).getByText('Set by mosque')).toBeOnTheScreen();
  });

  it('labels the current location "Calculated" 100 km away', async () => {
    await openPrayerTimes(POSITION_100_KM_NORTH);

    expect((await findCard('Current location')).getByText('Calculated')).toBeOnTheScreen();
  });

  it('switches to a 12-hour clock', async () => {
    await openPrayerTimes();

    fireEvent.press(screen.getByRole('button', { name: 'Prayer settings' }));
    fireEvent.press(await screen.findByRole('radio', { name: '12-hour' }));

    expect(await screen.findByText('7:30 pm')).toBeOnTheScreen();
  });

  it('opens the month', async () => {
    await openPrayerTimes();

    fireEvent.press(screen.getByRole('link', { name: 'Month' }));

    expect(await screen.findByText('Fri 1')).toBeOnTheScreen();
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
