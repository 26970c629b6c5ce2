import type { CommunityEvent } from '../events/eventApi';
import { formatCalendarDate, formatWallClockTime } from '../locale/formatDates';
import type { Language } from '../locale/language';
import { listIqamahChanges } from '../prayer/iqamahChanges';
import type { PrayerTimetable } from '../prayer/prayerTypes';
import { resolvePrayerDay } from '../prayer/resolvePrayerDay';
import { addCalendarDays, countDaysBetween, type CalendarDate } from '../time/calendarDate';
import { isRamadan } from '../time/hijriDate';
import type { WallClockTime } from '../time/wallClockTime';
import { getZonedDate, getZonedTime } from '../time/zonedTime';
import type { OutletOptions } from './outletApi';
import { OUTLET_TEXTS } from './outletTexts';

const SPECIAL_PRAYER_NOTICE_DAY_COUNT = 7;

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

/** Coming iqamah changes, special prayers and, in Ramadan, the times of the fast. */
export function listOutletNotices(
  timetable: PrayerTimetable,
  today: CalendarDate,
  { language, timeFormat }: OutletOptions,
): string[] {
  const texts = OUTLET_TEXTS[language];
  const formatTime = (time: WallClockTime): string =>
    formatWallClockTime(time, timeFormat, language);

  const notices = listIqamahChanges(timetable, today).map(({ prayer, time, date }) =>
    texts.describeIqamahChange(
      texts.prayerNames[prayer],
      formatTime(time),
      formatCalendarDate(date, 'weekday', language),
    ),
  );
  for (const { name, startDate, endDate, times } of timetable.specialPrayers) {
    if (endDate >= today && startDate <= addCalendarDays(today, SPECIAL_PRAYER_NOTICE_DAY_COUNT)) {
      notices.push(
        [name, describeStartDate(startDate, today, language), ...times.map(formatTime)].join(' · '),
      );
    }
  }
  const { fajr, maghrib } = resolvePrayerDay(timetable, today);
  if (isRamadan(today, timetable.hijriOffsetDays) && fajr.adhan && maghrib.adhan) {
    notices.push(texts.describeFast(formatTime(fajr.adhan.time), formatTime(maghrib.adhan.time)));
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
