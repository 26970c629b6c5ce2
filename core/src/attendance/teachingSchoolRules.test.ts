import { describe, expect, it } from 'vitest';
import {
  buildDelegation,
  buildTeachingSchool,
  SUBSTITUTE_FIXTURE,
  TODAY_REGISTER_KEY,
} from '../../../dev/standIn/attendanceFixtures';
import {
  buildOfflineSheet,
  listEnrolledStudents,
  listTeachingClasses,
} from './teachingSchoolRules';

const THURSDAY = '2027-01-07';

function listClassNames(overrides, date = THURSDAY) {
  return listTeachingClasses(buildTeachingSchool(overrides), date).map(
    ({ slot }) => slot?.subjectName ?? 'daily',
  );
}

describe('listTeachingClasses', () => {
  const substitute = { userId: SUBSTITUTE_FIXTURE.id, substitutions: [buildDelegation()] };

  it('lists the daily register before the lessons', () => {
    expect(listClassNames({})).toEqual(['daily', 'Tajwid']);
  });

  it('is empty on a holiday', () => {
    expect(listClassNames({ holidays: [{ startDate: THURSDAY, endDate: THURSDAY }] })).toEqual([]);
  });

  it('is empty outside every term', () => {
    expect(listClassNames({}, '2026-12-31')).toEqual([]);
  });

  it('is empty on a teaching weekday that the section’s timetable omits', () => {
    expect(listClassNames({}, '2027-01-05')).toEqual([]);
  });

  it('uses the teaching weekdays for a section without a timetable', () => {
    expect(listClassNames({ slots: [] }, '2027-01-05')).toEqual(['daily']);
  });

  it('gives a substitute the classes on the last date of the delegation', () => {
    expect(listClassNames(substitute)).toEqual(['daily', 'Tajwid']);
  });

  it('gives a substitute nothing after the delegation', () => {
    expect(listClassNames(substitute, '2027-01-14')).toEqual([]);
  });
});

it.each([
  ['2027-01-04', 0],
  ['2027-01-05', 1],
  ['2027-01-07', 0],
])('on %s counts %i students for an enrolment from the 5th until the 7th', (date, count) => {
  const section = { students: [{ joinedOn: '2027-01-05', leftOn: '2027-01-07' }] };

  expect(listEnrolledStudents(section, date)).toHaveLength(count);
});

describe('buildOfflineSheet', () => {
  it('builds no sheet for a date before the stored rosters', () => {
    const key = { ...TODAY_REGISTER_KEY, date: '2026-12-06' };

    expect(buildOfflineSheet(buildTeachingSchool(), key)).toBeUndefined();
  });

  it('builds no sheet that the user may not record', () => {
    const school = buildTeachingSchool({ userId: SUBSTITUTE_FIXTURE.id });

    expect(buildOfflineSheet(school, TODAY_REGISTER_KEY)).toBeUndefined();
  });
});
