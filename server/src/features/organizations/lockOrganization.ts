import type { PoolClient } from 'pg';
import { executeStatement } from '../../database/queries';

/** Serializes the transactions of one organization. Foreign key checks are not blocked. */
export async function lockOrganization(client: PoolClient, organizationId: string): Promise<void> {
  await executeStatement(client, 'SELECT FROM organizations WHERE id = $1 FOR NO KEY UPDATE', [
    organizationId,
  ]);
}
