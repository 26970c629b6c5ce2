import type { Pool, PoolClient } from 'pg';
import { runInTransaction } from '../../database/queries';
import { lockOrganization } from '../organizations/lockOrganization';

/** One transaction at a time per school may change who sits where, or how many seats there are. */
export function runWithSchoolLock<Result>(
  pool: Pool,
  { organizationId }: { organizationId: string },
  runStatements: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(pool, async client => {
    await lockOrganization(client, organizationId);
    return runStatements(client);
  });
}
