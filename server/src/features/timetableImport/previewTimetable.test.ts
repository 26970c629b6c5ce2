import { compareWithCalculation, enteredDaysSchema, parseTimetable } from '@riwaq/core';
import fc from 'fast-check';
import { buildTimetable } from '../../../../dev/standIn/prayerFixtures';
import { readSpreadsheetFile, readSpreadsheetText } from '../../spreadsheets/readSpreadsheet';
import { SpreadsheetError } from '../../spreadsheets/spreadsheetErrors';
import { previewTimetable } from './previewTimetable';

const spreadsheet = readSpreadsheetText(
  'Day,Fajr,Dhuhr,Asr,Maghrib,Isha\n31,6:21,12:10,2:15,4:05,5:40',
);
const JANUARY = { year: 2027, month: 1 };

it('gives 24-hour times, and null for a missing one', () => {
  expect(previewTimetable(spreadsheet, JANUARY).days).toMatchObject([
    { date: '2027-01-31', asr: { adhan: '14:15', iqamah: null } },
  ]);
});

it('names the options that the file needs', () => {
  expect(() => previewTimetable(spreadsheet, {})).toThrow('Pass --month and --year');
});

it('names the row of a problem', () => {
  expect(previewTimetable(spreadsheet, { year: 2027, month: 2 }).warnings).toEqual([
    'Row 2 ("31"): invalid date; row skipped',
  ]);
});

it.each(['fajr', '2'])('corrects the mapping of the column named "%s"', column => {
  const { days } = previewTimetable(spreadsheet, JANUARY, { [column]: 'fajr.iqamah' });

  expect(days[0].fajr).toEqual({ adhan: null, iqamah: '06:21' });
});

it('refuses a mapping for a column that does not exist', () => {
  expect(() => previewTimetable(spreadsheet, JANUARY, { Subh: 'fajr.adhan' })).toThrow(
    '--mapping names column "Subh"',
  );
});

const VALID_ROWS = [
  ['Date', 'Day', 'Fajr', 'Iqamah', 'Sunrise', 'Dhuhr', 'Asr', 'Maghrib', 'Isha'],
  ['30/12/2027', '1', '6:20', '6:45', '8:03', '12:09', '2:17', '4:05', '5:42'],
  ['31/12/2027', '2', '6:20', '6:45', '8:03', '12:09', '2:17', '4:06', '5:43'],
];
const anyCell = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 8 }),
  fc.stringMatching(/^\d{0,4}[:./-]?\d{0,3}[/-]?\d{0,5}$/),
  fc.constantFrom(
    '',
    '+10',
    '〃',
    'May',
    'Ramadan',
    'Month',
    '1e999',
    '9'.repeat(400),
    ...VALID_ROWS.flat(),
  ),
);
const mutateCell = cell => fc.oneof({ weight: 3, arbitrary: fc.constant(cell) }, anyCell);
const mutatedTable = fc
  .tuple(...VALID_ROWS.map(cells => fc.tuple(...cells.map(mutateCell))))
  .map(rows => rows.map(cells => cells.join(',')).join('\n'));
const anyBytes = fc.uint8Array({ maxLength: 200 });
const brokenArchive = anyBytes.map(bytes => [0x50, 0x4b, 3, 4, ...bytes]);

it('gives publishable days or a named error for any file', async () => {
  const property = fc.asyncProperty(
    fc.oneof({ weight: 6, arbitrary: mutatedTable }, anyBytes, brokenArchive),
    async content => {
      const result = await readSpreadsheetFile(Buffer.from(content), 'file').catch(error => error);
      if (result instanceof SpreadsheetError) {
        return;
      }
      const parsed = parseTimetable(result, { answers: { ...JANUARY, startDate: '2027-02-08' } });
      const { days } = compareWithCalculation(parsed.days, buildTimetable());

      expect(enteredDaysSchema.safeParse(days).error).toBeUndefined();
    },
  );

  await fc.assert(property, { seed: 1448, numRuns: 500 });
});
