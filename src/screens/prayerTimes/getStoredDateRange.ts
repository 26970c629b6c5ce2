import { addCalendarDays, CACHED_DAY_COUNT, getZonedDate, type DateRange } from '@riwaq/core';

/** The dates whose entered rows a followed mosque's timetable holds, if fetched at `fetchedAt`. */
export function getStoredDateRange(fetchedAt: Date, timeZone: string): DateRange {
  const fetchDate = getZonedDate(fetchedAt, timeZone);
  return {
    startDate: addCalendarDays(fetchDate, -1),
    endDate: addCalendarDays(fetchDate, CACHED_DAY_COUNT),
  };
}
