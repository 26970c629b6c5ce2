import { calendarDateSchema, type CalendarDate } from '@riwaq/core';
import { useSchoolToday } from '../shared/useSchoolToday';

/** A route's date parameter, or the school's today if it is missing or invalid. */
export function useDateParam(organizationId: string, date: string | undefined): CalendarDate {
  const today = useSchoolToday(organizationId);
  return calendarDateSchema.safeParse(date).data ?? today;
}
