import * as z from 'zod';
import {
  calendarDateSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  pageQuerySchema,
} from '../api/commonSchemas';
import { LANGUAGES } from '../locale/language';
import { schoolRecordNameSchema } from '../school/schoolSchemas';
import type { CalendarDate } from '../time/calendarDate';
import { CHARGE_STATUSES, FEE_FREQUENCIES, PAYMENT_METHODS } from './feeApi';
import type { MinorUnits } from './money';

const MAX_MINOR_UNITS = 100_000_000_000;

export const moneySchema = z
  .int('invalidAmount')
  .min(1, 'amountNotPositive')
  .max(MAX_MINOR_UNITS, 'amountTooLarge');

export const feePreviewSchema = z.object({
  classId: idSchema,
  frequency: z.enum(FEE_FREQUENCIES),
  dueDay: z.int().min(1).max(31),
  billsFrom: calendarDateSchema,
});
export type FeePreviewInput = z.infer<typeof feePreviewSchema>;

export const feeSchema = feePreviewSchema.extend({
  name: schoolRecordNameSchema,
  amount: moneySchema,
});
export type FeeInput = z.infer<typeof feeSchema>;

/** The class and the frequency identify a fee's charges, so they cannot change. */
export const feeRevisionSchema = feeSchema.pick({ name: true, amount: true, dueDay: true }).extend({
  /** Which existing charges take the new amount. One with a payment or a waiver never does. */
  repricing: z.enum(['none', 'upcoming', 'unpaid']),
});
export type FeeRevisionInput = z.infer<typeof feeRevisionSchema>;

export const feePaymentSchema = z.object({
  chargeId: idSchema,
  amount: moneySchema,
  method: z.enum(PAYMENT_METHODS),
  paidOn: calendarDateSchema,
  note: createTextSchema(200),
});
export type FeePaymentInput = z.infer<typeof feePaymentSchema>;

/** Adds the rules that depend on the charge's balance and the school's current date. */
export function limitFeePayment(balance: MinorUnits, today: CalendarDate): typeof feePaymentSchema {
  return feePaymentSchema.extend({
    amount: moneySchema.max(balance, 'amountAboveBalance'),
    paidOn: calendarDateSchema.refine(date => date <= today, 'futurePaymentDate'),
  });
}

/** A waiver or a reversal. */
export const feeAdjustmentSchema = z.object({ reason: createRequiredTextSchema(200) });
export type FeeAdjustmentInput = z.infer<typeof feeAdjustmentSchema>;

export const chargeListQuerySchema = pageQuerySchema.extend({
  query: createTextSchema(100).optional(),
  status: z.enum(CHARGE_STATUSES).optional(),
  classId: idSchema.optional(),
});
export type ChargeFilter = Omit<z.infer<typeof chargeListQuerySchema>, 'cursor'>;

export const chargeCursorSchema = z.tuple([calendarDateSchema, createTextSchema(1000), idSchema]);

export const paymentListQuerySchema = pageQuerySchema.extend({
  query: createTextSchema(100).optional(),
});

export const paymentCursorSchema = z.tuple([calendarDateSchema, z.int32()]);

export const receiptQuerySchema = z.object({ language: z.enum(LANGUAGES).default('en') });
