import { queryRow, type Database } from '../../database/queries';
import type { OrganizationAccess } from '../../http/authorization';

/** The term's charges that fell due before `today`, and are still owed or have a payment. */
export async function listPastChargeIds(
  database: Database,
  { organizationId, today }: OrganizationAccess,
  termId: string,
): Promise<string[]> {
  const { ids } = await queryRow<{ ids: string[] }>(
    database,
    `SELECT ARRAY(
       SELECT id FROM fee_charges
       WHERE organization_id = $1 AND term_id = $2 AND due_date < $3 AND NOT is_cancelled
         AND (balance > 0 OR paid_amount > 0)
     ) AS ids`,
    [organizationId, termId, today],
  );
  return ids;
}

/** How many of `chargeIds` are neither deleted nor cancelled. */
export async function countActiveCharges(database: Database, chargeIds: string[]): Promise<number> {
  const { count } = await queryRow<{ count: number }>(
    database,
    'SELECT count(*) FROM fee_charges WHERE id = ANY($1) AND NOT is_cancelled',
    [chargeIds],
  );
  return count;
}
