import { formatCalendarDate, type DateRange, type Language } from '@riwaq/core';

export function formatReportPeriod({ startDate, endDate }: DateRange, language: Language): string {
  return [startDate, endDate]
    .map(date => formatCalendarDate(date, 'dayMonthYear', language))
    .join(' – ');
}
