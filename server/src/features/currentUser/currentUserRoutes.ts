import {
  CURRENT_USER_PATHS,
  homeMosqueSchema,
  organizationParamsSchema,
  type CurrentUser,
  type FollowedOrganizations,
} from '@riwaq/core';
import type { Router } from 'express';
import { runInTransaction } from '../../database/queries';
import { requireUser, requireUserRecord } from '../../http/authorization';
import type { ServerContext } from '../../serverContext';
import { listMembershipsByUser } from '../organizations/membershipQueries';
import { getCachedDateRange } from '../organizations/organizationSql';
import { listFollowedOrganizations } from './followQueries';
import { followOrganization, setHomeMosque, unfollowOrganization } from './followService';

export function registerCurrentUserRoutes(router: Router, context: ServerContext): void {
  const { pool, clock } = context;

  router.get(CURRENT_USER_PATHS.currentUser, async (request, response) => {
    const user = await requireUserRecord(context, request);
    const memberships = await listMembershipsByUser(pool, user.id);
    response.json({ ...user, memberships } satisfies CurrentUser);
  });

  router.put(CURRENT_USER_PATHS.homeMosque, async (request, response) => {
    const { userId } = await requireUser(context, request);
    const { organizationId } = homeMosqueSchema.parse(request.body);
    await runInTransaction(pool, client =>
      setHomeMosque(client, userId, organizationId, clock.getNow()),
    );
    response.sendStatus(204);
  });

  router.get(CURRENT_USER_PATHS.follows, async (request, response) => {
    const { userId } = await requireUser(context, request);
    const now = clock.getNow();
    const items = await listFollowedOrganizations(pool, userId, getCachedDateRange(now));
    response.json({ items, fetchedAt: now.toISOString() } satisfies FollowedOrganizations);
  });

  router.put(CURRENT_USER_PATHS.follow, async (request, response) => {
    const { userId } = await requireUser(context, request);
    const { organizationId } = organizationParamsSchema.parse(request.params);
    await runInTransaction(pool, client =>
      followOrganization(client, userId, organizationId, clock.getNow()),
    );
    response.sendStatus(204);
  });

  router.delete(CURRENT_USER_PATHS.follow, async (request, response) => {
    const { userId } = await requireUser(context, request);
    const { organizationId } = organizationParamsSchema.parse(request.params);
    await runInTransaction(pool, client => unfollowOrganization(client, userId, organizationId));
    response.sendStatus(204);
  });
}
