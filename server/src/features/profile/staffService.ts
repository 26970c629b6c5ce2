import { MAX_STAFF_MEMBER_COUNT, type StaffMemberInput } from '@riwaq/core';
import type { PoolClient } from 'pg';
import { ConflictError, requireFound } from '../../http/httpErrors';
import { lockOrganization } from '../organizations/lockOrganization';
import { deleteImage, insertImage } from './imageQueries';
import type { ResizedImage } from './receiveImage';
import {
  countStaffMembers,
  lockStaffMember,
  updateStaffImage,
  upsertStaffMember,
} from './staffQueries';

export async function saveStaffMember(
  client: PoolClient,
  organizationId: string,
  staffMemberId: string,
  input: StaffMemberInput,
): Promise<void> {
  await lockOrganization(client, organizationId);
  requireFound(
    await upsertStaffMember(client, organizationId, staffMemberId, input),
    'staff member',
  );
  if ((await countStaffMembers(client, organizationId)) > MAX_STAFF_MEMBER_COUNT) {
    throw new ConflictError('STAFF_LIMIT_REACHED', { limit: MAX_STAFF_MEMBER_COUNT });
  }
}

/** A null `image` removes the photo. */
export async function replaceStaffPhoto(
  client: PoolClient,
  organizationId: string,
  staffMemberId: string,
  image: ResizedImage | null,
): Promise<void> {
  const previous = requireFound(
    await lockStaffMember(client, organizationId, staffMemberId),
    'staff member',
  );
  const imageId = image && (await insertImage(client, organizationId, image));
  await updateStaffImage(client, staffMemberId, imageId);
  if (previous.imageId) {
    await deleteImage(client, previous.imageId);
  }
}
