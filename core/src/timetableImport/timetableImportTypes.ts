import type { EnteredPrayerDay } from '../prayer/prayerTypes';
import type { DateOrder } from '../spreadsheets/dateColumn';
import type { CalendarDate } from '../time/calendarDate';
import type { PrayerDayProblem } from '../timetable/dayProblems';
import { DAY_TIME_FIELDS, type DayTimeField } from '../timetable/timeFields';

/** `dayNumber` counts from a start date, as the days of Ramadan do. */
export const TIMETABLE_DATE_FIELDS = [
  'date',
  'day',
  'month',
  'year',
  'dayNumber',
  'weekday',
] as const;

/** `suhoorEnd` is the Fajr adhan of a row that has no other. */
export const TIMETABLE_COLUMN_FIELDS = [
  ...DAY_TIME_FIELDS,
  'suhoorEnd',
  ...TIMETABLE_DATE_FIELDS,
] as const;
export type TimetableColumnField = (typeof TIMETABLE_COLUMN_FIELDS)[number];

/** The field of each column, or null for a column that is not imported. */
export type TimetableMapping = (TimetableColumnField | null)[];

/** `repeat` reads a blank cell as the iqamah above it, and `skip` leaves it to the iqamah rule. */
export const BLANK_IQAMAH_READINGS = ['repeat', 'skip'] as const;

/** What a file may leave unsaid. `year` and `month` are those of its first row. */
export interface TimetableAnswers {
  year?: number;
  month?: number;
  startDate?: CalendarDate;
  dateOrder?: DateOrder;
  blankIqamahs?: (typeof BLANK_IQAMAH_READINGS)[number];
}
export type TimetableQuestion = keyof TimetableAnswers;

export interface TimetableRowProblem {
  kind:
    | PrayerDayProblem['kind']
    | 'invalidDate'
    | 'duplicateDate'
    | 'differentColumns'
    | 'invalidTime'
    | 'missingTime'
    | 'missingDates'
    | 'dateOutOfSequence'
    | 'weekdayMismatch'
    | 'unusualTime'
    | 'clockChange';
  rowNumber: number;
  date?: CalendarDate;
  field?: DayTimeField;
  /** The cell's text, or the time that was read from it. */
  value?: string;
}

export interface ImportedDay {
  rowNumber: number;
  day: EnteredPrayerDay;
}
