import { diffCharges, planCharges } from '@riwaq/core';
import type { Pool, PoolClient } from 'pg';
import type { Database } from '../../database/queries';
import { runWithSchoolLock } from '../school/runWithSchoolLock';
import {
  getBillingInputs,
  listBillableFees,
  listStoredCharges,
  removeCharges,
  upsertCharges,
  type BillingScope,
} from './billingQueries';

/** Makes the stored charges match the school's fees, terms and enrolments. Idempotent. */
export async function generateCharges(database: Database, scope: BillingScope): Promise<void> {
  const fees = await listBillableFees(database, scope);
  if (fees.length === 0) {
    return;
  }
  const inputs = await getBillingInputs(database, scope);
  for (const fee of fees) {
    const storedCharges = await listStoredCharges(database, fee.id, scope.studentIds);
    const { upsertedCharges, removedChargeIds } = diffCharges(
      planCharges(fee, inputs),
      storedCharges,
    );
    if (upsertedCharges.length > 0) {
      await upsertCharges(database, fee.id, upsertedCharges);
    }
    if (removedChargeIds.length > 0) {
      await removeCharges(database, removedChargeIds);
    }
  }
}

/** runWithSchoolLock for a change to fees, terms or enrolments: its charges commit with it. */
export function runWithBilling<Result>(
  pool: Pool,
  scope: BillingScope,
  runStatements: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  return runWithSchoolLock(pool, scope, async client => {
    const result = await runStatements(client);
    await generateCharges(client, scope);
    return result;
  });
}
