import { addCalendarDays } from '../time/calendarDate';
import { isRamadan } from '../time/hijriDate';
import { getZonedDate } from '../time/zonedTime';
import type { PrayerDay, PrayerTimetable } from './prayerTypes';
import { resolvePrayerDay } from './resolvePrayerDay';

/** In Ramadan, today until iftar and tomorrow after it. Suhoor ends at Fajr; iftar is at Maghrib. */
export function findFastingDay(timetable: PrayerTimetable, now: Date): PrayerDay | undefined {
  const today = getZonedDate(now, timetable.timeZone);
  const iftar = resolvePrayerDay(timetable, today).maghrib.adhan;
  const date = iftar && now >= iftar.instant ? addCalendarDays(today, 1) : today;
  return isRamadan(date, timetable.hijriOffsetDays) ? resolvePrayerDay(timetable, date) : undefined;
}
