import type { SpreadsheetRow } from '../spreadsheets/spreadsheetApi';
import type { TimetableMapping } from './timetableImportTypes';

/**
 * The indexes of the iqamah columns that start with a value and are at least half blank. Merged
 * cells are saved this way, and so is an iqamah that is written only on the day it changes.
 */
export function listSparseIqamahIndexes(
  rows: SpreadsheetRow[],
  mapping: TimetableMapping,
): number[] {
  return [...mapping.keys()].filter(
    index =>
      mapping[index]?.endsWith('.iqamah') &&
      rows[0]?.cells[index] &&
      rows.filter(row => row.cells[index]).length <= rows.length / 2,
  );
}

/** Gives each blank cell of the columns at `columnIndexes` the text of the cell above it. */
export function fillColumnsDown(rows: SpreadsheetRow[], columnIndexes: number[]): SpreadsheetRow[] {
  const filledRows: SpreadsheetRow[] = [];
  for (const row of rows) {
    const cells = [...row.cells];
    for (const index of columnIndexes) {
      cells[index] ||= filledRows.at(-1)?.cells[index] ?? '';
    }
    filledRows.push({ ...row, cells });
  }
  return filledRows;
}
