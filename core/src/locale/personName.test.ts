import { getGivenName, getInitials } from './personName';

it.each([
  ['Aisha Mansour', 'Aisha'],
  ['Abdul Rahman Khan', 'Abdul Rahman'],
  ['عبد الله منصور', 'عبد الله'],
])('reads the given name of %s as %s', (name, expectedName) => {
  expect(getGivenName(name)).toBe(expectedName);
});

it.each([
  ['Aisha bint Karim mansour', 'AM'],
  ['مريم الشمري', 'م\u2009ش'],
])('reads the initials of %s as %s', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
