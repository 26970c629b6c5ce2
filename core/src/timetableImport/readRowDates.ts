import {
  DATE_ORDERS,
  detectDateOrder,
  parseDateCell,
  parseDateCellParts,
  REFERENCE_LEAP_YEAR,
  toExistingDate,
  type DateOrder,
} from '../spreadsheets/dateColumn';
import { listNamedMonths } from '../spreadsheets/monthNames';
import type { SpreadsheetRow } from '../spreadsheets/spreadsheetApi';
import { addCalendarDays, countDaysBetween, type CalendarDate } from '../time/calendarDate';
import { findHeadingMonth, findYear, type TimesTable } from './extractTable';
import { getFieldCell, parseNumberCell } from './tableColumns';
import type { TimetableAnswers, TimetableMapping, TimetableQuestion } from './timetableImportTypes';

interface RowDates {
  /** What the file leaves unsaid, whether or not it has been answered. */
  questions: TimetableQuestion[];
  /** The given answers, and those that the file suggests. */
  answers: TimetableAnswers;
  /** One for each row of the table, or null while an answer is missing. */
  dates: (CalendarDate | null)[] | null;
}

/** What one row says of its date. `day` is NaN when it cannot be read. */
interface StatedDate {
  day: number;
  month?: number;
  year?: number;
}

function countConsecutiveDates(cells: string[], order: DateOrder): number {
  const dates = cells.map(cell => parseDateCell(cell, order, REFERENCE_LEAP_YEAR));
  return dates.filter((date, index) => {
    const previousDate = dates[index - 1];
    return date && previousDate && Math.abs(countDaysBetween(previousDate, date)) === 1;
  }).length;
}

/** The order that gives the most consecutive days, which also tells 18-01-02 from 02-01-18. */
function suggestDateOrder(cells: string[]): { order: DateOrder; isAmbiguous: boolean } {
  const fittingOrder = detectDateOrder(cells);
  const orders = [...new Set([fittingOrder ?? 'dayFirst', ...DATE_ORDERS] as const)];
  const counts = orders.map(order => countConsecutiveDates(cells, order));
  const order = orders[counts.indexOf(Math.max(...counts))] ?? 'dayFirst';
  return { order, isAmbiguous: fittingOrder === null && order !== 'yearFirst' };
}

function readStatedDate(
  row: SpreadsheetRow,
  mapping: TimetableMapping,
  order: DateOrder,
): StatedDate {
  const year = findYear(getFieldCell(row, mapping, 'year'));
  if (mapping.includes('date')) {
    const parts = parseDateCellParts(getFieldCell(row, mapping, 'date'), order);
    return parts ? { ...parts, year: parts.year ?? year } : { day: NaN };
  }
  const day = parseNumberCell(getFieldCell(row, mapping, 'day'));
  const monthCell = getFieldCell(row, mapping, 'month');
  const month = monthCell
    ? (listNamedMonths(monthCell)[0] ?? parseNumberCell(monthCell))
    : undefined;
  return { day, month, year: year ?? findYear(monthCell) };
}

function hasDescendingDays(dates: StatedDate[]): boolean {
  const countSteps = (step: number): number =>
    dates.filter((date, index) => dates[index + 1]?.day === date.day + step).length;
  return countSteps(-1) > countSteps(1);
}

function reverseBlocks(blocks: TimesTable['blocks']): TimesTable['blocks'] {
  return blocks.map(block => ({ ...block, rows: [...block.rows].reverse() })).reverse();
}

/** A block's heading states the month and year of its first row. */
function listStatedDates(
  blocks: TimesTable['blocks'],
  mapping: TimetableMapping,
  order: DateOrder,
): StatedDate[] {
  return blocks.flatMap(block =>
    block.rows.map((row, index) => {
      const heading = index === 0 ? findHeadingMonth(block) : undefined;
      const {
        day,
        month = heading?.month,
        year = heading?.year,
      } = readStatedDate(row, mapping, order);
      return { day, month, year };
    }),
  );
}

/** A row without a month or year continues from the previous row, into the next month or year. */
function completeDates(
  statedDates: StatedDate[],
  firstYear: number,
  firstMonth: number,
): (CalendarDate | null)[] {
  let previous = { year: firstYear, month: firstMonth, day: 0 };
  return statedDates.map(stated => {
    const hasDayRestarted = previous.day >= 25 && stated.day <= 7;
    const month = stated.month ?? (hasDayRestarted ? (previous.month % 12) + 1 : previous.month);
    const hasYearRestarted = previous.month === 12 && month === 1;
    const year = stated.year ?? previous.year + (hasYearRestarted ? 1 : 0);
    previous = { year, month, day: stated.day <= 31 ? stated.day : previous.day };
    return stated.day > 0 && month > 0 ? toExistingDate({ year, month, day: stated.day }) : null;
  });
}

function countFromStartDate(
  { rows }: TimesTable,
  mapping: TimetableMapping,
  answers: TimetableAnswers,
): RowDates {
  const { startDate } = answers;
  const dayNumbers = rows.map(row => parseNumberCell(getFieldCell(row, mapping, 'dayNumber')));
  return {
    questions: ['startDate'],
    answers,
    dates: startDate
      ? dayNumbers.map(number => (number > 0 ? addCalendarDays(startDate, number - 1) : null))
      : null,
  };
}

export function readRowDates(
  table: TimesTable,
  mapping: TimetableMapping,
  givenAnswers: TimetableAnswers,
  defaultYear?: number,
): RowDates {
  if (!mapping.includes('date') && !mapping.includes('day')) {
    return countFromStartDate(table, mapping, givenAnswers);
  }
  const suggestion = suggestDateOrder(table.rows.map(row => getFieldCell(row, mapping, 'date')));
  const answers = {
    ...givenAnswers,
    dateOrder: givenAnswers.dateOrder ?? suggestion.order,
    year: givenAnswers.year ?? table.titles.map(findYear).find(Boolean) ?? defaultYear,
  };
  const isNewestFirst = hasDescendingDays(
    listStatedDates(table.blocks, mapping, answers.dateOrder),
  );
  const oldestFirstBlocks = isNewestFirst ? reverseBlocks(table.blocks) : table.blocks;
  const statedDates = listStatedDates(oldestFirstBlocks, mapping, answers.dateOrder);
  const statedYear = statedDates.find(date => date.year)?.year;
  const statedMonth = mapping.includes('date')
    ? (statedDates.find(date => date.month)?.month ?? 1)
    : statedDates[0]?.month;

  const isAsked = {
    dateOrder: suggestion.isAmbiguous,
    month: statedMonth === undefined,
    year: statedYear === undefined,
  };
  const year = statedYear ?? answers.year;
  const month = statedMonth ?? answers.month;
  const questions = (['dateOrder', 'month', 'year'] as const).filter(question => isAsked[question]);
  if (year === undefined || month === undefined) {
    return { questions, answers, dates: null };
  }
  const dates = completeDates(statedDates, year, month);
  return { questions, answers, dates: isNewestFirst ? dates.reverse() : dates };
}
