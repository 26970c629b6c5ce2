import { countTasbihStreakDays, sumTasbihCounts } from './tasbihHistory';

const COUNTERS = [
  { countsByDate: { '2026-12-29': 5, '2026-12-31': 33, '2027-01-02': 10 } },
  { countsByDate: { '2027-01-01': 100, '2027-01-02': 1 } },
];

it('sums every counter over the given dates', () => {
  expect(sumTasbihCounts(COUNTERS, ['2027-01-01', '2027-01-02', '2027-01-03'])).toBe(111);
});

it('counts the streak back to the first day without a count', () => {
  expect(countTasbihStreakDays(COUNTERS, '2027-01-02')).toBe(3);
});

it('keeps the streak while today has no count yet', () => {
  expect(countTasbihStreakDays(COUNTERS, '2027-01-03')).toBe(3);
});

it('ends the streak after a whole day without a count', () => {
  expect(countTasbihStreakDays(COUNTERS, '2027-01-04')).toBe(0);
});
