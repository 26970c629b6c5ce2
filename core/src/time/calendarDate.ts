import { MILLISECONDS_PER_DAY } from './clock';

/** `YYYY-MM-DD`. Two dates compare correctly as strings. */
export type CalendarDate = string;

/** Both ends are inclusive. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export interface DateParts {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
}

export const FRIDAY = 5;

export function getDateParts(date: CalendarDate): DateParts {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  };
}

/** A `month` or `day` out of range carries over, as in `Date.UTC`. */
export function createCalendarDate({ year, month, day }: DateParts): CalendarDate {
  return new Date(Date.UTC(year, month - 1, day)).toISOString().slice(0, 10);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  const parts = getDateParts(date);
  return createCalendarDate({ ...parts, day: parts.day + dayCount });
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}

export function getLaterDate(first: CalendarDate, second: CalendarDate): CalendarDate {
  return first > second ? first : second;
}

export function getEarlierDate(first: CalendarDate, second: CalendarDate): CalendarDate {
  return first < second ? first : second;
}

/** ISO weekday, as PostgreSQL's `isodow`: 1 is Monday and 7 is Sunday. */
export function getWeekday(date: CalendarDate): number {
  return new Date(date).getUTCDay() || 7;
}

export function listDates({ startDate, endDate }: DateRange): CalendarDate[] {
  const length = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length }, (_, index) => addCalendarDays(startDate, index));
}

export function isDateInRange(date: CalendarDate, range: DateRange): boolean {
  return range.startDate <= date && date <= range.endDate;
}

/** Monday to Sunday of the week that contains `date`. */
export function getWeekRange(date: CalendarDate): DateRange {
  const startDate = addCalendarDays(date, 1 - getWeekday(date));
  return { startDate, endDate: addCalendarDays(startDate, 6) };
}

/** The whole month that is `monthOffset` months after the month of `date`. */
export function getMonthRange(date: CalendarDate, monthOffset = 0): DateRange {
  const { year, month } = getDateParts(date);
  return {
    startDate: createCalendarDate({ year, month: month + monthOffset, day: 1 }),
    endDate: createCalendarDate({ year, month: month + monthOffset + 1, day: 0 }),
  };
}
