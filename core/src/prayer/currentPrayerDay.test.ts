import { buildEnteredDay, buildTimetable } from '../../../dev/standIn/prayerFixtures';
import { resolveCurrentPrayerDay, resolveUpcomingPrayerDay } from './currentPrayerDay';

it.each([
  ['00:10', '00:20'],
  ['00:20', '00:05'],
])('at %s gives the Isha iqamah that is still to come, %s', (time, expectedTime) => {
  const timetable = buildTimetable({
    enteredDays: [
      buildEnteredDay('2027-06-17', { isha: ['23:55', '00:20'] }),
      buildEnteredDay('2027-06-18', { isha: ['23:55', '00:05'] }),
    ],
  });

  const day = resolveCurrentPrayerDay(timetable, new Date(`2027-06-18T${time}+01:00`));

  expect(day.isha.iqamah.time).toBe(expectedTime);
});

it.each([
  ['22:29', '2027-03-05'],
  ['22:30', '2027-03-06'],
])('with a special prayer at 22:30, the upcoming day at %s is %s', (time, expectedDate) => {
  const timetable = buildTimetable({
    specialPrayers: [
      {
        id: 'qiyam',
        name: 'Qiyam',
        startDate: '2027-03-05',
        endDate: '2027-03-07',
        times: ['22:30'],
      },
    ],
  });

  const day = resolveUpcomingPrayerDay(timetable, new Date(`2027-03-05T${time}Z`));

  expect(day.date).toBe(expectedDate);
});
