import type { NamedDateRangeInput, SchoolRecordKey } from '@riwaq/core';
import { isConstraintViolation, isForeignKeyViolation } from '../../database/databaseErrors';
import type { Database } from '../../database/queries';
import { ConflictError, requireFound } from '../../http/httpErrors';
import { deleteNamedDateRange, upsertNamedDateRange } from './setupQueries';

export async function saveTerm(
  database: Database,
  key: SchoolRecordKey,
  term: NamedDateRangeInput,
): Promise<void> {
  try {
    requireFound(await upsertNamedDateRange(database, 'terms', key, term), 'term');
  } catch (error) {
    throw isConstraintViolation(error, 'terms_do_not_overlap')
      ? new ConflictError('TERMS_OVERLAP')
      : error;
  }
}

export async function deleteUnusedTerm(database: Database, key: SchoolRecordKey): Promise<void> {
  try {
    await deleteNamedDateRange(database, 'terms', key);
  } catch (error) {
    throw isForeignKeyViolation(error) ? new ConflictError('TERM_IN_USE') : error;
  }
}
