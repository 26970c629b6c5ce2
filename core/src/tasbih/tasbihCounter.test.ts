import { getTasbihRound, isTasbihRoundComplete } from './tasbihCounter';

it.each([
  [0, { number: 1, count: 0 }],
  [33, { number: 1, count: 33 }],
  [34, { number: 2, count: 1 }],
  [99, { number: 3, count: 33 }],
])('divides a count of %i into rounds of 33', (totalCount, expectedRound) => {
  expect(getTasbihRound(totalCount, 33)).toEqual(expectedRound);
});

it.each([
  [0, 33, false],
  [32, 33, false],
  [66, 33, true],
  [33, null, false],
])('isTasbihRoundComplete for count %i and target %s is %s', (count, target, expected) => {
  expect(isTasbihRoundComplete({ count, target })).toBe(expected);
});
