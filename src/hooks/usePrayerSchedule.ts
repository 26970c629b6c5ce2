import {
  findNextPrayerCall,
  getSkyPeriod,
  getTimeZoneCity,
  getZonedDate,
  getZonedTime,
  resolvePrayerDay,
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

/** Resolves `date`, by default today at the timetable's location. Updates every minute. */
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
      day: resolvePrayerDay(timetable, date ?? today),
      nextCall: findNextPrayerCall(timetable, now),
      skyPeriod: getSkyPeriod(timetable, now),
      timeZoneNote: isDeviceTime
        ? undefined
        : t('prayer.timeZoneNote', { city: getTimeZoneCity(timeZone) }),
    };
  }, [timetable, date, now, t]);
}

/** Today, or tomorrow once today's last prayer has passed. */
export function useUpcomingSchedule(timetable: PrayerTimetable): PrayerSchedule {
  const schedule = usePrayerSchedule(timetable);
  const { nextCall, today } = schedule;
  return nextCall && nextCall.day.date > today ? { ...schedule, day: nextCall.day } : schedule;
}
