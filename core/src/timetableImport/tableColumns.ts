import { toLatinDigits } from '../locale/toLatinDigits';
import type { SpreadsheetRow } from '../spreadsheets/spreadsheetApi';
import type { TimesTable } from './extractTable';
import type { TimetableColumnField, TimetableMapping } from './timetableImportTypes';

export interface TableColumn {
  index: number;
  header: string;
  /** The column's first non-empty cells. */
  samples: string[];
}

/** The proposed column of each field that was recognized. */
export type FieldColumns = Map<TimetableColumnField, TableColumn | undefined>;

const SAMPLE_COUNT = 62;
const MAJORITY_FRACTION = 0.6;

export function listColumns({ headers, rows }: TimesTable): TableColumn[] {
  return headers.map((header, index) => ({
    index,
    header,
    samples: rows.flatMap(row => row.cells[index] || []).slice(0, SAMPLE_COUNT),
  }));
}

/** Tolerates a few mistyped cells. False for no items. */
export function isTrueForMost<Item>(
  items: Item[],
  predicate: (item: Item, index: number) => unknown,
): boolean {
  return (
    items.length > 0 &&
    items.filter(predicate).length >= Math.round(items.length * MAJORITY_FRACTION)
  );
}

/** Empty when no column has `field`. */
export function getFieldCell(
  row: SpreadsheetRow,
  mapping: TimetableMapping,
  field: TimetableColumnField,
): string {
  return row.cells[mapping.indexOf(field)] ?? '';
}

/** The only whole number in a cell such as "7", "7.0", "7th" or "Thu 7". NaN for any other cell. */
export function parseNumberCell(cell: string): number {
  return Number(/^\D*(\d{1,4})(?:\.0+)?\D*$/.exec(toLatinDigits(cell))?.[1]);
}
