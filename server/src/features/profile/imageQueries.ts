import { executeStatement, queryRow, type Database } from '../../database/queries';
import type { ResizedImage } from './receiveImage';

export async function insertImage(
  database: Database,
  organizationId: string,
  { fullData, thumbnailData }: ResizedImage,
): Promise<string> {
  const { id } = await queryRow<{ id: string }>(
    database,
    'INSERT INTO images (organization_id, full_data, thumbnail_data) VALUES ($1, $2, $3) RETURNING id',
    [organizationId, fullData, thumbnailData],
  );
  return id;
}

export async function deleteImage(database: Database, imageId: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM images WHERE id = $1', [imageId]);
}
