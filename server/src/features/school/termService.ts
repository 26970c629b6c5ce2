import type { NamedDateRangeInput, SchoolRecordKey } from '@riwaq/core';
import type { PoolClient } from 'pg';
import { isConstraintViolation, isForeignKeyViolation } from '../../database/databaseErrors';
import type { Database } from '../../database/queries';
import type { OrganizationAccess } from '../../http/authorization';
import { ConflictError, requireFound } from '../../http/httpErrors';
import { generateCharges } from '../fees/billingService';
import { countActiveCharges, listPastChargeIds } from '../fees/pastChargeQueries';
import { deleteNamedDateRange, upsertNamedDateRange } from './setupQueries';

async function upsertTerm(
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

/** Expects the client of runWithSchoolLock. Refuses dates that would erase a debt or a paid charge. */
export async function saveTerm(
  client: PoolClient,
  access: OrganizationAccess,
  key: SchoolRecordKey,
  term: NamedDateRangeInput,
): Promise<void> {
  const pastChargeIds = await listPastChargeIds(client, access, key.id);
  await upsertTerm(client, key, term);
  await generateCharges(client, access);
  if ((await countActiveCharges(client, pastChargeIds)) < pastChargeIds.length) {
    throw new ConflictError('TERM_EXCLUDES_CHARGES');
  }
}

export async function deleteUnusedTerm(database: Database, key: SchoolRecordKey): Promise<void> {
  try {
    await deleteNamedDateRange(database, 'terms', key);
  } catch (error) {
    throw isForeignKeyViolation(error) ? new ConflictError('TERM_IN_USE') : error;
  }
}
