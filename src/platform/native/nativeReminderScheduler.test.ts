import { Linking, Platform } from 'react-native';
import notifee from 'react-native-notify-kit';
import { nativeReminderScheduler } from './nativeReminderScheduler';

jest.mock('react-native-notify-kit', () => ({
  AndroidImportance: { HIGH: 4 },
  AndroidNotificationSetting: { DISABLED: 0 },
  AuthorizationStatus: { AUTHORIZED: 1 },
  TriggerType: { TIMESTAMP: 0 },
  cancelTriggerNotification: jest.fn(),
  createChannel: async ({ id }) => id,
  createTriggerNotification: jest.fn(),
  getTriggerNotificationIds: async () => ['fajr', 'isha'],
  onBackgroundEvent: jest.fn(),
  openAlarmPermissionSettings: jest.fn(),
  requestPermission: jest.fn(),
}));

function buildReminder(id, isoTime) {
  return { id, instant: new Date(isoTime), title: 'Prayer', body: 'In 10 minutes' };
}

beforeEach(() => jest.clearAllMocks().useFakeTimers({ now: Date.parse('2027-01-07T13:09:00Z') }));

it.each([
  { outcome: 'allows both', authorizationStatus: 1, alarm: 1, expected: 'granted' },
  { outcome: 'refuses exact alarms', authorizationStatus: 1, alarm: 0, expected: 'inexact' },
  { outcome: 'refuses notifications', authorizationStatus: 0, alarm: 1, expected: 'denied' },
  { outcome: 'dismisses the prompt', authorizationStatus: -1, alarm: 1, expected: 'denied' },
])('reports $expected when the user $outcome', async ({ authorizationStatus, alarm, expected }) => {
  notifee.requestPermission.mockResolvedValueOnce({ authorizationStatus, android: { alarm } });

  expect(await nativeReminderScheduler.requestPermission()).toBe(expected);
});

it('schedules a reminder at its instant with the notification icon', async () => {
  await nativeReminderScheduler.replaceReminders(
    [buildReminder('isha', '2027-01-07T19:20:00Z')],
    'Reminders',
  );

  expect(notifee.createTriggerNotification.mock.lastCall).toMatchObject([
    { id: 'isha', android: { channelId: 'prayer-reminders', smallIcon: 'ic_notification' } },
    { timestamp: Date.parse('2027-01-07T19:20:00Z') },
  ]);
});

it('cancels only the reminders that are no longer planned', async () => {
  await nativeReminderScheduler.replaceReminders(
    [buildReminder('isha', '2027-01-07T19:20:00Z')],
    'Reminders',
  );

  expect(notifee.cancelTriggerNotification.mock.calls).toEqual([['fajr']]);
});

it('skips a reminder that is already due', async () => {
  await nativeReminderScheduler.replaceReminders(
    [buildReminder('dhuhr', '2027-01-07T13:09:00Z')],
    'Reminders',
  );

  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});

it('opens the system page for exact alarms', async () => {
  await nativeReminderScheduler.openSettings('inexact');

  expect(
    Platform.select({ ios: Linking.openSettings, android: notifee.openAlarmPermissionSettings }),
  ).toHaveBeenCalled();
});
