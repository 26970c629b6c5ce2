import {
  addCalendarDays,
  countDaysBetween,
  getLaterDate,
  type CalendarDate,
} from '../time/calendarDate';
import type { LibraryLoan } from './libraryApi';

export const DEFAULT_LOAN_DAY_COUNT = 14;

/** 0 until the day after the due date, and for a closed loan. */
export function countLoanOverdueDays(
  loan: Pick<LibraryLoan, 'dueDate' | 'closedOn'>,
  today: CalendarDate,
): number {
  return loan.closedOn === null ? Math.max(0, countDaysBetween(loan.dueDate, today)) : 0;
}

/** A renewal runs from the due date, or from `today` once that has passed. */
export function proposeRenewalDate(dueDate: CalendarDate, today: CalendarDate): CalendarDate {
  return addCalendarDays(getLaterDate(dueDate, today), DEFAULT_LOAN_DAY_COUNT);
}
