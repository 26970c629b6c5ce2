import {
  addCalendarDays,
  CACHED_DAY_COUNT,
  getZonedDate,
  type DateRange,
  type OrganizationSummary,
} from '@riwaq/core';
import { currentUserApi } from '../services/currentUserApi';

/** The dates whose entered rows the device holds for `followedMosque`. */
export function useStoredDateRange(
  followedMosque: OrganizationSummary | undefined,
): DateRange | undefined {
  const { data: follows } = currentUserApi.endpoints.getFollowedOrganizations.useQueryState();
  if (!follows || !followedMosque) {
    return undefined;
  }
  const fetchDate = getZonedDate(new Date(follows.fetchedAt), followedMosque.timetable.timeZone);
  return {
    startDate: addCalendarDays(fetchDate, -1),
    endDate: addCalendarDays(fetchDate, CACHED_DAY_COUNT),
  };
}
