import { buildPath, OUTLET_PATHS, type CalendarDate, type OrganizationSummary } from '@riwaq/core';
import { useFormatters } from './useFormatters';
import { useSharing } from './useSharing';

type ExportMonthPdf = (
  organization: Pick<OrganizationSummary, 'id' | 'name'>,
  date: CalendarDate,
) => Promise<void>;

/** Shares or downloads the one-page timetable of the month that contains `date`. */
export function useExportMonthPdf(): ExportMonthPdf {
  const { exportFile } = useSharing();
  const { language, timeFormat, formatDate } = useFormatters();

  return (organization, date) =>
    exportFile({
      path: buildPath(OUTLET_PATHS.monthPdf, { organizationId: organization.id }),
      params: { month: date.slice(0, 7), language, timeFormat },
      name: `${organization.name} ${formatDate(date, 'monthYear')}`,
      format: 'pdf',
    });
}
