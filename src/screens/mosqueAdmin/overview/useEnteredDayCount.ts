import { countDaysBetween, type OrganizationDetail, type PortalOverview } from '@riwaq/core';
import { useToday } from '../../../hooks/useNow';

const LOW_TIMETABLE_DAY_COUNT = 21;

export interface OverviewProps {
  mosque: OrganizationDetail;
  overview: PortalOverview;
}

/** Counts the consecutive entered days from today. */
export function useEnteredDayCount({ mosque, overview: { lastEnteredDate } }: OverviewProps): {
  dayCount: number;
  isLow: boolean;
} {
  const today = useToday(mosque.timetable.timeZone);
  const dayCount = lastEnteredDate ? Math.max(0, countDaysBetween(today, lastEnteredDate) + 1) : 0;
  return { dayCount, isLow: dayCount <= LOW_TIMETABLE_DAY_COUNT };
}
