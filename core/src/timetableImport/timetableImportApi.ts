import type { CalendarDate, DateRange } from '../time/calendarDate';

export const TIMETABLE_IMPORT_PATHS = {
  status: '/organizations/:organizationId/prayer-timetable/imports',
  /** PUT publishes the import, and DELETE undoes it. */
  import: '/organizations/:organizationId/prayer-timetable/imports/:importId',
} as const;

export interface PublishedTimetableImport extends DateRange {
  id: string;
  /** Empty for pasted cells. */
  fileName: string;
  dayCount: number;
  publishedAt: string;
}

export interface TimetableImportStatus {
  /** Every date that an import would replace. */
  enteredDates: CalendarDate[];
  latestImport: PublishedTimetableImport | null;
}
