import { addCalendarDays, type CalendarDate } from '../time/calendarDate';
import { getZonedDate, toInstant } from '../time/zonedTime';
import type { PrayerTimetable, SpecialPrayer } from './prayerTypes';

const NOTICE_DAY_COUNT = 7;

export function hasRemainingSession(
  { times }: SpecialPrayer,
  date: CalendarDate,
  timeZone: string,
  now: Date,
): boolean {
  return times.some(time => toInstant(date, time, timeZone) > now);
}

/** A special prayer is announced from NOTICE_DAY_COUNT days before it until its last session. */
export function listAnnouncedSpecialPrayers(
  { specialPrayers, timeZone }: PrayerTimetable,
  now: Date,
): SpecialPrayer[] {
  const lastStartDate = addCalendarDays(getZonedDate(now, timeZone), NOTICE_DAY_COUNT);
  return specialPrayers.filter(
    prayer =>
      prayer.startDate <= lastStartDate &&
      hasRemainingSession(prayer, prayer.endDate, timeZone, now),
  );
}
