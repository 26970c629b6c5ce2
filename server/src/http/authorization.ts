import { getZonedDate, organizationParamsSchema, type CalendarDate, type Role } from '@riwaq/core';
import type { Request } from 'express';
import { verifyAccessToken, type Principal } from '../features/auth/accessTokens';
import { findUserById, type User } from '../features/auth/userQueries';
import { findMemberAccess, type MemberAccess } from '../features/organizations/membershipQueries';
import {
  findVisibleOrganization,
  type VisibleOrganization,
} from '../features/organizations/organizationQueries';
import type { ServerContext } from '../serverContext';
import { ForbiddenError, requireFound, UnauthenticatedError } from './httpErrors';

export interface OrganizationAccess extends MemberAccess {
  userId: string;
  organizationId: string;
  /** The current date in the organization's time zone. */
  today: CalendarDate;
}

/** Undefined for a guest. A token that is present but invalid is still a 401. */
export async function findPrincipal(
  context: ServerContext,
  request: Request,
): Promise<Principal | undefined> {
  const { authorization } = request.headers;
  return authorization
    ? verifyAccessToken(context, authorization.replace(/^Bearer /i, ''))
    : undefined;
}

export async function requireUser(context: ServerContext, request: Request): Promise<Principal> {
  const principal = await findPrincipal(context, request);
  if (!principal) {
    throw new UnauthenticatedError();
  }
  return principal;
}

export async function requireUserRecord(context: ServerContext, request: Request): Promise<User> {
  const { userId } = await requireUser(context, request);
  const user = await findUserById(context.pool, userId);
  if (!user) {
    throw new UnauthenticatedError();
  }
  return user;
}

export async function requireVerifiedUser(context: ServerContext, request: Request): Promise<User> {
  const user = await requireUserRecord(context, request);
  if (!user.isEmailVerified) {
    throw new ForbiddenError('EMAIL_NOT_VERIFIED');
  }
  return user;
}

export async function requireOperator(context: ServerContext, request: Request): Promise<User> {
  const user = await requireUserRecord(context, request);
  if (!user.isOperator) {
    throw new ForbiddenError();
  }
  return user;
}

/** 403 unless `member` holds one of `allowedRoles`. */
export function assertRole(
  { clock }: ServerContext,
  { userId, organizationId }: Pick<OrganizationAccess, 'userId' | 'organizationId'>,
  member: MemberAccess | undefined,
  allowedRoles: readonly Role[],
): OrganizationAccess {
  if (!member?.roles.some(role => allowedRoles.includes(role))) {
    throw new ForbiddenError();
  }
  const today = getZonedDate(clock.getNow(), member.timeZone);
  return { userId, organizationId, today, ...member };
}

/** Requires one of `allowedRoles`, held right now, in the path's `:organizationId`. */
export async function requireRole(
  context: ServerContext,
  request: Request,
  allowedRoles: readonly Role[],
): Promise<OrganizationAccess> {
  const { userId } = await requireUser(context, request);
  const { organizationId } = organizationParamsSchema.parse(request.params);
  const member = await findMemberAccess(context.pool, organizationId, userId);
  return assertRole(context, { userId, organizationId }, member, allowedRoles);
}

/** For public routes: the path's `:organizationId` must be listed, or the user its member. */
export async function requireVisibleOrganization(
  context: ServerContext,
  request: Request,
): Promise<VisibleOrganization> {
  const principal = await findPrincipal(context, request);
  const { organizationId } = organizationParamsSchema.parse(request.params);
  return requireFound(
    await findVisibleOrganization(context.pool, organizationId, principal?.userId),
    'organization',
  );
}
