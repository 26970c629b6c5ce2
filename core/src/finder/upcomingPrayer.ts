import { findNextPrayerCall, listPrayerCalls, type PrayerCall } from '../prayer/nextPrayer';
import type { PrayerTimetable } from '../prayer/prayerTypes';

export interface UpcomingPrayer extends Pick<PrayerCall, 'prayer' | 'kind' | 'time'> {
  instant: string;
  /** Never true for an iqamah, which only a mosque sets. */
  isCalculated: boolean;
}

/**
 * The next iqamah on the date of the next prayer, or else that prayer's adhan. A later date's
 * iqamah is not used, so a mosque that lists only Jumu'ah does not show it all through Thursday.
 */
export function findUpcomingPrayer(timetable: PrayerTimetable, now: Date): UpcomingPrayer | null {
  const nextCall = findNextPrayerCall(timetable, now);
  if (!nextCall) {
    return null;
  }
  const nextIqamah = listPrayerCalls(nextCall.day).find(
    call => call.kind === 'iqamah' && call.instant > now,
  );
  const { prayer, kind, time, instant, day } = nextIqamah ?? nextCall;
  return {
    prayer,
    kind,
    time,
    instant: instant.toISOString(),
    isCalculated: kind === 'adhan' && day.source === 'calculated',
  };
}
