import type { LibraryLabel, LibraryLabelKind, SchoolRecordKey } from '@riwaq/core';
import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Database,
} from '../../database/queries';
import type { UpsertResult } from '../school/setupQueries';

const TABLE_NAMES = { categories: 'library_categories', locations: 'library_locations' };
const ITEM_COLUMN_NAMES = { categories: 'category_id', locations: 'location_id' };

export function listLabels(
  database: Database,
  kind: LibraryLabelKind,
  organizationId: string,
): Promise<LibraryLabel[]> {
  return queryRows(
    database,
    `SELECT labels.id, name, count(items.id) AS "itemCount"
     FROM ${TABLE_NAMES[kind]} AS labels
     LEFT JOIN library_items AS items
       ON items.organization_id = $1 AND ${ITEM_COLUMN_NAMES[kind]} = labels.id AND NOT is_archived
     WHERE labels.organization_id = $1
     GROUP BY labels.id
     ORDER BY name`,
    [organizationId],
  );
}

export function upsertLabel(
  database: Database,
  kind: LibraryLabelKind,
  { organizationId, id }: SchoolRecordKey,
  name: string,
): UpsertResult {
  return queryOptionalRow(
    database,
    `INSERT INTO ${TABLE_NAMES[kind]} AS labels (organization_id, id, name) VALUES ($1, $2, $3)
     ON CONFLICT (id) DO UPDATE SET name = $3 WHERE labels.organization_id = $1
     RETURNING id`,
    [organizationId, id, name],
  );
}

export async function deleteLabel(
  database: Database,
  kind: LibraryLabelKind,
  { organizationId, id }: SchoolRecordKey,
): Promise<void> {
  await executeStatement(
    database,
    `DELETE FROM ${TABLE_NAMES[kind]} WHERE organization_id = $1 AND id = $2`,
    [organizationId, id],
  );
}
