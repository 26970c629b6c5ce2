import { MAX_GALLERY_ITEM_COUNT } from '@riwaq/core';
import type { PoolClient } from 'pg';
import { ConflictError } from '../../http/httpErrors';
import { lockOrganization } from '../organizations/lockOrganization';
import { insertGalleryItem, listGalleryItemIds } from './galleryQueries';
import { insertImage } from './imageQueries';
import type { ResizedImage } from './receiveImage';

/** Does nothing when `itemId` exists, so an upload can be retried after a lost response. */
export async function addGalleryItem(
  client: PoolClient,
  organizationId: string,
  itemId: string,
  image: ResizedImage,
): Promise<void> {
  await lockOrganization(client, organizationId);
  const itemIds = await listGalleryItemIds(client, organizationId);
  if (itemIds.includes(itemId)) {
    return;
  }
  if (itemIds.length >= MAX_GALLERY_ITEM_COUNT) {
    throw new ConflictError('GALLERY_FULL', { limit: MAX_GALLERY_ITEM_COUNT });
  }
  const imageId = await insertImage(client, organizationId, image);
  await insertGalleryItem(client, organizationId, itemId, imageId);
}
