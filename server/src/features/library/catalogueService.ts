import type {
  AcquisitionInput,
  LibraryItemDetail,
  LibraryItemInput,
  LibraryOverview,
  SchoolRecordKey,
} from '@riwaq/core';
import type { Pool } from 'pg';
import { runInTransaction } from '../../database/queries';
import type { OrganizationAccess } from '../../http/authorization';
import { ConflictError, requireFound } from '../../http/httpErrors';
import {
  deleteAcquisition,
  findAcquisition,
  listAcquisitionsByItem,
  upsertAcquisition,
} from './acquisitionQueries';
import {
  archiveItem,
  findItem,
  getLibraryCounts,
  lockItem,
  updateCopyCounts,
  upsertItem,
} from './itemQueries';
import { listLabels } from './labelQueries';
import { listLoanHistory } from './loanQueries';
import { runWithItemLock } from './runWithItemLock';

export async function getLibraryOverview(
  pool: Pool,
  { organizationId, today }: OrganizationAccess,
): Promise<LibraryOverview> {
  const [counts, categories, locations] = await Promise.all([
    getLibraryCounts(pool, organizationId, today),
    listLabels(pool, 'categories', organizationId),
    listLabels(pool, 'locations', organizationId),
  ]);
  return { ...counts, categories, locations };
}

export async function getItemDetail(pool: Pool, key: SchoolRecordKey): Promise<LibraryItemDetail> {
  const [item, acquisitions, loans] = await Promise.all([
    findItem(pool, key),
    listAcquisitionsByItem(pool, key),
    listLoanHistory(pool, 'item_id', key),
  ]);
  return { ...requireFound(item, 'library item'), acquisitions, loans };
}

export function saveItem(pool: Pool, key: SchoolRecordKey, item: LibraryItemInput): Promise<void> {
  return runInTransaction(pool, async client => {
    const isNew = (await findItem(client, key)) === undefined;
    requireFound(await upsertItem(client, key, item), 'library item');
    if (isNew && item.acquisition) {
      // The first acquisition takes the item's id, so a concurrent replay cannot add it twice.
      await upsertAcquisition(client, key, { ...item.acquisition, itemId: key.id });
      await updateCopyCounts(client, key.id);
    }
  });
}

/** The item stays in its borrowers' histories. */
export function removeItem(pool: Pool, key: SchoolRecordKey): Promise<void> {
  return runInTransaction(pool, async client => {
    const item = await lockItem(client, key);
    if (!item) {
      return;
    }
    if (item.availableCount < item.copyCount) {
      throw new ConflictError('ITEM_ON_LOAN', { title: item.title });
    }
    await archiveItem(client, item.id);
  });
}

export function saveAcquisition(
  pool: Pool,
  key: SchoolRecordKey,
  acquisition: AcquisitionInput,
): Promise<void> {
  return runWithItemLock(pool, key.organizationId, acquisition.itemId, async client => {
    requireFound(await upsertAcquisition(client, key, acquisition), 'acquisition');
  });
}

export async function removeAcquisition(pool: Pool, key: SchoolRecordKey): Promise<void> {
  const acquisition = await findAcquisition(pool, key);
  if (acquisition) {
    await runWithItemLock(pool, key.organizationId, acquisition.itemId, client =>
      deleteAcquisition(client, acquisition.id),
    );
  }
}
