import { toLatinDigits } from '../locale/toLatinDigits';
import {
  addCalendarDays,
  createCalendarDate,
  getDateParts,
  type CalendarDate,
  type DateParts,
} from '../time/calendarDate';
import { listNamedMonths } from './monthNames';

/** `yearFirst` matters only for two-digit years: `2027-01-08` reads the same in every order. */
export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The numbers as written, which may name no real date. */
interface DateCellParts {
  year: number | null;
  month: number;
  day: number;
}

export const REFERENCE_LEAP_YEAR = 2000;

const SERIAL_DATE_EPOCH = '1899-12-30';
const MAX_TWO_DIGIT_YEAR_AFTER_2000 = 69;
const TIME_SUFFIX_PATTERN = /[T\s]\d{1,2}:\d{2}.*$/;
/** "24 Dec / 14 Rajab" must not become 24 December 2014. */
const HIJRI_DATE_PATTERN =
  /\b\d{1,2}(st|nd|rd|th)? ?(muh|saf|rab[ie]|jum[aā]d|raj|sha|ram|dh[ui]|zul|محرم|صفر|ربيع|جماد|رجب|شعبان|رمضان|شوال|ذ[وي])[^\d/(),]*(14\d\d)?/i;
/** "1-10 Jan" must not become 1 January 2010. */
const DAY_RANGE_PATTERN = /(^|\s)\d{1,2} ?(-|–|to) ?\d{1,2}(\s|$)/;
/** "03 sty 27" must not become 27 March. */
const UNKNOWN_MONTH_PATTERN = /\d\W{0,2}\p{L}{3,}\W{0,2}\d/u;

function expandYear(year: number | undefined): number | null {
  if (year === undefined || year >= 100) {
    return year ?? null;
  }
  return year + (year <= MAX_TWO_DIGIT_YEAR_AFTER_2000 ? 2000 : 1900);
}

function arrangeAroundMonth(numbers: number[], month: number): DateCellParts | null {
  const [first, second] = numbers;
  if (first === undefined || numbers.length > 2) {
    return null;
  }
  if (first > 31) {
    return second === undefined ? null : { year: expandYear(first), month, day: second };
  }
  return { year: expandYear(second), month, day: first };
}

function arrangeNumbers(numbers: number[], order: DateOrder): DateCellParts | null {
  const [first, second, third] = numbers;
  if (first === undefined || second === undefined || numbers.length > 3) {
    return null;
  }
  if (third !== undefined && (first > 99 || (order === 'yearFirst' && third <= 99))) {
    return { year: expandYear(first), month: second, day: third };
  }
  return order === 'dayFirst'
    ? { year: expandYear(third), month: second, day: first }
    : { year: expandYear(third), month: first, day: second };
}

/** Reads `8/1/27`, `2027-01-08`, `20270108`, `Fri 8th Jan`, `04-mrt` or a spreadsheet serial number. */
export function parseDateCellParts(cell: string, order: DateOrder): DateCellParts | null {
  const text = toLatinDigits(cell).replace(TIME_SUFFIX_PATTERN, '').replace(HIJRI_DATE_PATTERN, '');
  if (/^\d{5}(\.0+)?$/.test(text)) {
    return getDateParts(addCalendarDays(SERIAL_DATE_EPOCH, Number(text)));
  }
  const digitGroups = /^(\d{4})(\d\d)(\d\d)$/.exec(text)?.slice(1) ?? text.match(/\d+/g) ?? [];
  const numbers = digitGroups.map(Number);
  // A leading weekday can abbreviate like a month: "mar. 2 févr.".
  const month = listNamedMonths(text).at(-1);
  if (month) {
    return DAY_RANGE_PATTERN.test(text) ? null : arrangeAroundMonth(numbers, month);
  }
  return UNKNOWN_MONTH_PATTERN.test(text) ? null : arrangeNumbers(numbers, order);
}

/** Null for 31 February, and for a year outside 1900 to 2099. */
export function toExistingDate(parts: DateParts): CalendarDate | null {
  if (parts.year < 1900 || parts.year > 2099 || parts.month > 12 || parts.day > 31) {
    return null;
  }
  const date = createCalendarDate(parts);
  return getDateParts(date).month === parts.month ? date : null;
}

/** Null unless `cell` holds a whole date that exists. `defaultYear` completes one without a year. */
export function parseDateCell(
  cell: string,
  order: DateOrder,
  defaultYear?: number,
): CalendarDate | null {
  const parts = parseDateCellParts(cell, order);
  const year = parts?.year ?? defaultYear;
  return parts && year ? toExistingDate({ ...parts, year }) : null;
}

/** The order in which more of `cells` are dates. Null when both fit and disagree: ask the user. */
export function detectDateOrder(cells: string[]): 'dayFirst' | 'monthFirst' | null {
  const readings = cells.map(cell => ({
    dayFirst: parseDateCell(cell, 'dayFirst', REFERENCE_LEAP_YEAR),
    monthFirst: parseDateCell(cell, 'monthFirst', REFERENCE_LEAP_YEAR),
  }));
  const dayFirstCount = readings.filter(reading => reading.dayFirst).length;
  const monthFirstCount = readings.filter(reading => reading.monthFirst).length;
  if (dayFirstCount !== monthFirstCount) {
    return dayFirstCount > monthFirstCount ? 'dayFirst' : 'monthFirst';
  }
  return readings.every(reading => reading.dayFirst === reading.monthFirst) ? 'dayFirst' : null;
}
