import { getEarlierDate, getLaterDate, type DateRange, type PrayerTimetable } from '@riwaq/core';
import type { QueryState } from '../../../components/states/QueryView';
import { useFollowedOrganization } from '../../../hooks/useCurrentUser';
import { useStoredDateRange } from '../../../hooks/useStoredDateRange';
import { useGetPrayerTimetableQuery } from '../../../services/organizationsApi';
import { selectIsOffline } from '../../../store/connectionSlice';
import { useAppSelector } from '../../../store/storeHooks';

/** The range is the part of the month for which `timetable` holds the entered rows. */
export interface MonthTimetable extends DateRange {
  timetable: PrayerTimetable;
}

function useStoredMonthTimetable(
  organizationId: string,
  month: DateRange,
): MonthTimetable | undefined {
  const mosque = useFollowedOrganization(organizationId);
  const storedRange = useStoredDateRange(mosque);
  if (!mosque || !storedRange) {
    return undefined;
  }
  const startDate = getLaterDate(month.startDate, storedRange.startDate);
  const endDate = getEarlierDate(month.endDate, storedRange.endDate);
  return startDate <= endDate ? { timetable: mosque.timetable, startDate, endDate } : undefined;
}

/** The whole `month`, or its days that are stored on the device when the server is unavailable. */
export function useMonthTimetable(
  organizationId: string,
  month: DateRange,
): QueryState<MonthTimetable> {
  const query = useGetPrayerTimetableQuery({ organizationId, ...month });
  const storedTimetable = useStoredMonthTimetable(organizationId, month);
  const isOffline = useAppSelector(selectIsOffline);

  if (query.currentData) {
    return { ...query, currentData: { timetable: query.currentData, ...month } };
  }
  return { ...query, currentData: isOffline || query.error ? storedTimetable : undefined };
}
