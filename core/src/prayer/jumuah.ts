import { addCalendarDays, FRIDAY, getWeekday, type CalendarDate } from '../time/calendarDate';
import type { WallClockTime } from '../time/wallClockTime';
import { findLatestStarted } from './findLatestStarted';
import type { DailyTime, JumuahSchedule, PrayerDay } from './prayerTypes';

interface UpcomingJumuah {
  date: CalendarDate;
  /** In ascending order. Empty when no schedule covers `date`. */
  times: WallClockTime[];
}

/** The first Friday on or after `fromDate`. Of overlapping schedules, the later start applies. */
export function getUpcomingJumuah(
  schedules: JumuahSchedule[],
  fromDate: CalendarDate,
): UpcomingJumuah {
  const date = addCalendarDays(fromDate, (FRIDAY - getWeekday(fromDate) + 7) % 7);
  const unexpiredSchedules = schedules.filter(({ endDate }) => endDate === null || date <= endDate);
  const times = findLatestStarted(unexpiredSchedules, date)?.times ?? [];
  return { date, times: [...times].sort() };
}

export function isReplacedByJumuah(day: PrayerDay, name: DailyTime): boolean {
  return name === 'dhuhr' && day.jumuahSessions.length > 0;
}
