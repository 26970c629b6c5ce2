import { getReplacedRuleKey, removeExpiredRules } from './timetableRules';

const TODAY = '2027-01-07';
const buildRule = startDate => ({ prayer: 'isha', startDate, kind: 'fixed', time: '19:30' });

it('keeps a started rule when its successor starts later', () => {
  const key = getReplacedRuleKey(buildRule('2027-01-01'), buildRule('2027-01-09'), TODAY);

  expect(key.startDate).toBe('2027-01-09');
});

it('moves a rule that has not started', () => {
  const key = getReplacedRuleKey(buildRule('2027-01-09'), buildRule('2027-01-16'), TODAY);

  expect(key.startDate).toBe('2027-01-09');
});

it('drops a rule that was superseded over a year ago, and keeps its successor', () => {
  const iqamahRules = [buildRule('2024-01-01'), buildRule('2025-01-01')];

  const rules = removeExpiredRules({ iqamahRules, jumuahSchedules: [], specialPrayers: [] }, TODAY);

  expect(rules.iqamahRules).toEqual([buildRule('2025-01-01')]);
});
