import type { WallClockTime } from '../time/wallClockTime';
import { parseTimeText } from './parseTimeText';
import {
  getDailyTimeName,
  getDayTime,
  PRAYER_TIME_FIELDS,
  splitTimeField,
  type PrayerTimeField,
} from './timeFields';
import type { DayTimeEdit, EditorDay } from './timetableDraft';

/** `rowIndex` indexes the month's days, and `columnIndex` indexes PRAYER_TIME_FIELDS. */
export interface GridPosition {
  rowIndex: number;
  columnIndex: number;
}

/** The rectangle between two corners. `anchor` is the cell that receives typing. */
export interface GridSelection {
  anchor: GridPosition;
  extent: GridPosition;
}

export interface GridRange {
  days: EditorDay[];
  fields: PrayerTimeField[];
}

type GridPasteResult =
  | { status: 'valid'; edits: DayTimeEdit[] }
  | { status: 'invalidTime'; text: string }
  | { status: 'outOfBounds' };

function sliceBetween<Item>(
  items: readonly Item[],
  firstIndex: number,
  secondIndex: number,
): Item[] {
  return items.slice(Math.min(firstIndex, secondIndex), Math.max(firstIndex, secondIndex) + 1);
}

export function getGridRange(days: EditorDay[], { anchor, extent }: GridSelection): GridRange {
  return {
    days: sliceBetween(days, anchor.rowIndex, extent.rowIndex),
    fields: sliceBetween(PRAYER_TIME_FIELDS, anchor.columnIndex, extent.columnIndex),
  };
}

/** Stops at the edges of the grid. */
export function moveGridPosition(
  { rowIndex, columnIndex }: GridPosition,
  { rowStep, columnStep }: { rowStep: number; columnStep: number },
  rowCount: number,
): GridPosition {
  return {
    rowIndex: Math.max(0, Math.min(rowIndex + rowStep, rowCount - 1)),
    columnIndex: Math.max(0, Math.min(columnIndex + columnStep, PRAYER_TIME_FIELDS.length - 1)),
  };
}

function createRangeEdits(
  { days, fields }: GridRange,
  getTime: (field: PrayerTimeField) => WallClockTime | null,
): DayTimeEdit[] {
  return days.flatMap(({ date }) => fields.map(field => ({ date, field, time: getTime(field) })));
}

/** Copies the first row of the range into its other rows. */
export function listFillDownEdits({
  days: [sourceDay, ...days],
  fields,
}: GridRange): DayTimeEdit[] {
  return sourceDay
    ? createRangeEdits({ days, fields }, field => getDayTime(sourceDay.displayedTimes, field))
    : [];
}

/** Clearing an adhan also clears its iqamah, so that the prayer reads "Not listed". */
export function listClearEdits({ days, fields }: GridRange): DayTimeEdit[] {
  const iqamahFields = fields.map(field => `${splitTimeField(field)[0]}.iqamah` as const);
  return createRangeEdits({ days, fields: [...new Set([...fields, ...iqamahFields])] }, () => null);
}

/** Tab-separated, as spreadsheets exchange cells on the clipboard. */
export function formatGridRange({ days, fields }: GridRange): string {
  return days
    .map(day => fields.map(field => getDayTime(day.displayedTimes, field) ?? '').join('\t'))
    .join('\n');
}

/** A block of cells starts at the selection's first cell, and a single value fills the selection. */
export function parseGridText(
  days: EditorDay[],
  selection: GridSelection,
  text: string,
): GridPasteResult {
  const { anchor, extent } = selection;
  const range = getGridRange(days, selection);
  const lines = text.replace(/\r\n?/g, '\n').replace(/\n$/, '');
  const textRows = /[\t\n]/.test(lines)
    ? lines.split('\n').map(line => line.split('\t'))
    : range.days.map(() => range.fields.map(() => lines));

  const edits: DayTimeEdit[] = [];
  for (const [rowOffset, cells] of textRows.entries()) {
    for (const [columnOffset, cell] of cells.entries()) {
      const day = days[Math.min(anchor.rowIndex, extent.rowIndex) + rowOffset];
      const field =
        PRAYER_TIME_FIELDS[Math.min(anchor.columnIndex, extent.columnIndex) + columnOffset];
      if (!day || !field) {
        return { status: 'outOfBounds' };
      }
      const time = parseTimeText(cell, getDailyTimeName(field));
      if (!time && cell.trim()) {
        return { status: 'invalidTime', text: cell.trim() };
      }
      edits.push({ date: day.date, field, time });
    }
  }
  return { status: 'valid', edits };
}
