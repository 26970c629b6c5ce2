import { parseDecimal } from './parseDecimal';

it.each([
  ['0.5', 0.5],
  ['0,5', 0.5],
  ['١٢٫٥', 12.5],
  [' ', null],
  ['1,500', NaN],
  ['1e3', NaN],
])('parses "%s" as %s', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});
