import { toEventSchedule, type CommunityEvent } from '@riwaq/core';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useNow';

interface EventTimeTexts {
  /** Today, or Saturday 9 January */
  dateText: string;
  /** 20:00 on the day itself, and otherwise Sat 20:00 */
  startText: string;
  /** 20:00 – 21:15, with the last date if the event ends on a later one */
  rangeText: string;
}

export function useEventTimeTexts(event: CommunityEvent): EventTimeTexts {
  const { t } = useTranslation();
  const { formatDate, formatInstant, formatRelativeDate, formatTime } = useFormatters();
  const today = useToday(event.timeZone);
  const { startDate, startTime, endDate, endTime } = toEventSchedule(event, event.timeZone);
  const start = formatTime(startTime);
  const end = endDate ? formatInstant(event.endsAt, event.timeZone) : formatTime(endTime);

  return {
    dateText: formatRelativeDate(startDate, today, 'weekdayDayMonth'),
    startText: startDate === today ? start : `${formatDate(startDate, 'weekdayShort')} ${start}`,
    rangeText: t('events.timeRange', { start, end }),
  };
}
