import { calculateShortfall, findCurrentTerm } from './schoolRules';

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
