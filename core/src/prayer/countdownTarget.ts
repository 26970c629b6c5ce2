import { addCalendarDays, isDateInRange, type CalendarDate } from '../time/calendarDate';
import { getZonedDate, toInstant } from '../time/zonedTime';
import type { PrayerCall } from './nextPrayer';
import type { PrayerTimetable, ScheduledTime } from './prayerTypes';

interface SpecialSession extends ScheduledTime {
  prayer: 'special';
  name: string;
}

export type CountdownTarget = PrayerCall | SpecialSession;

function listSpecialSessions(
  { specialPrayers, timeZone }: PrayerTimetable,
  date: CalendarDate,
): SpecialSession[] {
  return specialPrayers
    .filter(specialPrayer => isDateInRange(date, specialPrayer))
    .flatMap(({ name, times }) =>
      times.map(time => ({
        prayer: 'special',
        name,
        time,
        instant: toInstant(date, time, timeZone),
      })),
    );
}

/** `nextCall`, unless a session of a special prayer such as Eid comes before it. */
export function findCountdownTarget(
  timetable: PrayerTimetable,
  now: Date,
  nextCall: PrayerCall | undefined,
): CountdownTarget | undefined {
  const today = getZonedDate(now, timetable.timeZone);
  const [nextSession] = [today, addCalendarDays(today, 1)]
    .flatMap(date => listSpecialSessions(timetable, date))
    .filter(({ instant }) => instant > now && (!nextCall || instant < nextCall.instant))
    .sort((first, second) => first.instant.getTime() - second.instant.getTime());
  return nextSession ?? nextCall;
}
