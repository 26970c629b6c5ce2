import type { CommunityEvent } from '../events/eventApi';
import { formatCalendarDate, formatWallClockTime } from '../locale/formatDates';
import type { Language } from '../locale/language';
import { findFastingDay } from '../prayer/fasting';
import { listIqamahChanges } from '../prayer/iqamahChanges';
import type { PrayerTimetable } from '../prayer/prayerTypes';
import { listAnnouncedSpecialPrayers } from '../prayer/specialPrayers';
import { countDaysBetween, type CalendarDate } from '../time/calendarDate';
import type { WallClockTime } from '../time/wallClockTime';
import { getZonedDate, getZonedTime } from '../time/zonedTime';
import type { OutletOptions } from './outletApi';
import { OUTLET_TEXTS } from './outletTexts';

/** Whatever started before `today` is still going on, so it is described as today's. */
function describeStartDate(
  startDate: CalendarDate,
  today: CalendarDate,
  language: Language,
): string {
  const dayCount = countDaysBetween(today, startDate);
  if (dayCount > 1) {
    return formatCalendarDate(startDate, 'weekdayDayMonth', language);
  }
  return dayCount === 1 ? OUTLET_TEXTS[language].tomorrow : OUTLET_TEXTS[language].today;
}

/** Coming iqamah changes, special prayers and, in Ramadan, the times of the current or next fast. */
export function listOutletNotices(
  timetable: PrayerTimetable,
  now: Date,
  { language, timeFormat }: OutletOptions,
): string[] {
  const texts = OUTLET_TEXTS[language];
  const today = getZonedDate(now, timetable.timeZone);
  const formatTime = (time: WallClockTime): string =>
    formatWallClockTime(time, timeFormat, language);

  const notices = listIqamahChanges(timetable, today).map(({ prayer, time, date }) =>
    texts.describeIqamahChange(
      texts.prayerNames[prayer],
      formatTime(time),
      formatCalendarDate(date, 'weekday', language),
    ),
  );
  for (const { name, startDate, times } of listAnnouncedSpecialPrayers(timetable, now)) {
    notices.push(
      [name, describeStartDate(startDate, today, language), ...times.map(formatTime)].join(' · '),
    );
  }
  const fastingDay = findFastingDay(timetable, now);
  if (fastingDay?.fajr.adhan && fastingDay.maghrib.adhan) {
    const fastText = texts.describeFast(
      formatTime(fastingDay.fajr.adhan.time),
      formatTime(fastingDay.maghrib.adhan.time),
    );
    notices.push(fastingDay.date === today ? fastText : `${texts.tomorrow} · ${fastText}`);
  }
  return notices;
}

/** Tomorrow · 20:00 · Main hall */
export function describeOutletEvent(
  { startsAt, timeZone, venue }: CommunityEvent,
  today: CalendarDate,
  { language, timeFormat }: OutletOptions,
): string {
  const start = new Date(startsAt);
  return [
    describeStartDate(getZonedDate(start, timeZone), today, language),
    formatWallClockTime(getZonedTime(start, timeZone), timeFormat, language),
    venue,
  ]
    .filter(Boolean)
    .join(' · ');
}
