import {
  MAX_SPREADSHEET_COLUMN_COUNT,
  MAX_SPREADSHEET_ROW_COUNT,
  removeInvisibleCharacters,
  type Spreadsheet,
  type SpreadsheetRow,
} from '@riwaq/core';
import { decodeText, readDelimitedText } from './readDelimitedText';
import { readWorkbook, type CellGrid } from './readWorkbook';
import { SpreadsheetError } from './spreadsheetErrors';

const ZIP_SIGNATURE = '504b0304';
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

function toSpreadsheetRow(rawCells: string[], rowIndex: number): SpreadsheetRow {
  const cells = rawCells.map(cell => removeInvisibleCharacters(cell).trim());
  return {
    rowNumber: rowIndex + 1,
    cells: cells.slice(0, cells.findLastIndex(Boolean) + 1),
    cellCount: cells.length,
  };
}

function createSpreadsheet(fileName: string, grids: CellGrid[]): Spreadsheet {
  const sheets = grids.map(({ name, cells }) => ({
    name,
    rows: cells.map(toSpreadsheetRow).filter(row => row.cells.length > 0),
  }));
  const rows = sheets.flatMap(sheet => sheet.rows);
  if (rows.length > MAX_SPREADSHEET_ROW_COUNT + 1) {
    throw new SpreadsheetError('SPREADSHEET_TOO_MANY_ROWS');
  }
  if (rows.some(row => row.cells.length > MAX_SPREADSHEET_COLUMN_COUNT)) {
    throw new SpreadsheetError('SPREADSHEET_TOO_MANY_COLUMNS');
  }
  const [firstSheet, ...otherSheets] = sheets.filter(sheet => sheet.rows.length > 0);
  if (!firstSheet) {
    throw new SpreadsheetError('SPREADSHEET_EMPTY');
  }
  return { fileName, sheets: [firstSheet, ...otherSheets] };
}

export function readSpreadsheetText(text: string, fileName = ''): Spreadsheet {
  return createSpreadsheet(fileName, [{ name: '', cells: readDelimitedText(text) }]);
}

/** The content decides the format, because exports often have the wrong extension. */
export async function readSpreadsheetFile(data: Buffer, fileName: string): Promise<Spreadsheet> {
  const signature = data.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE_SIGNATURE) {
    throw new SpreadsheetError('SPREADSHEET_LEGACY_FORMAT');
  }
  return signature === ZIP_SIGNATURE
    ? createSpreadsheet(fileName, await readWorkbook(data))
    : readSpreadsheetText(decodeText(data), fileName);
}
