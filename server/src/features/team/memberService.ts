import { ADMIN_ROLES, type Role } from '@riwaq/core';
import type { PoolClient } from 'pg';
import { ConflictError } from '../../http/httpErrors';
import { cancelInterviewsOfTeacher } from '../interviews/statusService';
import { lockOrganization } from '../organizations/lockOrganization';
import { revokeAdminInvitationsByInviter, revokeInvitationsToUser } from './invitationQueries';
import { deleteMembership, listAdminIds } from './memberQueries';

export async function removeMemberRole(
  client: PoolClient,
  organizationId: string,
  userId: string,
  role: Role,
  now: Date,
): Promise<void> {
  // Without the lock, two admins could remove each other at the same time.
  await lockOrganization(client, organizationId);
  const hadRole = await deleteMembership(client, organizationId, userId, role);
  await revokeInvitationsToUser(client, organizationId, { userId, role });
  if (role === 'teacher') {
    await cancelInterviewsOfTeacher(client, organizationId, userId, now);
  }
  if (!hadRole || !ADMIN_ROLES.includes(role)) {
    return;
  }
  if ((await listAdminIds(client, organizationId)).length === 0) {
    throw new ConflictError('LAST_ADMIN_CANNOT_LEAVE');
  }
  // Otherwise a removed admin could return through an invitation to their own address.
  await revokeAdminInvitationsByInviter(client, organizationId, userId);
}
