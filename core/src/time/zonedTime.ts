import { tzOffset } from '@date-fns/tz';
import type { CalendarDate } from './calendarDate';
import { MILLISECONDS_PER_DAY, MILLISECONDS_PER_MINUTE } from './clock';
import type { WallClockTime } from './wallClockTime';

function getOffsetMilliseconds(timestamp: number, timeZone: string): number {
  return tzOffset(timeZone, new Date(timestamp)) * MILLISECONDS_PER_MINUTE;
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
