import { describe, expect, it } from 'vitest';
import type { TeachingSchool, TeachingSection } from '../attendance/teachingSchool';
import {
  calculateRateChange,
  countMarksByGrade,
  getComparisonRange,
  getDashboardRange,
  listSectionsWithoutRegister,
} from './dashboardRules';

const THURSDAY = '2027-01-07';

describe('getDashboardRange', () => {
  it.each([
    ['today', '2027-01-07', '2027-01-07'],
    ['week', '2027-01-04', '2027-01-10'],
    ['month', '2027-01-01', '2027-01-31'],
    ['year', '2026-02-01', '2027-01-31'],
  ] as const)('runs %s from %s to %s', (period, startDate, endDate) => {
    expect(getDashboardRange(period, THURSDAY)).toEqual({ startDate, endDate });
  });

  it('keeps a Sunday in the week of the Saturday before it', () => {
    expect(getDashboardRange('week', '2027-01-10').startDate).toBe('2027-01-04');
  });
});

describe('getComparisonRange', () => {
  it.each([
    ['today', '2026-12-31', '2026-12-31'],
    ['week', '2026-12-28', '2027-01-03'],
    ['month', '2026-12-01', '2026-12-31'],
    ['year', '2025-02-01', '2026-01-31'],
  ] as const)('compares %s with %s to %s', (period, startDate, endDate) => {
    expect(getComparisonRange(period, THURSDAY)).toEqual({ startDate, endDate });
  });

  it('is undefined for the general period', () => {
    expect(getComparisonRange('general', THURSDAY)).toBeUndefined();
  });
});

describe('calculateRateChange', () => {
  const buildCounts = (present: number, absent: number) => ({
    present,
    absent,
    late: 0,
    excused: 0,
  });

  it('subtracts the rounded rates', () => {
    expect(calculateRateChange(buildCounts(936, 64), buildCounts(924, 76))).toBe(2);
  });

  it('is null when the previous period has no register', () => {
    expect(calculateRateChange(buildCounts(9, 1), buildCounts(0, 0))).toBeNull();
  });
});

describe('countMarksByGrade', () => {
  it('counts a score on a boundary in the higher grade', () => {
    const scoreFrequencies = [
      { score: 8.1, markCount: 2 },
      { score: 9, markCount: 1 },
    ];
    const grades = [
      { letter: 'B', minPct: 75 },
      { letter: 'A', minPct: 90 },
    ];

    expect(countMarksByGrade(scoreFrequencies, 9, grades)).toEqual([
      { letter: 'A', markCount: 3 },
      { letter: 'B', markCount: 0 },
    ]);
  });
});

describe('listSectionsWithoutRegister', () => {
  const section: TeachingSection = {
    id: 'section',
    className: 'Hifz 1',
    sectionName: 'Section A',
    classTeacherId: null,
    subjects: [],
    students: [{ id: 'student', name: 'Aisha Mansour', joinedOn: '2026-09-01', leftOn: null }],
  };
  const register = {
    organizationId: 'school',
    sectionId: 'section',
    subjectId: null,
    date: THURSDAY,
  };
  const school: TeachingSchool = {
    organizationId: 'school',
    timeZone: 'Europe/London',
    userId: 'admin',
    isAdmin: true,
    teachingWeekdays: [4],
    startDate: '2026-12-07',
    terms: [],
    holidays: [],
    slots: [],
    substitutions: [],
    sections: [section],
    takenRegisters: [{ ...register, date: '2026-12-31' }],
  };

  it('lists a section whose only register is of another date', () => {
    expect(listSectionsWithoutRegister(school, THURSDAY)).toEqual([section]);
  });

  it.each<[string, Partial<TeachingSchool>]>([
    ['has a daily register', { takenRegisters: [register] }],
    ['has a subject register', { takenRegisters: [{ ...register, subjectId: 'subject' }] }],
    ['does not meet', { teachingWeekdays: [6] }],
    ['has no students', { sections: [{ ...section, students: [] }] }],
  ])('omits a section that %s', (_description, overrides) => {
    expect(listSectionsWithoutRegister({ ...school, ...overrides }, THURSDAY)).toEqual([]);
  });
});
