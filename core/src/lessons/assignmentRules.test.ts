import { describe, expect, it } from 'vitest';
import { buildTeachingSchool } from '../../../dev/standIn/attendanceFixtures';
import { SCHOOL_FIXTURE_IDS } from '../../../dev/standIn/schoolFixtures';
import {
  calculateAssignmentScore,
  calculateAverageBehaviour,
  getNextDueDate,
  isAwaitingMarking,
} from './assignmentRules';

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

it.each([
  [{ excellent: 5, good: 1 }, 'excellent'],
  [{ excellent: 3, fair: 2, poor: 3 }, 'fair'],
  [{}, undefined],
])('averages the behaviour counts %j as %s', (counts, expectedBehaviour) => {
  expect(calculateAverageBehaviour(counts)).toBe(expectedBehaviour);
});

describe('getNextDueDate', () => {
  const { sectionId } = SCHOOL_FIXTURE_IDS;
  const everyDay = buildTeachingSchool({ teachingWeekdays: [1, 2, 3, 4, 5, 6, 7], slots: [] });
  const thursdayLesson = { sectionId, cycle: 'daily', dueDate: '2027-01-07' } as const;

  it.each([
    { cycle: 'daily', dueDate: '2027-01-07', expected: '2027-01-08' },
    { cycle: 'weekly', dueDate: '2027-01-07', expected: '2027-01-14' },
    { cycle: 'monthly', dueDate: '2027-01-07', expected: '2027-02-07' },
    { cycle: 'monthly', dueDate: '2027-01-31', expected: '2027-02-28' },
  ] as const)('follows $cycle $dueDate with $expected', ({ expected, ...schedule }) => {
    expect(getNextDueDate({ ...schedule, sectionId }, everyDay, '2027-01-07')).toBe(expected);
  });

  it('skips weekdays without classes', () => {
    const weekends = { ...everyDay, teachingWeekdays: [6, 7] };

    expect(getNextDueDate(thursdayLesson, weekends, '2027-01-07')).toBe('2027-01-09');
  });

  it('skips teaching weekdays that the section’s timetable omits', () => {
    expect(getNextDueDate(thursdayLesson, buildTeachingSchool(), '2027-01-07')).toBe('2027-01-14');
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

it.each([
  { dueDate: '2027-01-08', markedCount: 0, expected: false },
  { dueDate: '2027-01-07', markedCount: 2, expected: true },
  { dueDate: '2027-01-07', markedCount: 3, expected: false },
  { dueDate: '2027-01-06', markedCount: 0, expected: true },
  { dueDate: '2027-01-06', markedCount: 2, expected: false },
])(
  'isAwaitingMarking is $expected on 2027-01-07 with $markedCount of 3 marked for $dueDate',
  ({ expected, ...assignment }) => {
    expect(isAwaitingMarking({ ...assignment, studentCount: 3 }, '2027-01-07')).toBe(expected);
  },
);
