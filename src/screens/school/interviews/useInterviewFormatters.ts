import type { CalendarDate, InterviewTime } from '@riwaq/core';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../../../hooks/useCurrentUser';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useNow';

interface InterviewFormatters {
  /** 10:00 – 10:10 */
  formatTimeRange(time: InterviewTime): string;
  /** Tomorrow, 10:00 */
  formatStart(time: InterviewTime): string;
  /** Tomorrow, or Saturday 16 January */
  formatDay(date: CalendarDate): string;
}

export function useInterviewFormatters(organizationId: string): InterviewFormatters {
  const { t } = useTranslation();
  const { formatTime, formatInstant, formatRelativeDate } = useFormatters();
  const { timeZone } = useMembership(organizationId);
  const today = useToday(timeZone);
  return {
    formatTimeRange: ({ startTime, endTime }) =>
      t('schedule.range', { start: formatTime(startTime), end: formatTime(endTime) }),
    formatStart: ({ startsAt }) => formatInstant(startsAt, timeZone),
    formatDay: date => formatRelativeDate(date, today, 'weekdayDayMonth'),
  };
}
