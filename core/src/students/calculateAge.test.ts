import { calculateAge } from './calculateAge';

it.each([
  ['2027-03-13', 11],
  ['2027-03-14', 12],
])('a child born on 14 March 2015 is, on %s, aged %i', (today, expectedAge) => {
  expect(calculateAge('2015-03-14', today)).toBe(expectedAge);
});
