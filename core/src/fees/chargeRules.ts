import { formatCalendarDate } from '../locale/formatDates';
import type { Language } from '../locale/language';
import type { CalendarDate } from '../time/calendarDate';
import type { BillingPeriodName, ChargeStatus, FeeCharge } from './feeApi';
import type { MinorUnits } from './money';

/** The statuses that count towards what a family owes now. */
export const OWED_CHARGE_STATUSES: readonly ChargeStatus[] = ['overdue', 'due'];

export function sumChargeBalances(
  charges: readonly Pick<FeeCharge, 'status' | 'balance'>[],
  statuses: readonly ChargeStatus[],
): MinorUnits {
  return charges
    .filter(charge => statuses.includes(charge.status))
    .reduce((total, charge) => total + charge.balance, 0);
}

/** "January 2027" or "Spring term" */
export function formatBillingPeriod(
  { frequency, periodStart, termName }: BillingPeriodName,
  language: Language,
): string {
  return frequency === 'termly' || frequency === 'yearly'
    ? termName
    : formatCalendarDate(periodStart, 'monthYear', language);
}

/** "00042" */
export function formatReceiptNumber(receiptNumber: number): string {
  return String(receiptNumber).padStart(5, '0');
}

/** The rules of a payment that depend on its charge's balance and the school's date. */
export function findPaymentIssue(
  payment: { amount: MinorUnits; paidOn: CalendarDate },
  balance: MinorUnits,
  today: CalendarDate,
): { path: 'amount' | 'paidOn'; messageKey: string } | undefined {
  if (payment.amount > balance) {
    return { path: 'amount', messageKey: 'amountAboveBalance' };
  }
  return payment.paidOn > today ? { path: 'paidOn', messageKey: 'futurePaymentDate' } : undefined;
}
