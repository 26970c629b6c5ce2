import { getZonedDate, getZonedTime } from '@riwaq/core';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useNow';
import { getDeviceTimeZone } from '../../utils/getDeviceTimeZone';

/** 11:05, Yesterday, 4 Jan or 4 January 2026. */
export function useSentTimeLabel(sentAt: string): string {
  const { formatTime, formatRelativeDate } = useFormatters();
  const timeZone = getDeviceTimeZone();
  const today = useToday(timeZone);
  const sentDate = getZonedDate(new Date(sentAt), timeZone);
  if (sentDate === today) {
    return formatTime(getZonedTime(new Date(sentAt), timeZone));
  }
  return formatRelativeDate(sentDate, today, 'dayMonthShort');
}
