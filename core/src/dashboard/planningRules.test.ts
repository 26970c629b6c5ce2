import { describe, expect, it } from 'vitest';
import { findEndingLastTerm, listUnstaffedSections } from './planningRules';

it.each([
  ['2026-12-18', undefined],
  ['2027-04-15', undefined],
  ['2027-04-16', 'spring'],
  ['2027-09-01', 'spring'],
])('on %s the ending last term is %s', (today, expectedId) => {
  const terms = [
    { id: 'autumn', name: 'Autumn', startDate: '2026-09-07', endDate: '2026-12-18' },
    { id: 'spring', name: 'Spring', startDate: '2027-01-04', endDate: '2027-04-30' },
  ];

  expect(findEndingLastTerm(terms, today)?.id).toBe(expectedId);
});

describe('listUnstaffedSections', () => {
  function buildSchool({ section = {}, subject = {}, teachers = [{ id: 'idris' }] }) {
    return {
      sections: [{ classId: 'hifz', classTeacherId: 'idris', studentCount: 3, ...section }],
      subjects: [{ classId: 'hifz', teacherId: 'idris', ...subject }],
      teachers,
    };
  }

  it.each([
    ['no class teacher', { section: { classTeacherId: null } }],
    ['a subject without a teacher', { subject: { teacherId: null } }],
  ])('lists a section with %s', (_description, overrides) => {
    expect(listUnstaffedSections(buildSchool(overrides))).toHaveLength(1);
  });

  it.each([
    ['another class’s subject', { subject: { classId: 'qaida', teacherId: null } }],
    ['an empty section', { section: { classTeacherId: null, studentCount: 0 } }],
    ['a school without teachers', { section: { classTeacherId: null }, teachers: [] }],
  ])('ignores %s', (_description, overrides) => {
    expect(listUnstaffedSections(buildSchool(overrides))).toEqual([]);
  });
});
