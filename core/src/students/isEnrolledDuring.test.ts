import { expect, it } from 'vitest';
import { isEnrolledDuring } from './isEnrolledDuring';

const TERM = { startDate: '2027-01-04', endDate: '2027-04-30' };

it.each([
  ['2027-04-30', null, true],
  ['2027-05-01', null, false],
  ['2026-09-01', '2027-01-05', true],
  ['2026-09-01', '2027-01-04', false],
  ['2027-02-01', '2027-02-01', false],
])('an enrolment from %s until %s is in the term: %s', (joinedOn, leftOn, expected) => {
  expect(isEnrolledDuring([{ joinedOn, leftOn }], TERM)).toBe(expected);
});
