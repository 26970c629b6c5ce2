import type { CalendarDate } from '../time/calendarDate';
import type { MinorUnits } from './money';

export const FEE_PATHS = {
  fees: '/organizations/:organizationId/fees',
  fee: '/organizations/:organizationId/fees/:id',
  revision: '/organizations/:organizationId/fees/:id/revision',
  stop: '/organizations/:organizationId/fees/:id/stop',
  preview: '/organizations/:organizationId/fee-preview',
  summary: '/organizations/:organizationId/fee-summary',
  charges: '/organizations/:organizationId/charges',
  charge: '/organizations/:organizationId/charges/:id',
  waiver: '/organizations/:organizationId/charges/:id/waiver',
  payments: '/organizations/:organizationId/payments',
  payment: '/organizations/:organizationId/payments/:id',
  reversal: '/organizations/:organizationId/payments/:id/reversal',
  receipt: '/organizations/:organizationId/payments/:id/receipt',
  studentCharges: '/organizations/:organizationId/students/:studentId/charges',
  familyCharges: '/organizations/:organizationId/family-charges',
} as const;

export const FEE_FREQUENCIES = ['monthly', 'termly', 'yearly', 'once'] as const;
export type FeeFrequency = (typeof FEE_FREQUENCIES)[number];

export const PAYMENT_METHODS = ['cash', 'transfer', 'card', 'cheque', 'other'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

/**
 * `upcoming` is unpaid for a period that has not begun. `cancelled` had a payment or a waiver before
 * it ceased to apply, as when a student who paid in advance leaves.
 */
export const CHARGE_STATUSES = [
  'overdue',
  'due',
  'upcoming',
  'paid',
  'waived',
  'cancelled',
] as const;
export type ChargeStatus = (typeof CHARGE_STATUSES)[number];

export interface FeeSchedule {
  frequency: FeeFrequency;
  /** 1 to 31. In a shorter month it means the last day. */
  dueDay: number;
  /** A date in the first period to bill. */
  billsFrom: CalendarDate;
}

export interface Fee extends FeeSchedule {
  id: string;
  classId: string;
  className: string;
  name: string;
  amount: MinorUnits;
  /** A period that starts after this date is not billed. */
  stoppedOn: CalendarDate | null;
}

/** What names a period to users. */
export interface BillingPeriodName {
  frequency: FeeFrequency;
  periodStart: CalendarDate;
  termName: string;
}

export interface FeePreviewPeriod extends BillingPeriodName {
  dueDate: CalendarDate;
  chargeCount: number;
  /** The charges whose due date has already passed. */
  overdueCount: number;
}

export interface FeeCharge extends BillingPeriodName {
  id: string;
  feeName: string;
  className: string;
  studentId: string;
  studentName: string;
  dueDate: CalendarDate;
  status: ChargeStatus;
  amount: MinorUnits;
  paidAmount: MinorUnits;
  /** What is left to pay: 0 once the charge is paid, waived or cancelled. */
  balance: MinorUnits;
}

export interface FeePayment {
  id: string;
  chargeId: string;
  studentName: string;
  feeName: string;
  receiptNumber: number;
  amount: MinorUnits;
  method: PaymentMethod;
  paidOn: CalendarDate;
  note: string;
  recorderName: string | null;
  reversedOn: CalendarDate | null;
  reversalReason: string;
}

export interface FeeChargeDetail extends FeeCharge {
  waivedOn: CalendarDate | null;
  waiverReason: string;
  /** Newest first, reversed ones included. */
  payments: FeePayment[];
}

export interface FeeSummary {
  feeCount: number;
  overdueAmount: MinorUnits;
  dueAmount: MinorUnits;
  /** In the school's current month. */
  collectedAmount: MinorUnits;
}
