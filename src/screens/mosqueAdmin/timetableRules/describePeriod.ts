import type { JumuahSchedule } from '@riwaq/core';
import { t } from 'i18next';
import type { Formatters } from '../../../hooks/useFormatters';

export function describePeriod(
  { startDate, endDate }: Pick<JumuahSchedule, 'startDate' | 'endDate'>,
  { formatDate }: Formatters,
): string {
  const date = formatDate(startDate, 'dayMonthYear');
  if (!endDate) {
    return t('timetable.rules.from', { date });
  }
  if (endDate === startDate) {
    return date;
  }
  const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  return t('timetable.rules.between', {
    startDate: isSameYear ? formatDate(startDate) : date,
    endDate: formatDate(endDate, 'dayMonthYear'),
  });
}
