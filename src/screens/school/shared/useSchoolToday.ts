import type { CalendarDate } from '@riwaq/core';
import { useMembership } from '../../../hooks/useCurrentUser';
import { useToday } from '../../../hooks/useNow';

/** The current date in the school's time zone. */
export function useSchoolToday(organizationId: string): CalendarDate {
  return useToday(useMembership(organizationId).timeZone);
}
