import {
  MAX_SPREADSHEET_COLUMN_COUNT,
  MAX_SPREADSHEET_MEGABYTES,
  MAX_SPREADSHEET_ROW_COUNT,
} from '@riwaq/core';
import { HttpError } from '../http/httpErrors';

const ERROR_MESSAGES = {
  SPREADSHEET_TOO_LARGE: `The file exceeds the limit of ${MAX_SPREADSHEET_MEGABYTES} MB`,
  SPREADSHEET_UNPACKS_TOO_LARGE: 'The workbook is too large when uncompressed. Save it as CSV',
  SPREADSHEET_TOO_MANY_ROWS: `The file exceeds the limit of ${MAX_SPREADSHEET_ROW_COUNT} rows`,
  SPREADSHEET_TOO_MANY_COLUMNS: `The file exceeds the limit of ${MAX_SPREADSHEET_COLUMN_COUNT} columns`,
  SPREADSHEET_LEGACY_FORMAT:
    'The file is a legacy .xls or password-protected workbook. Save it as XLSX or CSV',
  SPREADSHEET_UNREADABLE:
    'The file is neither UTF-8 delimited text nor a valid XLSX workbook. Save it as XLSX or CSV UTF-8',
  SPREADSHEET_UNCLOSED_QUOTE: 'A quoted cell has no closing quotation mark',
  SPREADSHEET_EMPTY: 'The file has no rows',
};

export class SpreadsheetError extends HttpError {
  constructor(code: keyof typeof ERROR_MESSAGES, rowNumber?: number) {
    super(
      code === 'SPREADSHEET_TOO_LARGE' ? 413 : 400,
      code,
      rowNumber ? `${ERROR_MESSAGES[code]} in row ${rowNumber}` : ERROR_MESSAGES[code],
      { rowNumber },
    );
  }
}
