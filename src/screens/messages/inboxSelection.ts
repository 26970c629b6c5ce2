import {
  addCalendarDays,
  toInstant,
  type CalendarDate,
  type DateRange,
  type InboxFilters,
  type MessageType,
} from '@riwaq/core';
import { getDeviceTimeZone } from '../../utils/getDeviceTimeZone';

/** The state of the filter chips. */
export interface InboxSelection {
  isUnread: boolean;
  senderId: string | null;
  type: MessageType | null;
  dateRange: DateRange | null;
}

export const EMPTY_SELECTION: InboxSelection = {
  isUnread: false,
  senderId: null,
  type: null,
  dateRange: null,
};

function getStartOfDay(date: CalendarDate): string {
  return toInstant(date, '00:00', getDeviceTimeZone()).toISOString();
}

/** Holds only the filters that are set. */
export function toInboxFilters(
  { isUnread, senderId, type, dateRange }: InboxSelection,
  searchText: string,
): InboxFilters {
  const search = searchText.trim();
  return {
    ...(search && { search }),
    ...(isUnread && { isUnread }),
    ...(senderId && { senderId }),
    ...(type && { type }),
    ...(dateRange && {
      sentFrom: getStartOfDay(dateRange.startDate),
      sentBefore: getStartOfDay(addCalendarDays(dateRange.endDate, 1)),
    }),
  };
}
