/** Each takes `format` and `language` in its query. A student's report card is always a PDF. */
export const SCHOOL_REPORT_PATHS = {
  reportCards: '/organizations/:organizationId/reports/report-cards',
  attendance: '/organizations/:organizationId/reports/attendance',
  examResults: '/organizations/:organizationId/reports/exam-results',
  feeArrears: '/organizations/:organizationId/reports/fee-arrears',
  studentReportCard: '/organizations/:organizationId/students/:studentId/report-card',
} as const;

export const REPORT_FORMATS = ['json', 'csv', 'pdf'] as const;
export type ReportFormat = (typeof REPORT_FORMATS)[number];

/** A table is limited only as a PDF, whose layout holds every row in memory. */
export const MAX_PDF_ROW_COUNT = 2500;
export const MAX_PDF_REPORT_CARD_COUNT = 100;

export interface ReportFigure {
  label: string;
  text: string;
}

export interface ReportColumn {
  title: string;
  kind: 'text' | 'figure';
  /** The column's share of the table's width. */
  flex: number;
}

export interface ReportCell {
  /** For the screen and the PDF: "£30.50". */
  text: string;
  /** For the CSV: 30.5. Null is a blank cell. */
  value: string | number | null;
}

export interface ReportRow {
  studentId: string;
  /** One per column. The first is the student's name and the last is the row's result. */
  cells: ReportCell[];
}

export interface ReportScope {
  /** "Hifz 1 · Section A" or "All sections". */
  sectionTitle: string;
  /** The dates, term or exam that the report covers. */
  period: string;
}

/** The one source of a report's preview, CSV and PDF. Its texts are in the requested language. */
export interface ReportTable extends ReportScope {
  title: string;
  figures: ReportFigure[];
  columns: ReportColumn[];
  rows: ReportRow[];
}
