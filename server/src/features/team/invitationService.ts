import {
  INVITATION_CODE_ALPHABET,
  INVITATION_CODE_LENGTH,
  INVITATION_LIFETIME_DAYS,
  MAX_UNLISTED_INVITATION_COUNT,
  MILLISECONDS_PER_DAY,
  ROLES_BY_ORGANIZATION_TYPE,
} from '@riwaq/core';
import { randomInt } from 'node:crypto';
import type { PoolClient } from 'pg';
import type { OrganizationAccess } from '../../http/authorization';
import {
  ConflictError,
  ForbiddenError,
  HttpError,
  InvalidFieldError,
  requireFound,
} from '../../http/httpErrors';
import { enqueueJob } from '../../jobs/jobQueue';
import { markEmailVerified, type User } from '../auth/userQueries';
import { lockOrganization } from '../organizations/lockOrganization';
import { insertMembership } from '../organizations/membershipQueries';
import { insertInvitedLinks } from '../students/studentAccountQueries';
import {
  countInvitations,
  insertInvitations,
  lockInvitation,
  lockInvitationByCode,
  updateInvitationStatus,
  type InvitationRecord,
  type NewInvitation,
} from './invitationQueries';
import {
  sendConfirmationEmailJob,
  sendInvitationEmailJob,
  sendRedemptionEmailJob,
} from './teamJobs';

function generateInvitationCode(): string {
  return Array.from({ length: INVITATION_CODE_LENGTH }, () =>
    INVITATION_CODE_ALPHABET.charAt(randomInt(INVITATION_CODE_ALPHABET.length)),
  ).join('');
}

/** Creates the invitations whose ids are new, and emails those that have an address. */
export async function createInvitations(
  client: PoolClient,
  access: OrganizationAccess,
  invitations: NewInvitation[],
  now: Date,
): Promise<void> {
  const { organizationId, organizationType, listingStatus } = access;
  if (
    invitations.some(({ role }) => !ROLES_BY_ORGANIZATION_TYPE[organizationType].includes(role))
  ) {
    throw new InvalidFieldError('role', 'invalid');
  }

  await lockOrganization(client, organizationId);
  const insertedIds = await insertInvitations(client, {
    organizationId,
    inviterId: access.userId,
    createdAt: now,
    expiresAt: new Date(now.getTime() + INVITATION_LIFETIME_DAYS * MILLISECONDS_PER_DAY),
    invitations: invitations.map(invitation => ({ ...invitation, code: generateInvitationCode() })),
  });
  if (
    listingStatus !== 'listed' &&
    (await countInvitations(client, organizationId)) > MAX_UNLISTED_INVITATION_COUNT
  ) {
    throw new ConflictError('INVITATION_LIMIT_REACHED', { limit: MAX_UNLISTED_INVITATION_COUNT });
  }

  for (const { id, email } of invitations) {
    if (email && insertedIds.includes(id)) {
      await enqueueJob(client, sendInvitationEmailJob, { invitationId: id });
    }
  }
}

/** The one place where an invitation becomes access. */
async function grantInvitedRole(
  client: PoolClient,
  invitation: InvitationRecord,
  userId: string,
): Promise<void> {
  await insertMembership(client, invitation.organizationId, userId, invitation.role);
  await insertInvitedLinks(client, invitation.id, userId);
  await updateInvitationStatus(client, invitation.id, 'accepted', userId);
}

/** Returns the invitation if `user` may redeem it or already has, and otherwise throws the reason. */
export async function requireUsableInvitation(
  client: PoolClient,
  code: string,
  user: User,
  now: Date,
): Promise<InvitationRecord> {
  const invitation = await lockInvitationByCode(client, code);
  if (!invitation) {
    throw new HttpError(404, 'INVITATION_NOT_FOUND', 'No invitation has this code');
  }
  if (invitation.status === 'revoked') {
    throw new ConflictError('INVITATION_REVOKED');
  }
  if (invitation.redeemerId === user.id) {
    return invitation;
  }
  if (invitation.status !== 'open') {
    throw new ConflictError('INVITATION_USED');
  }
  if (new Date(invitation.expiresAt) <= now) {
    throw new ConflictError('INVITATION_EXPIRED');
  }
  if (invitation.email && invitation.email !== user.email) {
    throw new ForbiddenError('INVITATION_EMAIL_MISMATCH');
  }
  return invitation;
}

export async function redeemInvitation(
  client: PoolClient,
  code: string,
  user: User,
  now: Date,
): Promise<InvitationRecord> {
  const invitation = await requireUsableInvitation(client, code, user, now);
  if (invitation.status !== 'open') {
    return invitation;
  }
  if (invitation.email) {
    // The code was sent to this address alone, so holding it proves ownership of the address.
    await markEmailVerified(client, user.id);
    await grantInvitedRole(client, invitation, user.id);
    return { ...invitation, status: 'accepted' };
  }
  // The confirming admin identifies the user by their address.
  if (!user.isEmailVerified) {
    throw new ForbiddenError('EMAIL_NOT_VERIFIED');
  }
  await updateInvitationStatus(client, invitation.id, 'redeemed', user.id);
  await enqueueJob(client, sendRedemptionEmailJob, { invitationId: invitation.id });
  return { ...invitation, status: 'redeemed' };
}

export async function confirmInvitation(
  client: PoolClient,
  organizationId: string,
  invitationId: string,
): Promise<void> {
  const invitation = requireFound(
    await lockInvitation(client, organizationId, invitationId),
    'invitation',
  );
  if (invitation.status === 'accepted') {
    return;
  }
  if (invitation.status !== 'redeemed' || !invitation.redeemerId) {
    throw new ConflictError('INVITATION_NOT_REDEEMED');
  }
  await grantInvitedRole(client, invitation, invitation.redeemerId);
  await enqueueJob(client, sendConfirmationEmailJob, { invitationId });
}

export async function revokeInvitation(
  client: PoolClient,
  organizationId: string,
  invitationId: string,
): Promise<void> {
  const invitation = await lockInvitation(client, organizationId, invitationId);
  if (invitation?.status === 'accepted') {
    throw new ConflictError('INVITATION_ALREADY_ACCEPTED');
  }
  if (invitation) {
    await updateInvitationStatus(client, invitationId, 'revoked', null);
  }
}
