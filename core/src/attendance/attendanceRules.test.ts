import { describe, expect, it } from 'vitest';
import {
  calculateAttendanceRate,
  countAttendanceStatuses,
  findMostSevereStatus,
  formatAttendanceRate,
  listUnsavedEntries,
} from './attendanceRules';

describe('calculateAttendanceRate', () => {
  it.each([
    [['present', 'present', 'late', 'absent'], 0.75],
    [['present', 'excused'], 1],
    [['excused'], null],
    [[], null],
  ])('gives %j the rate %s', (statuses, expectedRate) => {
    expect(calculateAttendanceRate(countAttendanceStatuses(statuses))).toBe(expectedRate);
  });
});

it('does not round one absence in 300 records up to 100%', () => {
  expect(formatAttendanceRate(299 / 300)).toBe('99%');
});

it('represents a date by its absence rather than by its other statuses', () => {
  expect(findMostSevereStatus(['present', 'absent', 'late'])).toBe('absent');
});

describe('listUnsavedEntries', () => {
  const recordedRow = { id: 'aisha', name: 'Aisha', record: { status: 'late', version: 'v1' } };

  it('sends present for an untouched row without a record', () => {
    expect(listUnsavedEntries([{ ...recordedRow, record: null }], {})).toEqual([
      { studentId: 'aisha', status: 'present', baseVersion: null },
    ]);
  });

  it('omits an untouched row that has a record', () => {
    expect(listUnsavedEntries([recordedRow], {})).toEqual([]);
  });

  it('keeps the baseVersion of an edit when the row has since been refetched', () => {
    const edit = { studentId: 'aisha', status: 'absent', baseVersion: 'v0' };

    expect(listUnsavedEntries([recordedRow], { aisha: edit })).toEqual([edit]);
  });
});
