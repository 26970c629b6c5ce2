import {
  createCalculatedTimetable,
  mapPrayers,
  type CalendarDate,
  type EnteredPrayerDay,
  type Prayer,
  type PrayerTimetable,
} from '@riwaq/core';

export const LONDON = { latitude: 51.5074, longitude: -0.1278, timeZone: 'Europe/London' };

export function buildTimetable(overrides: Partial<PrayerTimetable> = {}): PrayerTimetable {
  return {
    ...createCalculatedTimetable(LONDON, { method: 'MuslimWorldLeague', asrSchool: 'standard' }),
    ...overrides,
  };
}

/** A prayer that `times` omits is not listed. */
export function buildEnteredDay(
  date: CalendarDate,
  times: Partial<Record<Prayer, [adhan: string, iqamah?: string]>>,
): EnteredPrayerDay {
  return {
    date,
    sunrise: null,
    ...mapPrayers(prayer => ({
      adhan: times[prayer]?.[0] ?? null,
      iqamah: times[prayer]?.[1] ?? null,
    })),
  };
}
