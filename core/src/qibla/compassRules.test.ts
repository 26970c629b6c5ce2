import {
  calculateTurnAngle,
  isHeadingInaccurate,
  isMagneticInterference,
  isQiblaAligned,
} from './compassRules';

it.each([
  [95, 119, 24],
  [140, 119, -21],
  [359, 1, 2],
  [1, 359, -2],
  [725, 0, -5],
  [-80, 270, -10],
])('turns from %i to %i by %i degrees', (heading, bearing, expectedAngle) => {
  expect(calculateTurnAngle(heading, bearing)).toBe(expectedAngle);
});

it.each([
  [3, false, true],
  [-4, false, false],
  [-4, true, true],
  [6, true, false],
])('isQiblaAligned(%i, %s) is %s', (turnAngle, wasAligned, expected) => {
  expect(isQiblaAligned(turnAngle, wasAligned)).toBe(expected);
});

it.each([
  [-1, true],
  [10, false],
  [40, true],
])('isHeadingInaccurate(%i) is %s', (errorDegrees, expected) => {
  expect(isHeadingInaccurate(errorDegrees)).toBe(expected);
});

it.each([
  [8, true],
  [49, false],
  [120, true],
])('isMagneticInterference(%i) is %s', (fieldMicroteslas, expected) => {
  expect(isMagneticInterference(fieldMicroteslas)).toBe(expected);
});
