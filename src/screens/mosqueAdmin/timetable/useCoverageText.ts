import { getDateParts, type CalendarDate } from '@riwaq/core';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsWide } from '../../../hooks/useIsWide';
import { useGetTimetableCoverageQuery } from '../../../services/timetableApi';
import { joinDetails } from '../../../utils/joinDetails';

/** "Europe/London · entered until 15 January, calculated after that" */
export function useCoverageText(
  organizationId: string,
  timeZone: string,
  today: CalendarDate,
): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isWide = useIsWide();
  const coverage = useGetTimetableCoverageQuery(organizationId).currentData;

  if (!coverage) {
    return timeZone;
  }
  const { enteredUntil } = coverage;
  if (!enteredUntil) {
    return joinDetails(isWide && timeZone, t('timetable.coverage.none'));
  }
  const isThisYear = getDateParts(enteredUntil).year === getDateParts(today).year;
  const date = formatDate(enteredUntil, isThisYear ? 'dayMonth' : 'dayMonthYear');
  return isWide
    ? joinDetails(timeZone, t('timetable.coverage.long', { date }))
    : t('timetable.coverage.short', { date });
}
