import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Database,
} from '../../database/queries';

export async function listGalleryItemIds(
  database: Database,
  organizationId: string,
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    database,
    'SELECT id FROM gallery_items WHERE organization_id = $1',
    [organizationId],
  );
  return rows.map(row => row.id);
}

export async function insertGalleryItem(
  database: Database,
  organizationId: string,
  itemId: string,
  imageId: string,
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO gallery_items (organization_id, id, image_id, sort_index)
     SELECT $1, $2, $3, coalesce(max(sort_index) + 1, 0)
     FROM gallery_items WHERE organization_id = $1`,
    [organizationId, itemId, imageId],
  );
}

export function updateGalleryCaption(
  database: Database,
  organizationId: string,
  itemId: string,
  caption: string,
): Promise<{ id: string } | undefined> {
  return queryOptionalRow(
    database,
    'UPDATE gallery_items SET caption = $3 WHERE organization_id = $1 AND id = $2 RETURNING id',
    [organizationId, itemId, caption],
  );
}

/** Rows that `itemIds` omits move to the end. */
export async function updateGalleryOrder(
  database: Database,
  organizationId: string,
  itemIds: string[],
): Promise<void> {
  await executeStatement(
    database,
    `UPDATE gallery_items
     SET sort_index = coalesce(array_position($2::uuid[], id), cardinality($2) + 1 + sort_index)
     WHERE organization_id = $1`,
    [organizationId, itemIds],
  );
}

/** Deletes the image, which cascades to its gallery item. */
export async function deleteGalleryItem(
  database: Database,
  organizationId: string,
  itemId: string,
): Promise<void> {
  await executeStatement(
    database,
    `DELETE FROM images
     WHERE id = (SELECT image_id FROM gallery_items WHERE organization_id = $1 AND id = $2)`,
    [organizationId, itemId],
  );
}
