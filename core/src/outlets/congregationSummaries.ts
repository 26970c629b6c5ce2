import type { Language } from '../locale/language';
import type { PrayerDay } from '../prayer/prayerTypes';
import type { CalendarDate } from '../time/calendarDate';
import type { WallClockTime } from '../time/wallClockTime';
import { OUTLET_TEXTS } from './outletTexts';

/** Jumu'ah or a special prayer, over the dates on which its times are the same. */
export interface CongregationSummary {
  name: string;
  startDate: CalendarDate;
  endDate: CalendarDate;
  times: WallClockTime[];
}

/** The Jumu'ah sessions and special prayers of `days`, which a table of daily times omits. */
export function listCongregationSummaries(
  days: PrayerDay[],
  language: Language,
): CongregationSummary[] {
  const name = OUTLET_TEXTS[language].prayerNames.jumuah;
  const summaries: CongregationSummary[] = [];
  for (const { date, jumuahSessions } of days.filter(day => day.jumuahSessions.length > 0)) {
    const times = jumuahSessions.map(session => session.time);
    const previousSummary = summaries.at(-1);
    if (previousSummary?.times.join() === times.join()) {
      previousSummary.endDate = date;
    } else {
      summaries.push({ name, startDate: date, endDate: date, times });
    }
  }
  return [...summaries, ...new Set(days.flatMap(day => day.specialPrayers))];
}
