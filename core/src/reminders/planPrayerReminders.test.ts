import { buildEnteredDay, buildTimetable } from '../../../dev/standIn/prayerFixtures';
import { mapPrayers } from '../prayer';
import { planPrayerReminders } from './planPrayerReminders';

const ALL_OFF = mapPrayers(() => 'off');

function planIshaInstants(setting, ishaTimes, isoTime = '2027-01-07T12:00Z') {
  const timetable = buildTimetable({
    enteredDays: [buildEnteredDay('2027-01-07', { isha: ishaTimes })],
  });
  const reminders = planPrayerReminders({
    timetable,
    settings: { ...ALL_OFF, isha: setting },
    now: new Date(isoTime),
    endDate: '2027-01-07',
  });
  return reminders.filter(reminder => reminder.call).map(reminder => reminder.instant);
}

it('reminds at the adhan', () => {
  expect(planIshaInstants('adhan', ['17:44', '19:30'])).toEqual([new Date('2027-01-07T17:44Z')]);
});

it('reminds the given minutes before the iqamah', () => {
  expect(planIshaInstants(15, ['17:44', '19:30'])).toEqual([new Date('2027-01-07T19:15Z')]);
});

it('falls back to the adhan when there is no iqamah', () => {
  expect(planIshaInstants(15, ['17:44'])).toEqual([new Date('2027-01-07T17:44Z')]);
});

it('skips a prayer that is not listed', () => {
  expect(planIshaInstants('adhan', undefined)).toEqual([]);
});

it('does not replay a missed reminder', () => {
  expect(planIshaInstants(15, ['17:44', '19:30'], '2027-01-07T19:20Z')).toEqual([]);
});

it('reminds before the first Jumu’ah session on Friday', () => {
  const timetable = buildTimetable({
    jumuahSchedules: [{ startDate: '2027-01-01', endDate: null, times: ['12:30', '13:15'] }],
  });

  const [reminder] = planPrayerReminders({
    timetable,
    settings: { ...ALL_OFF, dhuhr: 30 },
    now: new Date('2027-01-08T08:00Z'),
    endDate: '2027-01-08',
  });

  expect(reminder).toMatchObject({
    instant: new Date('2027-01-08T12:00Z'),
    call: { prayer: 'jumuah' },
  });
});

it('plans the earliest 60, ending with the prompt to open the app', () => {
  const reminders = planPrayerReminders({
    timetable: buildTimetable(),
    settings: mapPrayers(() => 'adhan'),
    now: new Date('2027-01-07T00:00Z'),
    endDate: '2027-02-06',
  });

  expect(reminders.slice(58).map(reminder => reminder.id)).toEqual([
    '2027-01-18-maghrib',
    'open-app',
  ]);
});
