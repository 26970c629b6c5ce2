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
  const day = calculatePrayerDay({ date, latitude, longitude, timeZone, ...calculation });
  if (now < day.fajr || now >= day.isha) {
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
