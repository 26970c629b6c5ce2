import type {
  AcquisitionInput,
  CalendarDate,
  LibraryAcquisition,
  SchoolRecordKey,
} from '@riwaq/core';
import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Database,
} from '../../database/queries';
import { PAGE_SIZE } from '../../http/pagination';
import type { UpsertResult } from '../school/setupQueries';

const SELECT_SCHOOL_ACQUISITIONS = `
  SELECT acquisitions.id, item_id AS "itemId", title, acquired_on AS "acquiredOn",
         acquisitions.copy_count AS "copyCount", source, supplier, cost
  FROM library_acquisitions AS acquisitions JOIN library_items ON library_items.id = item_id
  WHERE acquisitions.organization_id = $1 AND NOT is_archived`;

export function listAcquisitions(
  database: Database,
  organizationId: string,
  beforeSortKey: [acquiredOn: CalendarDate, id: string] | undefined,
): Promise<LibraryAcquisition[]> {
  return queryRows(
    database,
    `${SELECT_SCHOOL_ACQUISITIONS} AND ($2::date IS NULL OR (acquired_on, acquisitions.id) < ($2, $3))
     ORDER BY acquired_on DESC, acquisitions.id DESC
     LIMIT ${PAGE_SIZE + 1}`,
    [organizationId, beforeSortKey?.[0], beforeSortKey?.[1]],
  );
}

export function listAcquisitionsByItem(
  database: Database,
  { organizationId, id }: SchoolRecordKey,
): Promise<LibraryAcquisition[]> {
  return queryRows(
    database,
    `${SELECT_SCHOOL_ACQUISITIONS} AND item_id = $2 ORDER BY acquired_on DESC, acquisitions.id`,
    [organizationId, id],
  );
}

export function findAcquisition(
  database: Database,
  { organizationId, id }: SchoolRecordKey,
): Promise<LibraryAcquisition | undefined> {
  return queryOptionalRow(database, `${SELECT_SCHOOL_ACQUISITIONS} AND acquisitions.id = $2`, [
    organizationId,
    id,
  ]);
}

export function upsertAcquisition(
  database: Database,
  { organizationId, id }: SchoolRecordKey,
  { itemId, acquiredOn, copyCount, source, supplier, cost }: AcquisitionInput,
): UpsertResult {
  return queryOptionalRow(
    database,
    `INSERT INTO library_acquisitions AS acquisitions
       (organization_id, id, item_id, acquired_on, copy_count, source, supplier, cost)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (id) DO UPDATE
     SET acquired_on = $4, copy_count = $5, source = $6, supplier = $7, cost = $8
     WHERE acquisitions.organization_id = $1 AND acquisitions.item_id = $3
     RETURNING id`,
    [organizationId, id, itemId, acquiredOn, copyCount, source, supplier, cost],
  );
}

export async function deleteAcquisition(database: Database, acquisitionId: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM library_acquisitions WHERE id = $1', [
    acquisitionId,
  ]);
}
