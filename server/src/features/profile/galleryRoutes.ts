import {
  ADMIN_ROLES,
  galleryCaptionSchema,
  PROFILE_PATHS,
  profileItemOrderSchema,
  profileItemParamsSchema,
} from '@riwaq/core';
import type { Router } from 'express';
import { runInTransaction } from '../../database/queries';
import { requireRole } from '../../http/authorization';
import { requireFound } from '../../http/httpErrors';
import { createRateLimiter } from '../../http/rateLimiter';
import { UPLOAD_RATE_LIMIT } from '../../http/sharedRateLimits';
import type { ServerContext } from '../../serverContext';
import { deleteGalleryItem, updateGalleryCaption, updateGalleryOrder } from './galleryQueries';
import { addGalleryItem } from './galleryService';
import { receiveImage } from './receiveImage';

export function registerGalleryRoutes(router: Router, context: ServerContext): void {
  const { pool } = context;
  const uploadLimiter = createRateLimiter(pool, UPLOAD_RATE_LIMIT);

  router.post(PROFILE_PATHS.galleryItem, async (request, response) => {
    const { organizationId, userId } = await requireRole(context, request, ADMIN_ROLES);
    const { itemId } = profileItemParamsSchema.parse(request.params);
    await uploadLimiter.consumeAttempt(userId);
    const image = await receiveImage(request, response);
    await runInTransaction(pool, client => addGalleryItem(client, organizationId, itemId, image));
    response.sendStatus(204);
  });

  router.put(PROFILE_PATHS.galleryItem, async (request, response) => {
    const { organizationId } = await requireRole(context, request, ADMIN_ROLES);
    const { itemId } = profileItemParamsSchema.parse(request.params);
    const { caption } = galleryCaptionSchema.parse(request.body);
    requireFound(await updateGalleryCaption(pool, organizationId, itemId, caption), 'gallery item');
    response.sendStatus(204);
  });

  router.delete(PROFILE_PATHS.galleryItem, async (request, response) => {
    const { organizationId } = await requireRole(context, request, ADMIN_ROLES);
    const { itemId } = profileItemParamsSchema.parse(request.params);
    await deleteGalleryItem(pool, organizationId, itemId);
    response.sendStatus(204);
  });

  router.put(PROFILE_PATHS.galleryOrder, async (request, response) => {
    const { organizationId } = await requireRole(context, request, ADMIN_ROLES);
    const { itemIds } = profileItemOrderSchema.parse(request.body);
    await updateGalleryOrder(pool, organizationId, itemIds);
    response.sendStatus(204);
  });
}
