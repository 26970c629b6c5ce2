import { buildTimetable } from '../../../dev/standIn/prayerFixtures';
import { findFastingDay } from './fasting';

// In the Umm al-Qura calendar, 1 Ramadan 1448 is 8 February 2027.

it.each([
  ['2027-02-07T12:00Z', undefined],
  ['2027-02-07T20:00Z', '2027-02-08'],
  ['2027-02-08T12:00Z', '2027-02-08'],
])('finds the current or next fast at %s', (isoTime, expectedDate) => {
  expect(findFastingDay(buildTimetable(), new Date(isoTime))?.date).toBe(expectedDate);
});

it('starts Ramadan later with a negative hijriOffsetDays', () => {
  expect(
    findFastingDay(buildTimetable({ hijriOffsetDays: -1 }), new Date('2027-02-08T12:00Z')),
  ).toBeUndefined();
});
