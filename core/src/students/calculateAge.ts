import { getDateParts, type CalendarDate } from '../time/calendarDate';

/** In whole years. */
export function calculateAge(dateOfBirth: CalendarDate, today: CalendarDate): number {
  const hasHadBirthday = today.slice(5) >= dateOfBirth.slice(5);
  return getDateParts(today).year - getDateParts(dateOfBirth).year - (hasHadBirthday ? 0 : 1);
}
