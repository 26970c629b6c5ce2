import type { Coordinates } from '../geography/coordinates';
import type { CalendarDate, DateRange } from '../time/calendarDate';
import type { WallClockTime } from '../time/wallClockTime';

export const PRAYERS = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export type Prayer = (typeof PRAYERS)[number];

/** The five prayers and sunrise, in the order of the day. */
export const DAILY_TIMES = ['fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export type DailyTime = (typeof DAILY_TIMES)[number];

/** The adhan library's method names, and `Malaysia`. */
export const CALCULATION_METHODS = [
  'MuslimWorldLeague',
  'MoonsightingCommittee',
  'NorthAmerica',
  'Egyptian',
  'Karachi',
  'UmmAlQura',
  'Dubai',
  'Kuwait',
  'Qatar',
  'Singapore',
  'Malaysia',
  'Tehran',
  'Turkey',
] as const;
export type CalculationMethodName = (typeof CALCULATION_METHODS)[number];

export const ASR_SCHOOLS = ['standard', 'hanafi'] as const;
type AsrSchool = (typeof ASR_SCHOOLS)[number];

export const HIGH_LATITUDE_RULES = [
  'automatic',
  'twilightAngle',
  'seventhOfTheNight',
  'middleOfTheNight',
] as const;
type HighLatitudeRuleName = (typeof HIGH_LATITUDE_RULES)[number];

export interface CalculationSettings {
  method: CalculationMethodName;
  asrSchool: AsrSchool;
  highLatitudeRule?: HighLatitudeRuleName;
  offsetMinutes?: Partial<Record<DailyTime, number>>;
}

export interface PrayerEntry {
  adhan: WallClockTime | null;
  iqamah: WallClockTime | null;
}

/** One row of an admin's table. A prayer with neither time is not listed on that date. */
export interface EnteredPrayerDay extends Record<Prayer, PrayerEntry> {
  date: CalendarDate;
  sunrise: WallClockTime | null;
}

/** Applies from `startDate` until the next rule for the same prayer starts. */
export type IqamahRule = { prayer: Prayer; startDate: CalendarDate } & (
  | { kind: 'fixed'; time: WallClockTime }
  | { kind: 'offset'; offsetMinutes: number; roundingMinutes: 5 | 10 | 15 | null }
);

export interface JumuahSchedule {
  startDate: CalendarDate;
  endDate: CalendarDate | null;
  times: WallClockTime[];
}

/** A prayer such as Eid or taraweeh, held at `times` on every date of the range. */
export interface SpecialPrayer extends DateRange {
  id: string;
  name: string;
  times: WallClockTime[];
}

/** Everything that is needed to resolve the prayer times of one location. */
export interface PrayerTimetable extends Coordinates {
  timeZone: string;
  calculation: CalculationSettings;
  hijriOffsetDays: number;
  /** Only the rows within the date range that was requested from the server. */
  enteredDays: EnteredPrayerDay[];
  iqamahRules: IqamahRule[];
  jumuahSchedules: JumuahSchedule[];
  specialPrayers: SpecialPrayer[];
  updatedAt: string | null;
}

/** `time` is for display and is never converted. `instant` is for countdowns and reminders. */
export interface ScheduledTime {
  time: WallClockTime;
  instant: Date;
}

export interface ResolvedPrayer {
  adhan: ScheduledTime | null;
  iqamah: ScheduledTime | null;
}

/** What every screen and outlet shows for one date. */
export interface PrayerDay extends Record<Prayer, ResolvedPrayer> {
  date: CalendarDate;
  source: 'entered' | 'calculated';
  sunrise: ScheduledTime;
  /** Calculated times that come from a high-latitude rule instead of the sun's position. */
  estimatedTimes: DailyTime[];
  /** In ascending order. Empty except on Friday. */
  jumuahSessions: ScheduledTime[];
  specialPrayers: SpecialPrayer[];
}

export function mapPrayers<Value>(getValue: (prayer: Prayer) => Value): Record<Prayer, Value> {
  return {
    fajr: getValue('fajr'),
    dhuhr: getValue('dhuhr'),
    asr: getValue('asr'),
    maghrib: getValue('maghrib'),
    isha: getValue('isha'),
  };
}
