import type { EnteredPrayerDay } from '../prayer/prayerTypes';
import type { CalendarDate } from '../time/calendarDate';

export const PRAYER_TIMETABLE_PATHS = {
  coverage: '/organizations/:organizationId/prayer-timetable/coverage',
  days: '/organizations/:organizationId/prayer-timetable/days',
  settings: '/organizations/:organizationId/prayer-timetable/settings',
  /** A PUT replaces the rule at `startDate`, if there is one. Its body may hold another date. */
  iqamahRule: '/organizations/:organizationId/prayer-timetable/iqamah-rules/:prayer/:startDate',
  /** A PUT replaces the schedule at `startDate`, if there is one. Its body may hold another date. */
  jumuahSchedule: '/organizations/:organizationId/prayer-timetable/jumuah-schedules/:startDate',
  specialPrayer: '/organizations/:organizationId/prayer-timetable/special-prayers/:specialPrayerId',
} as const;

export const MAX_JUMUAH_SESSION_COUNT = 4;
export const MAX_SPECIAL_PRAYER_SESSION_COUNT = 6;
export const MAX_CALCULATION_OFFSET_MINUTES = 60;

export interface PrayerTimetableCoverage {
  /** The last of the consecutive entered days that start today. Null when today is calculated. */
  enteredUntil: CalendarDate | null;
}

export interface PrayerDayChanges {
  enteredDays: EnteredPrayerDay[];
  /** Dates whose entered row is deleted. */
  calculatedDates: CalendarDate[];
}
