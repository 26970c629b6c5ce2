import { createCell, createTextColumn } from './reportCells';
import { serializeCsv } from './serializeCsv';

function serializeValue(value, title = 'Student') {
  return serializeCsv({
    columns: [createTextColumn(title)],
    rows: [{ studentId: '', cells: [createCell(value)] }],
  });
}

it('writes Arabic text after a byte order mark', () => {
  expect(serializeValue('عبد الله')).toBe('\uFEFF"Student"\r\n"عبد الله"');
});

it.each([
  ['=1+1', `"'=1+1"`],
  ['=1+1\nsecond line', `"'=1+1\nsecond line"`],
  ['+44 7700 900100', `"'+44 7700 900100"`],
  ['-1+1', `"'-1+1"`],
  ['@SUM(A1)', `"'@SUM(A1)"`],
  ['07700900100', `"'07700900100"`],
  ['Ali, "Abu Musa"', '"Ali, ""Abu Musa"""'],
  [0, '0'],
  [8.1, '8.1'],
  [null, ''],
])('writes %j as %j', (value, expected) => {
  expect(serializeValue(value).split('\r\n')[1]).toBe(expected);
});

it('escapes a formula in a column title', () => {
  expect(serializeValue(1, '=1+1')).toBe(`\uFEFF"'=1+1"\r\n1`);
});
