import { listPrayerCalls, type PrayerCall } from '../prayer/nextPrayer';
import type { PrayerTimetable } from '../prayer/prayerTypes';
import { resolvePrayerDay } from '../prayer/resolvePrayerDay';
import { addCalendarDays } from '../time/calendarDate';
import { MILLISECONDS_PER_MINUTE } from '../time/clock';
import { getZonedDate } from '../time/zonedTime';

export interface CongregationPhase {
  prayer: PrayerCall['prayer'];
  phase: 'starting' | 'praying';
}

const STARTING_MINUTES = 1;
const PRAYER_MINUTES = 10;
/** Includes the khutbah. */
const JUMUAH_MINUTES = 25;

/** Undefined unless an iqamah was called within the duration of its prayer. */
export function findCongregationPhase(
  timetable: PrayerTimetable,
  now: Date,
): CongregationPhase | undefined {
  const today = getZonedDate(now, timetable.timeZone);
  const latestIqamah = [addCalendarDays(today, -1), today]
    .flatMap(date => listPrayerCalls(resolvePrayerDay(timetable, date)))
    .filter(call => call.kind === 'iqamah' && call.instant <= now)
    .at(-1);
  if (!latestIqamah) {
    return undefined;
  }
  const { prayer, instant } = latestIqamah;
  const elapsedMinutes = (now.getTime() - instant.getTime()) / MILLISECONDS_PER_MINUTE;
  if (elapsedMinutes >= (prayer === 'jumuah' ? JUMUAH_MINUTES : PRAYER_MINUTES)) {
    return undefined;
  }
  return { prayer, phase: elapsedMinutes < STARTING_MINUTES ? 'starting' : 'praying' };
}
