import { countDaysBetween, getZonedDate, getZonedTime } from '@riwaq/core';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useNow';
import { DEVICE_TIME_ZONE } from '../../utils/deviceTimeZone';

const MAX_DAYS_WITHOUT_YEAR = 300;

/** 11:05, Yesterday, 4 Jan or 4 January 2026. */
export function useSentTimeLabel(sentAt: string): string {
  const { formatTime, formatRelativeDate } = useFormatters();
  const today = useToday(DEVICE_TIME_ZONE);
  const sentDate = getZonedDate(new Date(sentAt), DEVICE_TIME_ZONE);
  if (sentDate === today) {
    return formatTime(getZonedTime(new Date(sentAt), DEVICE_TIME_ZONE));
  }
  const needsYear = countDaysBetween(sentDate, today) > MAX_DAYS_WITHOUT_YEAR;
  return formatRelativeDate(sentDate, today, needsYear ? 'dayMonthYear' : 'dayMonthShort');
}
