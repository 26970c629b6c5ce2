import { getDateParts, getTimeZoneCity, type CalendarDate } from '@riwaq/core';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsWide } from '../../../hooks/useIsWide';
import { useGetTimetableCoverageQuery } from '../../../services/timetableApi';
import { joinDetails } from '../../../utils/joinDetails';

/** "London time · entered until 15 January, calculated after that" */
export function useCoverageText(
  organizationId: string,
  timeZone: string,
  today: CalendarDate,
): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isWide = useIsWide();
  const coverage = useGetTimetableCoverageQuery(organizationId).currentData;
  const timeZoneNote = t('prayer.timeZoneNote', { city: getTimeZoneCity(timeZone) });

  if (!coverage) {
    return timeZoneNote;
  }
  const { enteredUntil } = coverage;
  if (!enteredUntil) {
    return joinDetails(isWide && timeZoneNote, t('timetable.coverage.none'));
  }
  const isThisYear = getDateParts(enteredUntil).year === getDateParts(today).year;
  const date = formatDate(enteredUntil, isThisYear ? 'dayMonth' : 'dayMonthYear');
  return isWide
    ? joinDetails(timeZoneNote, t('timetable.coverage.long', { date }))
    : t('timetable.coverage.short', { date });
}
