import {
  findNextPrayerCall,
  getSkyPeriod,
  getTimeZoneCity,
  getZonedDate,
  getZonedTime,
  resolveCurrentPrayerDay,
  resolvePrayerDay,
  resolveUpcomingPrayerDay,
  toWallClockTime,
  type CalendarDate,
  type PrayerCall,
  type PrayerDay,
  type PrayerTimetable,
  type SkyPeriod,
} from '@riwaq/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from './useNow';

export interface PrayerSchedule {
  now: Date;
  today: CalendarDate;
  day: PrayerDay;
  nextCall: PrayerCall | undefined;
  skyPeriod: SkyPeriod;
  /** "London time", when the device's clock shows another time than the timetable's zone. */
  timeZoneNote: string | undefined;
}

function resolveDay(timetable: PrayerTimetable, now: Date, date?: CalendarDate): PrayerDay {
  if (!date) {
    return resolveUpcomingPrayerDay(timetable, now);
  }
  return date === getZonedDate(now, timetable.timeZone)
    ? resolveCurrentPrayerDay(timetable, now)
    : resolvePrayerDay(timetable, date);
}

/** `date` defaults to today, or to tomorrow after today's last prayer. Updates every minute. */
export function usePrayerSchedule(timetable: PrayerTimetable, date?: CalendarDate): PrayerSchedule {
  const { t } = useTranslation();
  const now = useNow();

  return useMemo(() => {
    const { timeZone } = timetable;
    const today = getZonedDate(now, timeZone);
    const isDeviceTime =
      getZonedTime(now, timeZone) === toWallClockTime(now.getHours() * 60 + now.getMinutes());
    return {
      now,
      today,
      day: resolveDay(timetable, now, date),
      nextCall: findNextPrayerCall(timetable, now),
      skyPeriod: getSkyPeriod(timetable, now),
      timeZoneNote: isDeviceTime
        ? undefined
        : t('prayer.timeZoneNote', { city: getTimeZoneCity(timeZone) }),
    };
  }, [timetable, date, now, t]);
}
