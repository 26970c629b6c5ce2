import { formatCalendarDate } from '../locale/formatDates';
import type { Language } from '../locale/language';
import { formatTermName } from '../school/schoolRules';
import type { BillingPeriodName, FeeCharge } from './feeApi';
import type { MinorUnits } from './money';

function isOwed({ status }: FeeCharge): boolean {
  return status === 'overdue' || status === 'due';
}

/** What is owed now, which leaves out periods that have not begun. */
export function sumOwedBalance(charges: readonly FeeCharge[]): MinorUnits {
  return charges.filter(isOwed).reduce((total, charge) => total + charge.balance, 0);
}

/** `charges` is in due date order. `settled` is returned newest first. */
export function groupCharges(
  charges: readonly FeeCharge[],
): Record<'owed' | 'upcoming' | 'settled', FeeCharge[]> {
  return {
    owed: charges.filter(isOwed),
    upcoming: charges.filter(charge => charge.status === 'upcoming'),
    settled: charges.filter(charge => charge.balance === 0).reverse(),
  };
}

/** "January 2027" or "Spring term 2027" */
export function formatBillingPeriod(
  { frequency, periodStart, termName }: BillingPeriodName,
  language: Language,
): string {
  return frequency === 'termly' || frequency === 'yearly'
    ? formatTermName({ name: termName, startDate: periodStart })
    : formatCalendarDate(periodStart, 'monthYear', language);
}

/** "00042" */
export function formatReceiptNumber(receiptNumber: number): string {
  return String(receiptNumber).padStart(5, '0');
}
