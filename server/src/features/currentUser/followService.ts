import { MAX_FOLLOW_COUNT } from '@riwaq/core';
import type { PoolClient } from 'pg';
import { BadRequestError, ConflictError, requireFound } from '../../http/httpErrors';
import { insertPendingFollowerReceipts } from '../messages/sendQueries';
import {
  findVisibleOrganization,
  type VisibleOrganization,
} from '../organizations/organizationQueries';
import { countFollows, deleteFollow, insertFollow, updateHomeMosque } from './followQueries';

export async function followOrganization(
  client: PoolClient,
  userId: string,
  organizationId: string,
  now: Date,
): Promise<VisibleOrganization> {
  const organization = requireFound(
    await findVisibleOrganization(client, organizationId, userId),
    'organization',
  );
  await insertFollow(client, userId, organizationId, now);
  if ((await countFollows(client, userId)) > MAX_FOLLOW_COUNT) {
    throw new ConflictError('FOLLOW_LIMIT_REACHED', { limit: MAX_FOLLOW_COUNT });
  }
  return organization;
}

export async function unfollowOrganization(
  client: PoolClient,
  userId: string,
  organizationId: string,
): Promise<void> {
  await insertPendingFollowerReceipts(client, userId, organizationId);
  await deleteFollow(client, userId, organizationId);
}

/** Also follows the mosque. A null `organizationId` clears the home mosque and keeps the follow. */
export async function setHomeMosque(
  client: PoolClient,
  userId: string,
  organizationId: string | null,
  now: Date,
): Promise<void> {
  if (organizationId) {
    const organization = await followOrganization(client, userId, organizationId, now);
    if (organization.type !== 'mosque') {
      throw new BadRequestError('NOT_A_MOSQUE', { organizationId });
    }
  }
  await updateHomeMosque(client, userId, organizationId);
}
