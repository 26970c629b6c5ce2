import { buildEnteredDay, buildTimetable } from '../../../dev/standIn/prayerFixtures';
import { formatCountdown } from '../locale';
import { findNextPrayerCall } from './nextPrayer';

it('counts the extra hour when clocks go back', () => {
  const timetable = buildTimetable({
    enteredDays: [buildEnteredDay('2026-10-25', { fajr: ['05:03'] })],
  });
  const now = new Date('2026-10-24T23:00+01:00');

  expect(formatCountdown(now, findNextPrayerCall(timetable, now).instant)).toBe('7:03:00');
});

it('uses the row of the date at the mosque', () => {
  const timetable = buildTimetable({
    latitude: -33.87,
    longitude: 151.21,
    timeZone: 'Australia/Sydney',
  });

  expect(findNextPrayerCall(timetable, new Date('2027-01-07T20:00Z')).day.date).toBe('2027-01-08');
});

it.each([
  ['2027-06-21T23:50+01:00', '0:30:00'],
  ['2027-06-22T00:10+01:00', '0:10:00'],
])('counts down to an Isha after midnight from %s', (isoTime, expected) => {
  const timetable = buildTimetable({
    enteredDays: [buildEnteredDay('2027-06-21', { isha: ['00:20'] })],
  });
  const now = new Date(isoTime);

  expect(formatCountdown(now, findNextPrayerCall(timetable, now).instant)).toBe(expected);
});

it.each([
  ['19:00', { prayer: 'isha', kind: 'adhan', time: '19:10' }],
  ['19:15', { prayer: 'isha', kind: 'iqamah', time: '19:30' }],
  ['19:30', { prayer: 'fajr', kind: 'adhan', time: '06:24' }],
])('moves from adhan to iqamah to the next prayer at %s', (time, expected) => {
  const timetable = buildTimetable({
    enteredDays: [
      buildEnteredDay('2027-01-06', { isha: ['19:10', '19:30'] }),
      buildEnteredDay('2027-01-07', { fajr: ['06:24'], isha: ['19:11', '19:45'] }),
    ],
  });

  expect(findNextPrayerCall(timetable, new Date(`2027-01-06T${time}Z`))).toMatchObject(expected);
});

it.each([
  ['11:00', '12:15'],
  ['13:10', '13:45'],
])('replaces Dhuhr with the next Jumu’ah session on Friday at %s', (time, expectedTime) => {
  const timetable = buildTimetable({
    jumuahSchedules: [
      { startDate: '2027-01-01', endDate: null, times: ['12:15', '13:00', '13:45'] },
    ],
  });

  expect(findNextPrayerCall(timetable, new Date(`2027-01-08T${time}Z`))).toMatchObject({
    prayer: 'jumuah',
    time: expectedTime,
  });
});

it('finds no iqamah in a calculated timetable', () => {
  expect(
    findNextPrayerCall(buildTimetable(), new Date('2027-01-07T12:00Z'), 'iqamah'),
  ).toBeUndefined();
});
