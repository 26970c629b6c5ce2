import type { CalendarDate } from './calendarDate';
import { MILLISECONDS_PER_DAY, MILLISECONDS_PER_MINUTE } from './clock';
import type { WallClockTime } from './wallClockTime';

const numericFormatsByZone = new Map<string, Intl.DateTimeFormat>();

/** Formats an instant as "07/01/2027, 13:09". */
function getNumericFormat(timeZone: string): Intl.DateTimeFormat {
  let numericFormat = numericFormatsByZone.get(timeZone);
  if (!numericFormat) {
    numericFormat = new Intl.DateTimeFormat('en-GB', {
      timeZone,
      day: '2-digit',
      month: '2-digit',
      year: 'numeric',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
    numericFormatsByZone.set(timeZone, numericFormat);
  }
  return numericFormat;
}

// Only numeric fields are read, because Hermes formats `timeZoneName: 'longOffset'` differently
// from other engines. @date-fns/tz depends on that option.
function getOffsetMilliseconds(timestamp: number, timeZone: string): number {
  const fields = getNumericFormat(timeZone).format(timestamp).match(/\d+/g) ?? [];
  const [day = NaN, month = NaN, year = NaN, hour = NaN, minute = NaN] = fields.map(Number);
  const minuteStart = Math.floor(timestamp / MILLISECONDS_PER_MINUTE) * MILLISECONDS_PER_MINUTE;
  return Date.UTC(year, month - 1, day, hour, minute) - minuteStart;
}

function toZonedIsoString(instant: Date, timeZone: string): string {
  const timestamp = instant.getTime();
  return new Date(timestamp + getOffsetMilliseconds(timestamp, timeZone)).toISOString();
}

export function getZonedDate(instant: Date, timeZone: string): CalendarDate {
  return toZonedIsoString(instant, timeZone).slice(0, 10);
}

export function getZonedTime(instant: Date, timeZone: string): WallClockTime {
  return toZonedIsoString(instant, timeZone).slice(11, 16);
}

/**
 * The instant at which clocks in `timeZone` show `date` and `time`. At a clock change, a repeated
 * time is its first occurrence and a skipped time moves forward by the gap.
 */
export function toInstant(date: CalendarDate, time: WallClockTime, timeZone: string): Date {
  const utcTimestamp = Date.parse(`${date}T${time}:00Z`);
  const earlierOffset = getOffsetMilliseconds(utcTimestamp - MILLISECONDS_PER_DAY, timeZone);
  const laterOffset = getOffsetMilliseconds(utcTimestamp + MILLISECONDS_PER_DAY, timeZone);
  const validOffset = [earlierOffset, laterOffset].find(
    offset => getOffsetMilliseconds(utcTimestamp - offset, timeZone) === offset,
  );
  return new Date(utcTimestamp - (validOffset ?? earlierOffset));
}

/** Accepts IANA names only: PostgreSQL reads an offset such as `+01:00` with the opposite sign. */
export function isValidTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return timeZone === 'UTC' || timeZone.includes('/');
  } catch {
    return false;
  }
}

/** "New York" for `America/New_York`. */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}
