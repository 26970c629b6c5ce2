import {
  getMonthRange,
  type CalendarDate,
  type Fee,
  type FeeInput,
  type FeeRevisionInput,
  type FeeSummary,
  type SchoolRecordKey,
} from '@riwaq/core';
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
} from '../../database/queries';
import type { UpsertResult } from '../school/setupQueries';

/** Omits the fees of removed classes, whose charges remain. */
export function listFees(database: Database, organizationId: string): Promise<Fee[]> {
  return queryRows(
    database,
    `SELECT fees.id, class_id AS "classId", classes.name AS "className", fees.name, amount,
            frequency, due_day AS "dueDay", bills_from AS "billsFrom", stopped_on AS "stoppedOn"
     FROM fees JOIN classes ON classes.id = class_id
     WHERE fees.organization_id = $1 AND NOT classes.is_archived
     ORDER BY classes.name, class_id, stopped_on NULLS FIRST, fees.name`,
    [organizationId],
  );
}

export async function hasFees(database: Database, organizationId: string): Promise<boolean> {
  const { exists } = await queryRow<{ exists: boolean }>(
    database,
    'SELECT EXISTS (SELECT FROM fees WHERE organization_id = $1)',
    [organizationId],
  );
  return exists;
}

/** A replay leaves the stored fee unchanged. */
export function insertFee(
  database: Database,
  { organizationId, id }: SchoolRecordKey,
  fee: FeeInput,
  today: CalendarDate,
): UpsertResult {
  return queryOptionalRow(
    database,
    `INSERT INTO fees (organization_id, id, class_id, name, amount, frequency, due_day, bills_from,
                       processed_on)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     ON CONFLICT (id) DO UPDATE SET name = fees.name WHERE fees.organization_id = $1
     RETURNING id`,
    [
      organizationId,
      id,
      fee.classId,
      fee.name,
      fee.amount,
      fee.frequency,
      fee.dueDay,
      fee.billsFrom,
      today,
    ],
  );
}

export function updateFee(
  database: Database,
  { organizationId, id }: SchoolRecordKey,
  { name, amount, dueDay, repricing }: FeeRevisionInput,
  today: CalendarDate,
): UpsertResult {
  return queryOptionalRow(
    database,
    `WITH repriced_charges AS (
       UPDATE fee_charges SET amount = $4
       WHERE organization_id = $1 AND fee_id = $2 AND balance = amount
         AND ($6 = 'unpaid' OR ($6 = 'upcoming' AND period_start > $7))
     )
     UPDATE fees SET name = $3, amount = $4, due_day = $5 WHERE organization_id = $1 AND id = $2
     RETURNING id`,
    [organizationId, id, name, amount, dueDay, repricing, today],
  );
}

export function stopFee(
  database: Database,
  { organizationId, id }: SchoolRecordKey,
  today: CalendarDate,
): UpsertResult {
  return queryOptionalRow(
    database,
    `UPDATE fees SET stopped_on = coalesce(stopped_on, $3) WHERE organization_id = $1 AND id = $2
     RETURNING id`,
    [organizationId, id, today],
  );
}

export async function resumeFee(
  database: Database,
  { organizationId, id }: SchoolRecordKey,
): Promise<void> {
  await executeStatement(
    database,
    'UPDATE fees SET stopped_on = NULL WHERE organization_id = $1 AND id = $2',
    [organizationId, id],
  );
}

export async function deleteFee(
  database: Database,
  { organizationId, id }: SchoolRecordKey,
): Promise<void> {
  await executeStatement(database, 'DELETE FROM fees WHERE organization_id = $1 AND id = $2', [
    organizationId,
    id,
  ]);
}

export function getFeeSummary(
  database: Database,
  organizationId: string,
  today: CalendarDate,
): Promise<FeeSummary> {
  return queryRow(
    database,
    `SELECT (SELECT count(*) FROM fees WHERE organization_id = $1) AS "feeCount",
            coalesce(sum(balance) FILTER (WHERE due_date < $2), 0) AS "overdueAmount",
            coalesce(sum(balance) FILTER (WHERE due_date >= $2), 0) AS "dueAmount",
            (SELECT coalesce(sum(amount), 0) FROM fee_payments
             WHERE organization_id = $1 AND paid_on >= $3 AND reversed_on IS NULL
            ) AS "collectedAmount"
     FROM fee_charges
     WHERE organization_id = $1 AND balance > 0 AND period_start <= $2`,
    [organizationId, today, getMonthRange(today).startDate],
  );
}
