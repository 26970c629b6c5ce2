import type { OrganizationType, Role } from '../organizations/organizationTypes';

export const TEAM_PATHS = {
  members: '/organizations/:organizationId/team/members',
  memberRole: '/organizations/:organizationId/team/members/:userId/:role',
  invitations: '/organizations/:organizationId/team/invitations',
  invitation: '/organizations/:organizationId/team/invitations/:invitationId',
  confirmation: '/organizations/:organizationId/team/invitations/:invitationId/confirmation',
  receivedInvitation: '/invitations/:code',
  redemption: '/invitations/:code/redemption',
  redeemedInvitations: '/me/redeemed-invitations',
} as const;

export const INVITATION_LIFETIME_DAYS = 14;

/** The total, revoked ones included, for an organization that is not listed. */
export const MAX_UNLISTED_INVITATION_COUNT = 5;

export const ADMIN_ROLE_BY_ORGANIZATION_TYPE: Record<OrganizationType, Role> = {
  mosque: 'mosque_admin',
  school: 'school_admin',
};

export const ROLES_BY_ORGANIZATION_TYPE: Record<OrganizationType, readonly Role[]> = {
  mosque: ['mosque_admin'],
  school: ['teacher', 'parent', 'student', 'school_admin'],
};

/** One role of one user. */
export interface TeamMember {
  userId: string;
  name: string;
  email: string;
  role: Role;
}

/** `redeemed` is a shareable code that was used and waits for an admin's confirmation. */
export type InvitationStatus = 'open' | 'redeemed' | 'accepted' | 'revoked';

/** An invitation as its organization's admins see it. */
export interface Invitation {
  id: string;
  role: Role;
  status: InvitationStatus;
  email: string | null;
  /** Null for an emailed invitation, whose code only the recipient gets. */
  code: string | null;
  redeemer: { name: string; email: string } | null;
  /** The students to whom it links a parent's or student's account. */
  studentNames: string[];
  expiresAt: string;
}

/** An invitation as the holder of its code sees it. */
export interface ReceivedInvitation {
  id: string;
  organizationId: string;
  organizationName: string;
  role: Role;
  status: InvitationStatus;
  inviterName: string | null;
  needsConfirmation: boolean;
}
