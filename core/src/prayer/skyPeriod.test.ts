import { buildTimetable } from '../../../dev/standIn/prayerFixtures';
import { getSkyPeriod } from './skyPeriod';

const TROMSO = { latitude: 69.65, longitude: 18.95, timeZone: 'Europe/Oslo' };

it.each([
  ['00:10', 'afternoon'],
  ['00:30', 'dusk'],
  ['00:45', 'night'],
  ['01:00', 'dawn'],
])('at %s in a Tromsø June, the sky is %s', (time, expectedPeriod) => {
  const now = new Date(`2027-06-21T${time}+02:00`);

  expect(getSkyPeriod(buildTimetable(TROMSO), now)).toBe(expectedPeriod);
});
