import {
  addCalendarDays,
  getMonthRange,
  getPublishedDay,
  listDates,
  type CalendarDate,
  type DateRange,
  type EnteredPrayerDay,
  type PrayerTimetable,
} from '@riwaq/core';
import { useMemo } from 'react';
import type { QueryState } from '../../../components/states/QueryView';
import { useMembership } from '../../../hooks/useCurrentUser';
import { useToday } from '../../../hooks/useNow';
import { useGetPrayerTimetableQuery } from '../../../services/organizationsApi';

/** What every part of the editor and of the rules screen works on. */
export interface AdminTimetable {
  organizationId: string;
  today: CalendarDate;
  /** Holds the entered days of this month and the next twelve. */
  timetable: PrayerTimetable;
  /** The published or calculated times of the year from today. */
  upcomingDays: EnteredPrayerDay[];
}

function getUpcomingRange(today: CalendarDate): DateRange {
  return { startDate: getMonthRange(today).startDate, endDate: getMonthRange(today, 12).endDate };
}

export function useAdminTimetable(organizationId: string): QueryState<AdminTimetable> {
  const today = useToday(useMembership(organizationId).timeZone);
  const query = useGetPrayerTimetableQuery({ organizationId, ...getUpcomingRange(today) });
  const timetable = query.currentData;

  const currentData = useMemo(() => {
    const dates = listDates({ startDate: today, endDate: addCalendarDays(today, 364) });
    return (
      timetable && {
        organizationId,
        today,
        timetable,
        upcomingDays: dates.map(date => getPublishedDay(timetable, date)),
      }
    );
  }, [organizationId, today, timetable]);
  return { ...query, currentData };
}

/** Also loads the month after `monthDate`, into which a repeated edit can run. */
export function useMonthTimetable(
  organizationId: string,
  today: CalendarDate,
  monthDate: CalendarDate,
): QueryState<PrayerTimetable> {
  const upcomingRange = getUpcomingRange(today);
  const { startDate } = getMonthRange(monthDate);
  const { endDate } = getMonthRange(monthDate, 1);
  const isUpcoming = upcomingRange.startDate <= startDate && endDate <= upcomingRange.endDate;
  return useGetPrayerTimetableQuery({
    organizationId,
    ...(isUpcoming ? upcomingRange : { startDate, endDate }),
  });
}
