export const SPREADSHEET_PATHS = {
  /** POST a multipart `file`, or pasted cells as `{ text }`, to get a Spreadsheet. Stores nothing. */
  read: '/organizations/:organizationId/spreadsheets',
} as const;

export const MAX_SPREADSHEET_MEGABYTES = 5;
export const MAX_SPREADSHEET_BYTE_COUNT = MAX_SPREADSHEET_MEGABYTES * 1024 * 1024;
/** Blank rows and one header row are not counted. */
export const MAX_SPREADSHEET_ROW_COUNT = 2000;
export const MAX_SPREADSHEET_COLUMN_COUNT = 100;

export interface SpreadsheetRow {
  /** As a spreadsheet program shows it, from 1. */
  rowNumber: number;
  /** Trimmed, without trailing empty cells. A workbook's dates are `YYYY-MM-DD` and its times `HH:mm`. */
  cells: string[];
  /** Includes the trailing empty cells. */
  cellCount: number;
}

export interface Worksheet {
  /** Empty for delimited text. */
  name: string;
  /** Without blank rows. Never empty. */
  rows: SpreadsheetRow[];
}

export interface Spreadsheet {
  /** Empty for pasted cells. */
  fileName: string;
  sheets: [Worksheet, ...Worksheet[]];
}
