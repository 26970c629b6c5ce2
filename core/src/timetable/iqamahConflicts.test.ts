import { buildEnteredDay } from '../../../dev/standIn/prayerFixtures';
import { findIqamahConflictDate } from './iqamahConflicts';

const rule = { prayer: 'isha', startDate: '2027-03-01', kind: 'fixed', time: '19:30' };
const days = [
  buildEnteredDay('2027-03-01', { isha: ['19:30'] }),
  buildEnteredDay('2027-03-02', { isha: ['19:32'] }),
];

it('finds the first date on which a fixed rule precedes the adhan', () => {
  expect(findIqamahConflictDate(rule, [rule], days)).toBe('2027-03-02');
});

it('ignores dates on which a later rule applies', () => {
  const laterRule = { ...rule, startDate: '2027-03-02', time: '20:00' };

  expect(findIqamahConflictDate(rule, [rule, laterRule], days)).toBeUndefined();
});

it('ignores a day with its own iqamah', () => {
  const typedDay = buildEnteredDay('2027-03-02', { isha: ['19:32', '19:45'] });

  expect(findIqamahConflictDate(rule, [rule], [typedDay])).toBeUndefined();
});
