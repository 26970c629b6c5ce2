import {
  normalizeSearchText,
  type CalendarDate,
  type FeePayment,
  type FeePaymentInput,
} from '@riwaq/core';
import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Database,
} from '../../database/queries';
import { toSearchPatterns } from '../../database/toSearchPatterns';
import type { OrganizationAccess } from '../../http/authorization';
import { PAGE_SIZE } from '../../http/pagination';

const SELECT_PAYMENTS = `
  SELECT payments.id, charge_id AS "chargeId", students.name AS "studentName",
         fees.name AS "feeName", receipt_number AS "receiptNumber", payments.amount, method,
         paid_on AS "paidOn", note, users.name AS "recorderName", reversed_on AS "reversedOn",
         reversal_reason AS "reversalReason"
  FROM fee_payments AS payments
  JOIN fee_charges ON fee_charges.id = charge_id
  JOIN fees ON fees.id = fee_id
  JOIN students ON students.id = student_id
  LEFT JOIN users ON users.id = recorded_by`;

/** Newest first. `query` is part of a student's name, or a receipt number. */
export function listPayments(
  database: Database,
  organizationId: string,
  query: string,
  beforeSortKey: [paidOn: CalendarDate, receiptNumber: number] | undefined,
): Promise<FeePayment[]> {
  return queryRows(
    database,
    `${SELECT_PAYMENTS}
     WHERE payments.organization_id = $1
       AND (search_name LIKE ALL($2) OR receipt_number::text = ltrim($3, '0'))
       AND ($4::date IS NULL OR (paid_on, receipt_number) < ($4, $5))
     ORDER BY paid_on DESC, receipt_number DESC
     LIMIT ${PAGE_SIZE + 1}`,
    [
      organizationId,
      toSearchPatterns(query),
      normalizeSearchText(query),
      beforeSortKey?.[0],
      beforeSortKey?.[1],
    ],
  );
}

export function listPaymentsByCharge(database: Database, chargeId: string): Promise<FeePayment[]> {
  return queryRows(
    database,
    `${SELECT_PAYMENTS} WHERE charge_id = $1 ORDER BY receipt_number DESC`,
    [chargeId],
  );
}

export function findPayment(
  database: Database,
  organizationId: string,
  paymentId: string,
): Promise<FeePayment | undefined> {
  return queryOptionalRow(
    database,
    `${SELECT_PAYMENTS} WHERE payments.organization_id = $1 AND payments.id = $2`,
    [organizationId, paymentId],
  );
}

/** Takes the school's next receipt number, and adds the amount to the charge's paid_amount. */
export async function insertPayment(
  database: Database,
  { organizationId, userId }: OrganizationAccess,
  paymentId: string,
  { chargeId, amount, method, paidOn, note }: FeePaymentInput,
): Promise<void> {
  await executeStatement(
    database,
    `WITH credited_charge AS (
       UPDATE fee_charges SET paid_amount = paid_amount + $4 WHERE id = $3
     )
     INSERT INTO fee_payments (organization_id, id, charge_id, amount, method, paid_on, note,
                               recorded_by, receipt_number)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8,
             (SELECT coalesce(max(receipt_number), 0) + 1 FROM fee_payments WHERE organization_id = $1))`,
    [organizationId, paymentId, chargeId, amount, method, paidOn, note, userId],
  );
}

/** Subtracts the amount from the charge's paid_amount, unless the payment is already reversed. */
export async function markPaymentReversed(
  database: Database,
  paymentId: string,
  today: CalendarDate,
  reason: string,
): Promise<void> {
  await executeStatement(
    database,
    `WITH reversed_payment AS (
       UPDATE fee_payments SET reversed_on = $2, reversal_reason = $3
       WHERE id = $1 AND reversed_on IS NULL
       RETURNING charge_id, amount
     )
     UPDATE fee_charges SET paid_amount = paid_amount - reversed_payment.amount
     FROM reversed_payment WHERE id = charge_id`,
    [paymentId, today, reason],
  );
}
