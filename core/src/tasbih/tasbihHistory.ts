import { addCalendarDays, type CalendarDate } from '../time/calendarDate';
import type { TasbihCounter } from './tasbihCounter';

type CounterHistory = Pick<TasbihCounter, 'countsByDate'>;

export function sumTasbihCounts(counters: CounterHistory[], dates: CalendarDate[]): number {
  return counters
    .flatMap(({ countsByDate }) => dates.map(date => countsByDate[date] ?? 0))
    .reduce((sum, count) => sum + count, 0);
}

/** In ascending order. */
export function listTasbihDates(counters: CounterHistory[]): CalendarDate[] {
  return [...new Set(counters.flatMap(({ countsByDate }) => Object.keys(countsByDate)))].sort();
}

/** Consecutive days with a count, up to `today`, or up to yesterday while `today` has none yet. */
export function countTasbihStreakDays(counters: CounterHistory[], today: CalendarDate): number {
  const countedDates = new Set(listTasbihDates(counters));
  const lastDate = countedDates.has(today) ? today : addCalendarDays(today, -1);
  let dayCount = 0;
  while (countedDates.has(addCalendarDays(lastDate, -dayCount))) {
    dayCount += 1;
  }
  return dayCount;
}
