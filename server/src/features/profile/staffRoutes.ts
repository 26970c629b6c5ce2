import {
  ADMIN_ROLES,
  PROFILE_PATHS,
  profileItemOrderSchema,
  profileItemParamsSchema,
  staffMemberSchema,
} from '@riwaq/core';
import type { Router } from 'express';
import { runInTransaction } from '../../database/queries';
import { requireRole } from '../../http/authorization';
import { createRateLimiter } from '../../http/rateLimiter';
import { UPLOAD_RATE_LIMIT } from '../../http/sharedRateLimits';
import type { ServerContext } from '../../serverContext';
import { receiveImage } from './receiveImage';
import { deleteStaffMember, updateStaffOrder } from './staffQueries';
import { replaceStaffPhoto, saveStaffMember } from './staffService';

export function registerStaffRoutes(router: Router, context: ServerContext): void {
  const { pool } = context;
  const uploadLimiter = createRateLimiter(pool, UPLOAD_RATE_LIMIT);

  router.put(PROFILE_PATHS.staffMember, async (request, response) => {
    const { organizationId } = await requireRole(context, request, ADMIN_ROLES);
    const { itemId } = profileItemParamsSchema.parse(request.params);
    const input = staffMemberSchema.parse(request.body);
    await runInTransaction(pool, client => saveStaffMember(client, organizationId, itemId, input));
    response.sendStatus(204);
  });

  router.delete(PROFILE_PATHS.staffMember, async (request, response) => {
    const { organizationId } = await requireRole(context, request, ADMIN_ROLES);
    const { itemId } = profileItemParamsSchema.parse(request.params);
    await deleteStaffMember(pool, organizationId, itemId);
    response.sendStatus(204);
  });

  router.post(PROFILE_PATHS.staffPhoto, async (request, response) => {
    const { organizationId, userId } = await requireRole(context, request, ADMIN_ROLES);
    const { itemId } = profileItemParamsSchema.parse(request.params);
    await uploadLimiter.consumeAttempt(userId);
    const image = await receiveImage(request, response);
    await runInTransaction(pool, client =>
      replaceStaffPhoto(client, organizationId, itemId, image),
    );
    response.sendStatus(204);
  });

  router.delete(PROFILE_PATHS.staffPhoto, async (request, response) => {
    const { organizationId } = await requireRole(context, request, ADMIN_ROLES);
    const { itemId } = profileItemParamsSchema.parse(request.params);
    await runInTransaction(pool, client => replaceStaffPhoto(client, organizationId, itemId, null));
    response.sendStatus(204);
  });

  router.put(PROFILE_PATHS.staffOrder, async (request, response) => {
    const { organizationId } = await requireRole(context, request, ADMIN_ROLES);
    const { itemIds } = profileItemOrderSchema.parse(request.body);
    await updateStaffOrder(pool, organizationId, itemIds);
    response.sendStatus(204);
  });
}
