import { zipSync } from 'fflate';
import { buildWorkbook } from '../../../dev/testing/server/buildWorkbook';
import { readSpreadsheetFile } from './readSpreadsheet';

async function readCells(content) {
  const { sheets } = await readSpreadsheetFile(Buffer.from(content), 'file');
  return sheets[0].rows.map(row => row.cells);
}

it.each([
  ['commas', 'a,b\n1,2'],
  ['semicolons', 'a;b\r\n1;2\r\n'],
  ['tabs', 'a\tb\n1\t2'],
  ['mixed line endings', 'a,b\r1,2\r\n'],
  ['a byte order mark', '\uFEFFa,b\n1,2'],
  ['padding', ' a , b ,,\n,,,\n1,2,,'],
])('reads text with %s', async (_description, content) => {
  expect(await readCells(content)).toEqual([
    ['a', 'b'],
    ['1', '2'],
  ]);
});

it('finds the delimiter of two columns below a title', async () => {
  expect(await readCells('Students\na;b\n1;2')).toEqual([['Students'], ['a', 'b'], ['1', '2']]);
});

it('keeps row numbers across blank rows', async () => {
  const { sheets } = await readSpreadsheetFile(Buffer.from('a,b\n\n1,2'), 'file');

  expect(sheets[0].rows.map(row => row.rowNumber)).toEqual([1, 3]);
});

it('reads the date, time and number cells of a workbook as text', async () => {
  const workbook = buildWorkbook({ Sheet1: [[{ date: 46395 }, { time: 0.2395833 }, 12.2]] });

  expect(await readCells(workbook)).toEqual([['2027-01-08', '05:45', '12.2']]);
});

it('reads every sheet that has rows', async () => {
  const workbook = buildWorkbook({ January: [['a']], Empty: [], February: [['b']] });

  const { sheets } = await readSpreadsheetFile(workbook, 'file');

  expect(sheets.map(sheet => sheet.name)).toEqual(['January', 'February']);
});

it.each([
  ['SPREADSHEET_EMPTY', ''],
  ['SPREADSHEET_TOO_MANY_ROWS', 'a,b\n'.repeat(2002)],
  ['SPREADSHEET_TOO_MANY_COLUMNS', 'a,'.repeat(101)],
  ['SPREADSHEET_UNCLOSED_QUOTE', 'a,b\n"1,2\n3,4'],
  ['SPREADSHEET_LEGACY_FORMAT', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['SPREADSHEET_UNREADABLE', Buffer.from('504b03040000', 'hex')],
  ['SPREADSHEET_UNPACKS_TOO_LARGE', zipSync({ 'sheet.xml': new Uint8Array(21 * 1024 * 1024) })],
])('refuses with %s', async (code, content) => {
  await expect(readCells(content)).rejects.toMatchObject({ code });
});

it('refuses text that is not UTF-8 and says how to save it', async () => {
  await expect(readCells(Buffer.from('name\nZoë', 'latin1'))).rejects.toThrow(
    'Save it as XLSX or CSV UTF-8',
  );
});
