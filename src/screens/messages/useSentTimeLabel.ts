import { countDaysBetween, getZonedDate, getZonedTime } from '@riwaq/core';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useNow';
import { getDeviceTimeZone } from '../../utils/getDeviceTimeZone';

const MAX_DAYS_WITHOUT_YEAR = 300;

/** 11:05, Yesterday, 4 Jan or 4 January 2026. */
export function useSentTimeLabel(sentAt: string): string {
  const { formatTime, formatRelativeDate } = useFormatters();
  const timeZone = getDeviceTimeZone();
  const today = useToday(timeZone);
  const sentDate = getZonedDate(new Date(sentAt), timeZone);
  if (sentDate === today) {
    return formatTime(getZonedTime(new Date(sentAt), timeZone));
  }
  const needsYear = countDaysBetween(sentDate, today) > MAX_DAYS_WITHOUT_YEAR;
  return formatRelativeDate(sentDate, today, needsYear ? 'dayMonthYear' : 'dayMonthShort');
}
