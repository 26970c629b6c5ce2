import { MILLISECONDS_PER_MINUTE } from '@riwaq/core';
import { strFromU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import { readSheetsInChildProcess } from './readSheetsInChildProcess';
import { SpreadsheetError } from './spreadsheetErrors';

export interface CellGrid {
  name: string;
  cells: string[][];
}

const MAX_UNCOMPRESSED_BYTE_COUNT = 20 * 1024 * 1024;
/** A time without a date is stored on the workbook's epoch, in 1899 or 1904. */
const LAST_EPOCH_YEAR = 1904;
/** The reader allocates every cell up to the furthest value, so these are refused before it runs. */
const DISTANT_ROW_PATTERN = /\sr=["'][A-Z]{1,3}\d{5,}["'][^<>/]*>/;
const DISTANT_COLUMN_PATTERN = /\sr=["'][A-Z]{3,}\d+["'][^<>/]*>/;

function unzipXmlEntries(data: Buffer): Unzipped {
  let byteCount = 0;
  return unzipSync(data, {
    filter({ name, originalSize }) {
      const isXml = /\.(xml|rels)$/.test(name);
      byteCount += isXml ? originalSize : 0;
      if (byteCount > MAX_UNCOMPRESSED_BYTE_COUNT) {
        throw new SpreadsheetError('SPREADSHEET_UNPACKS_TOO_LARGE');
      }
      return isXml;
    },
  });
}

function checkCellReferences(entries: Unzipped): void {
  for (const xml of Object.values(entries).map(entry => strFromU8(entry))) {
    if (DISTANT_ROW_PATTERN.test(xml)) {
      throw new SpreadsheetError('SPREADSHEET_TOO_MANY_ROWS');
    }
    if (DISTANT_COLUMN_PATTERN.test(xml)) {
      throw new SpreadsheetError('SPREADSHEET_TOO_MANY_COLUMNS');
    }
  }
}

function formatDateCell(value: Date): string {
  const minuteCount = Math.round(value.getTime() / MILLISECONDS_PER_MINUTE);
  const isoText = new Date(minuteCount * MILLISECONDS_PER_MINUTE).toISOString();
  const [date, time] = [isoText.slice(0, 10), isoText.slice(11, 16)];
  if (value.getUTCFullYear() <= LAST_EPOCH_YEAR) {
    return time;
  }
  return time === '00:00' ? date : `${date} ${time}`;
}

function formatCell(value: unknown): string {
  return value instanceof Date ? formatDateCell(value) : String(value ?? '');
}

export async function readWorkbook(data: Buffer): Promise<CellGrid[]> {
  try {
    const entries = unzipXmlEntries(data);
    checkCellReferences(entries);
    // The reader gets the measured entries, because an archive can understate their sizes.
    const sheets = await readSheetsInChildProcess(Buffer.from(zipSync(entries, { level: 0 })));
    return sheets.map(({ sheet, data: rows }) => ({
      name: sheet,
      cells: rows.map(row => row.map(formatCell)),
    }));
  } catch (error) {
    throw error instanceof SpreadsheetError
      ? error
      : new SpreadsheetError('SPREADSHEET_UNREADABLE');
  }
}
