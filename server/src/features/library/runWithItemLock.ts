import type { Pool, PoolClient } from 'pg';
import { isConstraintViolation } from '../../database/databaseErrors';
import { runInTransaction } from '../../database/queries';
import { ConflictError, requireFound } from '../../http/httpErrors';
import { lockItem, updateCopyCounts } from './itemQueries';

/** Maps a violated lending constraint to its API error, and returns any other `error` unchanged. */
function toLendingError(error: unknown, title: string): unknown {
  if (isConstraintViolation(error, 'library_loans_within_copies')) {
    return new ConflictError('NOT_ENOUGH_COPIES', { title });
  }
  if (isConstraintViolation(error, 'library_loans_one_open_per_student')) {
    return new ConflictError('ITEM_ALREADY_BORROWED', { title });
  }
  return error;
}

/** Serializes changes to an item's loans and acquisitions, and recounts its copies after each. */
export function runWithItemLock(
  pool: Pool,
  organizationId: string,
  itemId: string,
  runStatements: (client: PoolClient) => Promise<void>,
): Promise<void> {
  return runInTransaction(pool, async client => {
    const item = requireFound(
      await lockItem(client, { organizationId, id: itemId }),
      'library item',
    );
    try {
      await runStatements(client);
      await updateCopyCounts(client, itemId);
    } catch (error) {
      throw toLendingError(error, item.title);
    }
  });
}
