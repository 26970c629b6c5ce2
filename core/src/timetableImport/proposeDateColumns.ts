import { DATE_ORDERS, parseDateCell, REFERENCE_LEAP_YEAR } from '../spreadsheets/dateColumn';
import { listNamedMonths, splitIntoWords } from '../spreadsheets/monthNames';
import { hasHeaderWord, parseWeekdayCell } from './headerVocabulary';
import {
  isTrueForMost,
  parseNumberCell,
  type FieldColumns,
  type TableColumn,
} from './tableColumns';

function hasDates({ samples }: TableColumn): boolean {
  return isTrueForMost(samples, cell =>
    DATE_ORDERS.some(order => parseDateCell(cell, order, REFERENCE_LEAP_YEAR)),
  );
}

function hasNumbersBetween({ samples }: TableColumn, min: number, max: number): boolean {
  return isTrueForMost(samples.map(parseNumberCell), number => number >= min && number <= max);
}

function hasAscendingNumbers({ samples }: TableColumn): boolean {
  const numbers = samples.map(parseNumberCell);
  return (
    numbers[0] !== 0 &&
    isTrueForMost(numbers, (number, index) => number > (numbers[index - 1] ?? 0))
  );
}

function hasMonths(column: TableColumn): boolean {
  if (hasNumbersBetween(column, 1, 12)) {
    return column.header ? hasHeaderWord(column.header, 'month') : !hasAscendingNumbers(column);
  }
  return isTrueForMost(
    column.samples,
    cell => splitIntoWords(cell).length === 1 && listNamedMonths(cell).length === 1,
  );
}

function hasMonthHeader({ header }: TableColumn): boolean {
  return listNamedMonths(header).length > 0;
}

/** A row index or an unlabelled Hijri day also counts upwards, so the header and position decide. */
function findDayColumn(
  columns: TableColumn[],
  monthColumn: TableColumn | undefined,
): TableColumn | undefined {
  const candidates = columns.filter(
    column =>
      column !== monthColumn && hasAscendingNumbers(column) && hasNumbersBetween(column, 1, 31),
  );
  return (
    candidates.find(column => hasMonthHeader(column) || hasHeaderWord(column.header, 'date')) ??
    candidates.find(column => column.index - 1 === monthColumn?.index) ??
    candidates.find(column => column.index + 1 === monthColumn?.index) ??
    candidates.find(column => hasHeaderWord(column.header, 'day')) ??
    candidates[0]
  );
}

export function proposeDateColumns(columns: TableColumn[], titles: string[]): FieldColumns {
  const gregorianColumns = columns.filter(column => !hasHeaderWord(column.header, 'hijri'));
  const fieldColumns: FieldColumns = new Map([
    [
      'weekday',
      columns.find(({ samples }) =>
        isTrueForMost(samples, cell => !/\d/.test(cell) && parseWeekdayCell(cell)),
      ),
    ],
    [
      'year',
      gregorianColumns.find(column => hasNumbersBetween(column, 1925, 2075) && !hasMonths(column)),
    ],
  ]);

  const dateColumns = gregorianColumns.filter(hasDates);
  if (dateColumns.length > 0) {
    return fieldColumns.set(
      'date',
      dateColumns.find(column => hasHeaderWord(column.header, 'date')) ?? dateColumns[0],
    );
  }

  const monthColumn = gregorianColumns.find(hasMonths);
  const dayColumn = findDayColumn(gregorianColumns, monthColumn);
  if (!dayColumn) {
    return fieldColumns.set('dayNumber', columns.find(hasAscendingNumbers));
  }
  const isRamadanCount =
    !monthColumn &&
    !hasMonthHeader(dayColumn) &&
    parseNumberCell(dayColumn.samples[0] ?? '') === 1 &&
    gregorianColumns.length === columns.length &&
    titles.some(title => hasHeaderWord(title, 'ramadan'));
  return fieldColumns
    .set('month', monthColumn)
    .set(isRamadanCount ? 'dayNumber' : 'day', dayColumn);
}
