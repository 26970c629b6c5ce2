import { PRAYERS } from '../prayer/prayerTypes';
import type { SpreadsheetRow } from '../spreadsheets/spreadsheetApi';
import {
  addCalendarDays,
  countDaysBetween,
  FRIDAY,
  getWeekday,
  type CalendarDate,
} from '../time/calendarDate';
import { countMinutesBetween } from '../time/wallClockTime';
import { parseWeekdayCell } from './headerVocabulary';
import { getFieldCell } from './tableColumns';
import type { ImportedDay, TimetableMapping, TimetableRowProblem } from './timetableImportTypes';

// These rows are imported as they were read, but each suggests a typo or a wrong answer.

export interface DatedRow extends SpreadsheetRow {
  date: CalendarDate | null;
}

const MAX_DAILY_DRIFT_MINUTES = 15;

export function listDateSequenceWarnings(rows: DatedRow[]): TimetableRowProblem[] {
  const dates = new Set(rows.map(row => row.date));
  return rows.flatMap(({ rowNumber, date }, index): TimetableRowProblem[] => {
    const previousDate = rows[index - 1]?.date;
    if (!date || !previousDate || Math.abs(countDaysBetween(previousDate, date)) <= 1) {
      return [];
    }
    const isGap = date > previousDate && !dates.has(addCalendarDays(previousDate, 1));
    return [{ kind: isGap ? 'missingDates' : 'dateOutOfSequence', rowNumber, date }];
  });
}

/** Only the first mismatch is listed, because a wrong year affects every row. */
export function listWeekdayWarnings(
  rows: DatedRow[],
  mapping: TimetableMapping,
): TimetableRowProblem[] {
  for (const row of rows) {
    const value = getFieldCell(row, mapping, 'weekday');
    const weekday = parseWeekdayCell(value);
    if (row.date && weekday && weekday !== getWeekday(row.date)) {
      return [{ kind: 'weekdayMismatch', rowNumber: row.rowNumber, date: row.date, value }];
    }
  }
  return [];
}

/** An adhan that jumps away from the previous day's and back again on the next day. */
export function listUnusualTimeWarnings(days: ImportedDay[]): TimetableRowProblem[] {
  return days.flatMap(({ rowNumber, day }, index) =>
    PRAYERS.flatMap((prayer): TimetableRowProblem[] => {
      const before = days[index - 1]?.day[prayer].adhan;
      const after = days[index + 1]?.day[prayer].adhan;
      const value = day[prayer].adhan;
      if (!before || !after || !value) {
        return [];
      }
      const changes = [countMinutesBetween(before, value), countMinutesBetween(after, value)];
      const isOutlier =
        Math.min(...changes) > MAX_DAILY_DRIFT_MINUTES ||
        Math.max(...changes) < -MAX_DAILY_DRIFT_MINUTES;
      const isJumuah = prayer === 'dhuhr' && getWeekday(day.date) === FRIDAY;
      return isOutlier && !isJumuah
        ? [{ kind: 'unusualTime', rowNumber, date: day.date, field: `${prayer}.adhan`, value }]
        : [];
    }),
  );
}
