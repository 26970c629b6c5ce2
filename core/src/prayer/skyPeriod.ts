import { addCalendarDays } from '../time/calendarDate';
import { getZonedDate } from '../time/zonedTime';
import { calculatePrayerDay } from './calculatePrayerDay';
import type { PrayerTimetable } from './prayerTypes';

export const SKY_PERIODS = ['dawn', 'morning', 'afternoon', 'dusk', 'night'] as const;
export type SkyPeriod = (typeof SKY_PERIODS)[number];

/** Follows calculated times, since the sky depends on the sun and not on an entered row. */
export function getSkyPeriod(
  { latitude, longitude, timeZone, calculation }: PrayerTimetable,
  now: Date,
): SkyPeriod {
  const date = getZonedDate(now, timeZone);
  const input = { date, latitude, longitude, timeZone, ...calculation };
  const today = calculatePrayerDay(input);
  // Yesterday's Maghrib and Isha can fall after midnight.
  const day =
    now < today.fajr ? calculatePrayerDay({ ...input, date: addCalendarDays(date, -1) }) : today;
  if (now >= day.isha) {
    return 'night';
  }
  if (now < day.sunrise) {
    return 'dawn';
  }
  if (now < day.dhuhr) {
    return 'morning';
  }
  return now < day.maghrib ? 'afternoon' : 'dusk';
}
