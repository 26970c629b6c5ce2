import type { MinorUnits } from '../fees/money';
import type { CalendarDate } from '../time/calendarDate';

export const LIBRARY_PATHS = {
  overview: '/organizations/:organizationId/library',
  label: '/organizations/:organizationId/library/labels/:kind/:id',
  items: '/organizations/:organizationId/library/items',
  item: '/organizations/:organizationId/library/items/:id',
  acquisitions: '/organizations/:organizationId/library/acquisitions',
  acquisition: '/organizations/:organizationId/library/acquisitions/:id',
  loans: '/organizations/:organizationId/library/loans',
  loan: '/organizations/:organizationId/library/loans/:id',
  renewal: '/organizations/:organizationId/library/loans/:id/renewal',
  outcome: '/organizations/:organizationId/library/loans/:id/outcome',
  studentLoans: '/organizations/:organizationId/students/:studentId/loans',
} as const;

export const LIBRARY_LABEL_KINDS = ['categories', 'locations'] as const;
export type LibraryLabelKind = (typeof LIBRARY_LABEL_KINDS)[number];

export const ACQUISITION_SOURCES = ['purchase', 'donation'] as const;
export type AcquisitionSource = (typeof ACQUISITION_SOURCES)[number];

export const LOAN_OUTCOMES = ['returned', 'lost'] as const;
export type LoanOutcome = (typeof LOAN_OUTCOMES)[number];

/** A category or a location. */
export interface LibraryLabel {
  id: string;
  name: string;
  itemCount: number;
}

export interface LibraryOverview extends Record<LibraryLabelKind, LibraryLabel[]> {
  itemCount: number;
  loanedCount: number;
  overdueCount: number;
}

export interface LibraryItem {
  id: string;
  title: string;
  author: string;
  categoryId: string | null;
  locationId: string | null;
  /** Acquired and not lost. */
  copyCount: number;
  availableCount: number;
}

export interface LibraryAcquisition {
  id: string;
  itemId: string;
  title: string;
  acquiredOn: CalendarDate;
  copyCount: number;
  source: AcquisitionSource;
  /** The seller or the donor. */
  supplier: string;
  /** For all the copies. */
  cost: MinorUnits | null;
}

export interface LibraryLoan {
  id: string;
  itemId: string;
  title: string;
  author: string;
  studentId: string;
  studentName: string;
  lentOn: CalendarDate;
  dueDate: CalendarDate;
  renewalCount: number;
  /** Both are null while the student has the copy. */
  closedOn: CalendarDate | null;
  outcome: LoanOutcome | null;
}

export interface LibraryItemDetail extends LibraryItem {
  acquisitions: LibraryAcquisition[];
  /** Every open loan by due date, then the latest closed ones. */
  loans: LibraryLoan[];
}
