import type { StudentAccountKey, StudentInvitationInput } from '@riwaq/core';
import { randomUUID } from 'node:crypto';
import type { PoolClient } from 'pg';
import type { OrganizationAccess } from '../../http/authorization';
import { revokeInvitationsToUser } from '../team/invitationQueries';
import { createInvitations } from '../team/invitationService';
import {
  deleteStudentLink,
  deleteUnlinkedMemberships,
  insertInvitationStudents,
  listUninvitedGuardians,
} from './studentAccountQueries';

export async function createStudentInvitations(
  client: PoolClient,
  access: OrganizationAccess,
  invitations: (StudentInvitationInput & { id: string })[],
  now: Date,
): Promise<void> {
  await createInvitations(client, access, invitations, now);
  await insertInvitationStudents(client, access.organizationId, invitations);
}

/** Sends one invitation per address, for all of its children. Returns how many it sent. */
export async function inviteGuardians(
  client: PoolClient,
  access: OrganizationAccess,
  now: Date,
): Promise<number> {
  const guardians = await listUninvitedGuardians(client, access.organizationId, now);
  const invitations = guardians.map(guardian => ({
    ...guardian,
    id: randomUUID(),
    role: 'parent' as const,
  }));
  await createStudentInvitations(client, access, invitations, now);
  return invitations.length;
}

export async function unlinkAccount(
  client: PoolClient,
  organizationId: string,
  key: StudentAccountKey,
): Promise<void> {
  await revokeInvitationsToUser(client, organizationId, key);
  await deleteStudentLink(client, organizationId, key);
  await deleteUnlinkedMemberships(client, organizationId, [key.userId]);
}
