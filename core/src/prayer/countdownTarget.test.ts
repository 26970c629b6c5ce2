import { buildTimetable } from '../../../dev/standIn/prayerFixtures';
import { findCountdownTarget } from './countdownTarget';
import { findNextPrayerCall } from './nextPrayer';

const EID = {
  id: 'eid',
  name: 'Eid al-Fitr',
  startDate: '2027-03-09',
  endDate: '2027-03-09',
  times: ['08:00', '09:30'],
};

it.each([
  ['03:00', { prayer: 'fajr' }],
  ['07:00', { name: 'Eid al-Fitr', time: '08:00' }],
  ['08:00', { name: 'Eid al-Fitr', time: '09:30' }],
  ['09:30', { prayer: 'dhuhr' }],
])('at %s on the day of Eid, counts down to %j', (time, expectedTarget) => {
  const timetable = buildTimetable({ specialPrayers: [EID] });
  const now = new Date(`2027-03-09T${time}Z`);

  const target = findCountdownTarget(timetable, now, findNextPrayerCall(timetable, now));

  expect(target).toMatchObject(expectedTarget);
});
