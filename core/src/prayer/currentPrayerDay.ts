import { addCalendarDays } from '../time/calendarDate';
import { getZonedDate } from '../time/zonedTime';
import { listPrayerCalls } from './nextPrayer';
import { mapPrayers, type PrayerDay, type PrayerTimetable } from './prayerTypes';
import { resolvePrayerDay } from './resolvePrayerDay';
import { hasRemainingSession } from './specialPrayers';

/** Today's row. Yesterday's Maghrib or Isha, if still to come after midnight, replaces today's. */
export function resolveCurrentPrayerDay(timetable: PrayerTimetable, now: Date): PrayerDay {
  const day = resolvePrayerDay(timetable, getZonedDate(now, timetable.timeZone));
  const previousDay = resolvePrayerDay(timetable, addCalendarDays(day.date, -1));
  const prayers = mapPrayers(prayer => {
    const lastCall = previousDay[prayer].iqamah ?? previousDay[prayer].adhan;
    return lastCall && lastCall.instant > now ? previousDay[prayer] : day[prayer];
  });
  return { ...day, ...prayers };
}

/** Today until its last prayer, which may be a special prayer, has begun. Then tomorrow. */
export function resolveUpcomingPrayerDay(timetable: PrayerTimetable, now: Date): PrayerDay {
  const day = resolveCurrentPrayerDay(timetable, now);
  const hasRemainingPrayer =
    listPrayerCalls(day).some(call => call.instant > now) ||
    day.specialPrayers.some(prayer =>
      hasRemainingSession(prayer, day.date, timetable.timeZone, now),
    );
  return hasRemainingPrayer ? day : resolvePrayerDay(timetable, addCalendarDays(day.date, 1));
}
