import { calculateAxisMaximum } from './calculateAxisMaximum';

it.each([
  [0, 2],
  [33, 40],
  [100, 100],
  [101, 200],
  [512, 600],
])('rounds a largest value of %i up to %i', (maxValue, expectedMaximum) => {
  expect(calculateAxisMaximum(maxValue)).toBe(expectedMaximum);
});
