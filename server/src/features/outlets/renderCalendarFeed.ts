import {
  addCalendarDays,
  buildOutletPath,
  formatWallClockTime,
  getZonedDate,
  isReplacedByJumuah,
  listDates,
  MILLISECONDS_PER_MINUTE,
  OUTLET_TEXTS,
  PRAYERS,
  resolvePrayerDay,
  toInstant,
  type OutletOptions,
  type Prayer,
  type PrayerDay,
} from '@riwaq/core';
import createCalendar, { ICalEventTransparency } from 'ical-generator';
import type { OutletContent } from './outletContent';

interface CalendarEntry {
  /** Unique within a day. It holds no time, so that an edit updates the subscriber's entry. */
  key: string;
  summary: string;
  start: Date;
  congregationStart?: Date;
  description?: string;
}

const PAST_DAY_COUNT = 7;
const FUTURE_DAY_COUNT = 60;
const PRAYER_DURATION_MS = 15 * MILLISECONDS_PER_MINUTE;
const REFRESH_INTERVAL_SECONDS = 6 * 60 * 60;

function createPrayerEntry(
  day: PrayerDay,
  prayer: Prayer,
  { language, timeFormat }: OutletOptions,
): CalendarEntry | undefined {
  const texts = OUTLET_TEXTS[language];
  const { adhan, iqamah } = day[prayer];
  const firstCall = adhan ?? iqamah;
  if (!firstCall || isReplacedByJumuah(day, prayer)) {
    return undefined;
  }
  const name = texts.prayerNames[prayer];
  return {
    key: prayer,
    summary: iqamah
      ? `${name} · ${texts.iqamah} ${formatWallClockTime(iqamah.time, timeFormat, language)}`
      : name,
    start: firstCall.instant,
    congregationStart: iqamah?.instant,
    description: texts[day.source],
  };
}

function listEntries(day: PrayerDay, timeZone: string, options: OutletOptions): CalendarEntry[] {
  return [
    ...PRAYERS.flatMap(prayer => createPrayerEntry(day, prayer, options) ?? []),
    ...day.jumuahSessions.map((session, index) => ({
      key: `jumuah-${index + 1}`,
      summary: OUTLET_TEXTS[options.language].prayerNames.jumuah,
      start: session.instant,
    })),
    ...day.specialPrayers.flatMap(({ id, name, times }) =>
      times.map((time, index) => ({
        key: `${id}-${index + 1}`,
        summary: name,
        start: toInstant(day.date, time, timeZone),
      })),
    ),
  ];
}

export function renderCalendarFeed(
  { organization, now, publicUrl }: OutletContent,
  options: OutletOptions,
): string {
  const { id, slug, address, timetable } = organization;
  const today = getZonedDate(now, timetable.timeZone);
  // ical-generator writes the calendar's name unescaped, where a line break would start a property.
  const name = organization.name.replace(/\s+/g, ' ');
  const calendar = createCalendar({
    name,
    prodId: { company: 'Riwaq', product: 'Prayer times', language: options.language },
    url: publicUrl + buildOutletPath('publicPage', slug, options),
    ttl: REFRESH_INTERVAL_SECONDS,
  });

  const dates = listDates({
    startDate: addCalendarDays(today, -PAST_DAY_COUNT),
    endDate: addCalendarDays(today, FUTURE_DAY_COUNT),
  });
  for (const date of dates) {
    for (const entry of listEntries(
      resolvePrayerDay(timetable, date),
      timetable.timeZone,
      options,
    )) {
      calendar.createEvent({
        id: `${date}-${entry.key}-${id}@riwaq`,
        stamp: now,
        start: entry.start,
        end: new Date((entry.congregationStart ?? entry.start).getTime() + PRAYER_DURATION_MS),
        summary: entry.summary,
        description: entry.description,
        location: [name, address].filter(Boolean).join(', '),
        transparency: ICalEventTransparency.TRANSPARENT,
      });
    }
  }
  return `${calendar.toString()}\r\n`;
}
