import { formatCalendarDate } from '../locale/formatDates';
import type { Language } from '../locale/language';
import { addCalendarDays } from '../time/calendarDate';

export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const REFERENCE_MONDAY = '2024-01-01';

export function formatWeekday(
  weekday: number,
  style: 'weekday' | 'weekdayShort',
  language: Language,
): string {
  const name = formatCalendarDate(addCalendarDays(REFERENCE_MONDAY, weekday - 1), style, language);
  // Arabic has no abbreviations, so its calendars drop the article.
  return style === 'weekdayShort' ? name.replace(/^ال/, '') : name;
}
