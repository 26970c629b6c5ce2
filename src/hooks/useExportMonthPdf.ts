import {
  buildPath,
  OUTLET_PATHS,
  type CalendarDate,
  type OrganizationSummary,
  type OutletOptions,
} from '@riwaq/core';
import { useFormatters } from './useFormatters';
import { useSharing } from './useSharing';

type ExportMonthPdf = (
  organization: Pick<OrganizationSummary, 'id' | 'name'>,
  date: CalendarDate,
) => Promise<void>;

/** Exports the one-page timetable of the month of `date`. `options` default to the user's settings. */
export function useExportMonthPdf(options?: OutletOptions): ExportMonthPdf {
  const { exportFile } = useSharing();
  const { language, timeFormat, formatDate } = useFormatters();

  return (organization, date) =>
    exportFile({
      path: buildPath(OUTLET_PATHS.monthPdf, { organizationId: organization.id }),
      params: { month: date.slice(0, 7), language, timeFormat, ...options },
      name: `${organization.name} ${formatDate(date, 'monthYear')}`,
      format: 'pdf',
    });
}
