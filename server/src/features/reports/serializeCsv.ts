import type { ReportTable } from '@riwaq/core';
import Papa from 'papaparse';

/**
 * Text that a spreadsheet would run as a formula, or strip of its leading zero. The default pattern
 * of Papa Parse misses a formula that contains a line break.
 */
const MISREAD_TEXT_PATTERN = /^(\s*[=+\-@]|[\t\r]|0\d+$)/;

export function serializeCsv({ columns, rows }: Pick<ReportTable, 'columns' | 'rows'>): string {
  const csv = Papa.unparse(
    [columns.map(column => column.title), ...rows.map(row => row.cells.map(cell => cell.value))],
    { escapeFormulae: MISREAD_TEXT_PATTERN, quotes: value => typeof value === 'string' },
  );
  // Without the byte order mark, Excel does not read the file as UTF-8.
  return Papa.BYTE_ORDER_MARK + csv;
}
