import {
  normalizeSearchText,
  type CalendarDate,
  type CatalogueFilter,
  type LibraryItem,
  type LibraryItemInput,
  type LibraryLabelKind,
  type LibraryOverview,
  type SchoolRecordKey,
} from '@riwaq/core';
import type { PoolClient } from 'pg';
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
} from '../../database/queries';
import { toSearchPatterns } from '../../database/toSearchPatterns';
import { PAGE_SIZE } from '../../http/pagination';
import type { UpsertResult } from '../school/setupQueries';

const SELECT_SCHOOL_ITEMS = `
  SELECT id, title, author, category_id AS "categoryId", location_id AS "locationId",
         copy_count AS "copyCount", copy_count - loaned_count AS "availableCount"
  FROM library_items
  WHERE organization_id = $1 AND NOT is_archived`;

/** Every word of `query` must occur in the title or the author, in any order. */
export function listItems(
  database: Database,
  organizationId: string,
  { query = '', categoryId, locationId }: CatalogueFilter,
  afterItemId: string | undefined,
): Promise<LibraryItem[]> {
  return queryRows(
    database,
    `${SELECT_SCHOOL_ITEMS}
       AND search_text LIKE ALL($2)
       AND ($3::uuid IS NULL OR category_id = $3)
       AND ($4::uuid IS NULL OR location_id = $4)
       AND ($5::uuid IS NULL OR (search_text, id) > (
         SELECT search_text, id FROM library_items WHERE organization_id = $1 AND id = $5
       ))
     ORDER BY search_text, id
     LIMIT ${PAGE_SIZE + 1}`,
    [organizationId, toSearchPatterns(query), categoryId, locationId, afterItemId],
  );
}

export function findItem(
  database: Database,
  { organizationId, id }: SchoolRecordKey,
): Promise<LibraryItem | undefined> {
  return queryOptionalRow(database, `${SELECT_SCHOOL_ITEMS} AND id = $2`, [organizationId, id]);
}

export function lockItem(
  client: PoolClient,
  { organizationId, id }: SchoolRecordKey,
): Promise<LibraryItem | undefined> {
  return queryOptionalRow(client, `${SELECT_SCHOOL_ITEMS} AND id = $2 FOR UPDATE`, [
    organizationId,
    id,
  ]);
}

export function upsertItem(
  database: Database,
  { organizationId, id }: SchoolRecordKey,
  { title, author, categoryId, locationId }: LibraryItemInput,
): UpsertResult {
  const searchText = normalizeSearchText(`${title} ${author}`);
  return queryOptionalRow(
    database,
    `INSERT INTO library_items (organization_id, id, title, author, search_text, category_id,
                                location_id)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (id) DO UPDATE
     SET title = $3, author = $4, search_text = $5, category_id = $6, location_id = $7
     WHERE library_items.organization_id = $1 AND NOT library_items.is_archived
     RETURNING id`,
    [organizationId, id, title, author, searchText, categoryId, locationId],
  );
}

/** Violates library_loans_within_copies when the item has more open loans than copies. */
export async function updateCopyCounts(client: PoolClient, itemId: string): Promise<void> {
  await executeStatement(
    client,
    `UPDATE library_items
     SET copy_count =
           (SELECT coalesce(sum(copy_count), 0) FROM library_acquisitions WHERE item_id = $1)
           - (SELECT count(*) FROM library_loans WHERE item_id = $1 AND outcome = 'lost'),
         loaned_count = (SELECT count(*) FROM library_loans WHERE item_id = $1 AND closed_on IS NULL)
     WHERE id = $1`,
    [itemId],
  );
}

export async function archiveItem(client: PoolClient, itemId: string): Promise<void> {
  await executeStatement(client, 'UPDATE library_items SET is_archived = true WHERE id = $1', [
    itemId,
  ]);
}

export function getLibraryCounts(
  database: Database,
  organizationId: string,
  today: CalendarDate,
): Promise<Omit<LibraryOverview, LibraryLabelKind>> {
  return queryRow(
    database,
    `SELECT count(*) AS "loanedCount", count(*) FILTER (WHERE due_date < $2) AS "overdueCount",
            (SELECT count(*) FROM library_items WHERE organization_id = $1 AND NOT is_archived
            ) AS "itemCount"
     FROM library_loans WHERE organization_id = $1 AND closed_on IS NULL`,
    [organizationId, today],
  );
}
