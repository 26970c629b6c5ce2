import {
  BLANK_IQAMAH_READINGS,
  calendarDateSchema,
  DATE_ORDERS,
  MAX_SPREADSHEET_BYTE_COUNT,
  TIMETABLE_COLUMN_FIELDS,
  type TimetableAnswers,
} from '@riwaq/core';
import { Command, InvalidArgumentError, Option } from 'commander';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import * as z from 'zod';
import { readSpreadsheetFile } from '../../spreadsheets/readSpreadsheet';
import { SpreadsheetError } from '../../spreadsheets/spreadsheetErrors';
import { previewTimetable } from './previewTimetable';

const mappingSchema = z.preprocess(
  (text: string) => JSON.parse(text),
  z.record(z.string(), z.enum(TIMETABLE_COLUMN_FIELDS).nullable()),
);

interface PreviewOptions extends TimetableAnswers {
  mapping?: z.output<typeof mappingSchema>;
}

function createOptionParser(schema: z.ZodType, expectedValue: string): (text: string) => unknown {
  return text => {
    try {
      return schema.parse(text);
    } catch {
      throw new InvalidArgumentError(`Expected ${expectedValue}.`);
    }
  };
}

async function printPreview(
  filePath: string,
  { mapping, ...answers }: PreviewOptions,
): Promise<void> {
  if ((await stat(filePath)).size > MAX_SPREADSHEET_BYTE_COUNT) {
    throw new SpreadsheetError('SPREADSHEET_TOO_LARGE');
  }
  const spreadsheet = await readSpreadsheetFile(await readFile(filePath), path.basename(filePath));
  console.log(JSON.stringify(previewTimetable(spreadsheet, answers, mapping), null, 2));
}

export const command = new Command('preview-timetable')
  .description('print the days and warnings that importing a CSV or XLSX timetable would give')
  .argument('<file>')
  .option(
    '--year <number>',
    'year of the first row, if the file lacks it',
    createOptionParser(z.coerce.number().int().min(1925).max(2075), 'a year from 1925 to 2075'),
  )
  .option(
    '--month <number>',
    'month of the first row, if the file lacks it',
    createOptionParser(z.coerce.number().int().min(1).max(12), 'a month from 1 to 12'),
  )
  .option(
    '--start-date <date>',
    'date of day 1, if the rows are numbered',
    createOptionParser(calendarDateSchema, 'a date as YYYY-MM-DD'),
  )
  .addOption(new Option('--date-order <order>', 'how to read 03/04/27').choices(DATE_ORDERS))
  .addOption(
    new Option('--blank-iqamahs <reading>', 'how to read a mostly blank iqamah column').choices(
      BLANK_IQAMAH_READINGS,
    ),
  )
  .option(
    '--mapping <json>',
    'corrections by header or column number, as in {"Fajr":"fajr.iqamah","4":null}',
    createOptionParser(
      mappingSchema,
      `a JSON object whose values are null or one of ${TIMETABLE_COLUMN_FIELDS.join(', ')}`,
    ),
  )
  .action(printPreview);
