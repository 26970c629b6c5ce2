import { PRAYERS, type EnteredPrayerDay } from '../prayer/prayerTypes';
import type { SpreadsheetRow } from '../spreadsheets/spreadsheetApi';
import type { CalendarDate } from '../time/calendarDate';
import { toMinuteOfDay, toWallClockTime, type WallClockTime } from '../time/wallClockTime';
import { listPrayerDayProblems } from '../timetable/dayProblems';
import { parseTimeText } from '../timetable/parseTimeText';
import {
  createDayFromFields,
  DAY_TIME_FIELDS,
  getDailyTimeName,
  getDayTime,
  PRAYER_TIME_FIELDS,
  replaceDayTime,
  type DayTimeField,
} from '../timetable/timeFields';
import { getFieldCell } from './tableColumns';
import type { TimetableMapping, TimetableRowProblem } from './timetableImportTypes';

interface RowTimes {
  /** Null when the row is left out. */
  day: EnteredPrayerDay | null;
  problems: TimetableRowProblem[];
}

const BLANK_PATTERN = /^([-–—_:\s]*|n\/?a|null)$/i;
const DITTO_PATTERN = /^(["“”„〃]+|''|,,|ditto)$/i;
const MINUTES_AFTER_PATTERN = /^(?:\+\s*(\d{1,2})(?:\s*min\w*)?|(\d{1,2})\s*min\w*)$/i;

function getTimeCell(row: SpreadsheetRow, mapping: TimetableMapping, field: DayTimeField): string {
  const fields = field === 'fajr.adhan' ? ([field, 'suhoorEnd'] as const) : [field];
  return (
    fields.map(name => getFieldCell(row, mapping, name)).find(cell => !BLANK_PATTERN.test(cell)) ??
    ''
  );
}

/** A faulty cell is left out and the rest of its row is kept, unless the adhans are out of order. */
export function readRowTimes(
  row: SpreadsheetRow,
  mapping: TimetableMapping,
  date: CalendarDate,
  previousDay: EnteredPrayerDay | undefined,
): RowTimes {
  const hasDecimalTimes = DAY_TIME_FIELDS.some(field =>
    /^\d{1,2}[.,]\d{1,2}$/.test(getTimeCell(row, mapping, field)),
  );

  function readTime(field: DayTimeField): WallClockTime | null {
    const cell = getTimeCell(row, mapping, field);
    const name = getDailyTimeName(field);
    if (DITTO_PATTERN.test(cell)) {
      return previousDay ? getDayTime(previousDay, field) : null;
    }
    const delayMatch = MINUTES_AFTER_PATTERN.exec(cell);
    if (delayMatch && name !== 'sunrise' && field === `${name}.iqamah`) {
      const adhan = readTime(`${name}.adhan`);
      return (
        adhan && toWallClockTime(toMinuteOfDay(adhan) + Number(delayMatch[1] ?? delayMatch[2]))
      );
    }
    // A bare 5 is 5.00 among times written as decimals. Anywhere else it could be minutes.
    return /^\d{1,2}$/.test(cell) && !hasDecimalTimes ? null : parseTimeText(cell, name);
  }

  const readDay = createDayFromFields(date, readTime);
  const unreadableCells = DAY_TIME_FIELDS.filter(
    field => getTimeCell(row, mapping, field) && !getDayTime(readDay, field),
  ).map(field => ({ kind: 'invalidTime' as const, field }));
  const blankCells = PRAYERS.flatMap(prayer => {
    const fields = [`${prayer}.adhan`, `${prayer}.iqamah`] as const;
    const field = fields.find(candidate => mapping.includes(candidate));
    const isBlank = fields.every(candidate => !getTimeCell(row, mapping, candidate));
    return field && isBlank ? [{ kind: 'missingTime' as const, field }] : [];
  });
  const problems = [...unreadableCells, ...blankCells, ...listPrayerDayProblems(readDay)].map(
    problem => ({
      ...problem,
      rowNumber: row.rowNumber,
      date,
      value: getTimeCell(row, mapping, problem.field),
    }),
  );

  if (problems.some(problem => problem.kind === 'timeOutOfOrder')) {
    return { day: null, problems: problems.filter(problem => problem.kind === 'timeOutOfOrder') };
  }
  const day = problems.reduce((result, { field }) => replaceDayTime(result, field, null), readDay);
  return { day: PRAYER_TIME_FIELDS.some(field => getDayTime(day, field)) ? day : null, problems };
}
