import { formatCalendarDate, formatHijriDate, formatWallClockTime } from '../locale/formatDates';
import type { Language } from '../locale/language';
import { findCountdownTarget, type CountdownTarget } from '../prayer/countdownTarget';
import { resolveCurrentPrayerDay } from '../prayer/currentPrayerDay';
import { getUpcomingJumuah } from '../prayer/jumuah';
import { findNextPrayerCall, type PrayerCall } from '../prayer/nextPrayer';
import type { PrayerDay, PrayerTimetable } from '../prayer/prayerTypes';
import { getSkyPeriod, type SkyPeriod } from '../prayer/skyPeriod';
import type { WallClockTime } from '../time/wallClockTime';
import { getZonedDate } from '../time/zonedTime';
import type { OutletOptions } from './outletApi';
import { OUTLET_TEXTS } from './outletTexts';

/** What the public page, the embed and the hall display show at one instant. */
export interface OutletStatus {
  day: PrayerDay;
  /** Thursday 7 January · 29 Rajab 1448 */
  dateLine: string;
  nextCall: PrayerCall | undefined;
  countdownTarget: CountdownTarget | undefined;
  /** Undefined once the last call of `day` has passed. */
  highlightedPrayer: PrayerCall['prayer'] | undefined;
  jumuahTimes: WallClockTime[];
  skyPeriod: SkyPeriod;
}

export function getOutletStatus(
  timetable: PrayerTimetable,
  now: Date,
  language: Language,
): OutletStatus {
  const today = getZonedDate(now, timetable.timeZone);
  const nextCall = findNextPrayerCall(timetable, now);
  return {
    day: resolveCurrentPrayerDay(timetable, now),
    dateLine: [
      formatCalendarDate(today, 'weekdayDayMonth', language),
      formatHijriDate(today, timetable.hijriOffsetDays, language),
    ].join(' · '),
    nextCall,
    countdownTarget: findCountdownTarget(timetable, now, nextCall),
    highlightedPrayer: nextCall && nextCall.day.date <= today ? nextCall.prayer : undefined,
    jumuahTimes: getUpcomingJumuah(timetable.jumuahSchedules, today).times,
    skyPeriod: getSkyPeriod(timetable, now),
  };
}

/** "Asr in" or "Asr iqamah in" */
export function describeOutletCountdown(target: CountdownTarget, language: Language): string {
  const texts = OUTLET_TEXTS[language];
  if (target.prayer === 'special') {
    return texts.describeSpecialCountdown(target.name);
  }
  const { prayer, kind } = target;
  return kind === 'adhan' || prayer === 'jumuah'
    ? texts.describeAdhanCountdown(texts.prayerNames[prayer])
    : texts.describeIqamahCountdown(texts.prayerNames[prayer]);
}

/** "Adhan 13:52 · Iqamah 14:15", or the time of a session of Jumu'ah or a special prayer. */
export function describeOutletCallTimes(
  target: CountdownTarget,
  { language, timeFormat }: OutletOptions,
): string {
  if (target.prayer === 'jumuah' || target.prayer === 'special') {
    return OUTLET_TEXTS[language].describeStartTime(
      formatWallClockTime(target.time, timeFormat, language),
    );
  }
  const times = target.day[target.prayer];
  return (['adhan', 'iqamah'] as const)
    .flatMap(kind => {
      const call = times[kind];
      return call
        ? `${OUTLET_TEXTS[language][kind]} ${formatWallClockTime(call.time, timeFormat, language)}`
        : [];
    })
    .join(' · ');
}
