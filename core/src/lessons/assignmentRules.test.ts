import { describe, expect, it } from 'vitest';
import { calculateAssignmentScore, getNextDueDate } from './assignmentRules';

describe('calculateAssignmentScore', () => {
  it.each([
    { mistakeCount: 0, deductPerMistake: 0.5, expected: 10 },
    { mistakeCount: 4, deductPerMistake: 0.5, expected: 8 },
    { mistakeCount: 23, deductPerMistake: 0.1, expected: 7.7 },
    { mistakeCount: 3, deductPerMistake: 0.07, expected: 9.79 },
    { mistakeCount: 21, deductPerMistake: 0.5, expected: 0 },
  ])(
    'returns $expected of 10 for $mistakeCount mistakes at $deductPerMistake',
    ({ expected, ...input }) => {
      expect(calculateAssignmentScore({ fullMarks: 10, ...input })).toBe(expected);
    },
  );
});

describe('getNextDueDate', () => {
  const everyDay = { teachingWeekdays: [1, 2, 3, 4, 5, 6, 7], holidays: [] };
  const thursdayLesson = { cycle: 'daily', dueDate: '2027-01-07' } as const;

  it.each([
    { cycle: 'daily', dueDate: '2027-01-07', expected: '2027-01-08' },
    { cycle: 'weekly', dueDate: '2027-01-07', expected: '2027-01-14' },
    { cycle: 'monthly', dueDate: '2027-01-07', expected: '2027-02-07' },
    { cycle: 'monthly', dueDate: '2027-01-31', expected: '2027-02-28' },
  ] as const)('follows $cycle $dueDate with $expected', ({ expected, ...schedule }) => {
    expect(getNextDueDate(schedule, everyDay, '2027-01-07')).toBe(expected);
  });

  it('skips weekdays without classes', () => {
    const weekends = { teachingWeekdays: [6, 7], holidays: [] };

    expect(getNextDueDate(thursdayLesson, weekends, '2027-01-07')).toBe('2027-01-09');
  });

  it('skips a holiday', () => {
    const calendar = {
      ...everyDay,
      holidays: [{ startDate: '2027-01-08', endDate: '2027-01-11' }],
    };

    expect(getNextDueDate(thursdayLesson, calendar, '2027-01-07')).toBe('2027-01-12');
  });

  it('returns no date before today', () => {
    expect(getNextDueDate(thursdayLesson, everyDay, '2027-01-20')).toBe('2027-01-20');
  });
});
