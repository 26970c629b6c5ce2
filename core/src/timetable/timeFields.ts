import { calculatePrayerDay } from '../prayer/calculatePrayerDay';
import {
  mapPrayers,
  type DailyTime,
  type EnteredPrayerDay,
  type Prayer,
  type PrayerEntry,
  type PrayerTimetable,
} from '../prayer/prayerTypes';
import type { CalendarDate } from '../time/calendarDate';
import type { WallClockTime } from '../time/wallClockTime';
import { getZonedTime } from '../time/zonedTime';

/** The columns of the month grid, in order. Each is a path into an EnteredPrayerDay. */
export const PRAYER_TIME_FIELDS = [
  'fajr.adhan',
  'fajr.iqamah',
  'dhuhr.adhan',
  'dhuhr.iqamah',
  'asr.adhan',
  'asr.iqamah',
  'maghrib.adhan',
  'maghrib.iqamah',
  'isha.adhan',
  'isha.iqamah',
] as const;
export type PrayerTimeField = (typeof PRAYER_TIME_FIELDS)[number];

export const DAY_TIME_FIELDS = [...PRAYER_TIME_FIELDS, 'sunrise'] as const;
export type DayTimeField = (typeof DAY_TIME_FIELDS)[number];

export function splitTimeField(field: PrayerTimeField): [Prayer, keyof PrayerEntry] {
  return field.split('.') as [Prayer, keyof PrayerEntry];
}

export function getDailyTimeName(field: DayTimeField): DailyTime {
  return field === 'sunrise' ? field : splitTimeField(field)[0];
}

export function getDayTime(day: EnteredPrayerDay, field: DayTimeField): WallClockTime | null {
  if (field === 'sunrise') {
    return day.sunrise;
  }
  const [prayer, kind] = splitTimeField(field);
  return day[prayer][kind];
}

export function replaceDayTime(
  day: EnteredPrayerDay,
  field: DayTimeField,
  time: WallClockTime | null,
): EnteredPrayerDay {
  if (field === 'sunrise') {
    return { ...day, sunrise: time };
  }
  const [prayer, kind] = splitTimeField(field);
  return { ...day, [prayer]: { ...day[prayer], [kind]: time } };
}

export function createDayFromFields(
  date: CalendarDate,
  getTime: (field: DayTimeField) => WallClockTime | null,
): EnteredPrayerDay {
  return {
    date,
    ...mapPrayers(prayer => ({
      adhan: getTime(`${prayer}.adhan`),
      iqamah: getTime(`${prayer}.iqamah`),
    })),
    sunrise: getTime('sunrise'),
  };
}

/** A row of calculated adhan times, as the editor shows a date on which nothing is entered. */
export function createPrefilledDay(
  { latitude, longitude, timeZone, hijriOffsetDays, calculation }: PrayerTimetable,
  date: CalendarDate,
): EnteredPrayerDay {
  const instants = calculatePrayerDay({
    date,
    latitude,
    longitude,
    timeZone,
    hijriOffsetDays,
    ...calculation,
  });
  return {
    date,
    ...mapPrayers(prayer => ({ adhan: getZonedTime(instants[prayer], timeZone), iqamah: null })),
    sunrise: null,
  };
}

export function getPublishedDay(timetable: PrayerTimetable, date: CalendarDate): EnteredPrayerDay {
  return (
    timetable.enteredDays.find(day => day.date === date) ?? createPrefilledDay(timetable, date)
  );
}
