import { buildEnteredDay, buildTimetable } from '../../../dev/standIn/prayerFixtures';
import { findCongregationPhase } from './congregationPhase';

it.each([
  ['14:14', undefined],
  ['14:15', 'starting'],
  ['14:16', 'praying'],
  ['14:25', undefined],
])('at %s, with an iqamah at 14:15, the phase is %s', (time, expectedPhase) => {
  const timetable = buildTimetable({
    enteredDays: [buildEnteredDay('2027-01-07', { asr: ['13:52', '14:15'] })],
  });

  expect(findCongregationPhase(timetable, new Date(`2027-01-07T${time}Z`))?.phase).toBe(
    expectedPhase,
  );
});

it('continues a late Isha past midnight', () => {
  const timetable = buildTimetable({
    enteredDays: [buildEnteredDay('2027-01-07', { isha: ['23:40', '23:55'] })],
  });

  expect(findCongregationPhase(timetable, new Date('2027-01-08T00:02Z'))?.prayer).toBe('isha');
});

it('lasts through the khutbah', () => {
  const timetable = buildTimetable({
    jumuahSchedules: [{ startDate: '2027-01-01', endDate: null, times: ['13:00'] }],
  });

  expect(findCongregationPhase(timetable, new Date('2027-01-08T13:20Z'))?.prayer).toBe('jumuah');
});
