import { addCalendarDays } from '../time/calendarDate';
import { getZonedDate } from '../time/zonedTime';
import {
  PRAYERS,
  type Prayer,
  type PrayerDay,
  type PrayerTimetable,
  type ScheduledTime,
} from './prayerTypes';
import { resolvePrayerDay } from './resolvePrayerDay';

/** An adhan or an iqamah. A Jumu'ah session counts as an iqamah. */
export interface PrayerCall extends ScheduledTime {
  prayer: Prayer | 'jumuah';
  kind: 'adhan' | 'iqamah';
  day: PrayerDay;
}

/** The calls of `day` in time order. Jumu'ah sessions replace Dhuhr. */
export function listPrayerCalls(day: PrayerDay): PrayerCall[] {
  const calls = day.jumuahSessions.map((session): PrayerCall => ({
    ...session,
    prayer: 'jumuah',
    kind: 'iqamah',
    day,
  }));
  const prayers = calls.length > 0 ? PRAYERS.filter(prayer => prayer !== 'dhuhr') : PRAYERS;
  for (const prayer of prayers) {
    for (const kind of ['adhan', 'iqamah'] as const) {
      const scheduledTime = day[prayer][kind];
      if (scheduledTime) {
        calls.push({ time: scheduledTime.time, instant: scheduledTime.instant, prayer, kind, day });
      }
    }
  }
  return calls.sort((first, second) => first.instant.getTime() - second.instant.getTime());
}

/** The first call after `now`, optionally of one `kind`, in today's and the adjacent rows. */
export function findNextPrayerCall(
  timetable: PrayerTimetable,
  now: Date,
  kind?: PrayerCall['kind'],
): PrayerCall | undefined {
  const today = getZonedDate(now, timetable.timeZone);
  // Yesterday's row comes first because its Isha can fall after midnight.
  for (const dayOffset of [-1, 0, 1]) {
    const calls = listPrayerCalls(resolvePrayerDay(timetable, addCalendarDays(today, dayOffset)));
    const nextCall = calls.find(call => call.instant > now && (!kind || call.kind === kind));
    if (nextCall) {
      return nextCall;
    }
  }
  return undefined;
}
