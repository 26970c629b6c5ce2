import { calculateShortfall, findCurrentTerm, formatTermName, isBetweenTerms } from './schoolRules';

const TERMS = [
  { id: 'autumn', name: 'Autumn', startDate: '2026-09-07', endDate: '2026-12-18' },
  { id: 'spring', name: 'Spring', startDate: '2027-01-04', endDate: '2027-04-30' },
];

it.each([
  [1, 0],
  [2, 1],
])('adding %i students to 19 of 20 is short by %i', (addedCount, expectedShortfall) => {
  expect(calculateShortfall({ capacity: 20, studentCount: 19 }, addedCount)).toBe(
    expectedShortfall,
  );
});

it.each([
  ['before the first term', '2026-08-01', 'autumn'],
  ['between terms', '2026-12-25', 'autumn'],
  ['on the first day of a term', '2027-01-04', 'spring'],
])('finds the current term %s', (_description, date, expectedId) => {
  expect(findCurrentTerm(TERMS, date).id).toBe(expectedId);
});

it.each([
  ['2026-09-06', false],
  ['2026-12-18', false],
  ['2026-12-19', true],
  ['2027-01-04', false],
  ['2027-05-01', true],
])('%s is between terms: %s', (date, expected) => {
  expect(isBetweenTerms(TERMS, date)).toBe(expected);
});

it.each([
  ['Autumn term', 'Autumn term 2026'],
  ['Term 1', 'Term 1 2026'],
  ['Autumn 26/27', 'Autumn 26/27'],
  ['خريف ١٤٤٨', 'خريف ١٤٤٨'],
])('names the term “%s” as “%s”', (name, expectedName) => {
  expect(formatTermName({ name, startDate: '2026-09-07' })).toBe(expectedName);
});
