import { interviewParamsSchema, interviewTeacherParamsSchema, type Role } from '@riwaq/core';
import type { Request } from 'express';
import { requireRole, type OrganizationAccess } from '../../http/authorization';
import { ForbiddenError, NotFoundError, requireFound } from '../../http/httpErrors';
import type { ServerContext } from '../../serverContext';
import { isSchoolAdmin, requireSchoolStaff } from '../school/schoolAuthorization';
import { listStudentLinks } from '../students/rosterQueries';
import { findInterview } from './interviewQueries';

export interface AgendaAccess extends OrganizationAccess {
  teacherId: string;
}

export interface InterviewAccess extends OrganizationAccess {
  interviewId: string;
}

/** The path's `:teacherId` must be the caller, unless the caller is an admin. */
export async function requireAgendaAccess(
  context: ServerContext,
  request: Request,
): Promise<AgendaAccess> {
  const access = await requireSchoolStaff(context, request);
  const { teacherId } = interviewTeacherParamsSchema.parse(request.params);
  if (teacherId !== access.userId && !isSchoolAdmin(access)) {
    throw new ForbiddenError();
  }
  return { ...access, teacherId };
}

/** 404 unless one of `allowedRoles` makes the caller a party to the path's `:interviewId`. */
export async function requireInterviewAccess(
  context: ServerContext,
  request: Request,
  allowedRoles: readonly Role[],
): Promise<InterviewAccess> {
  const access = await requireRole(context, request, allowedRoles);
  const { interviewId } = interviewParamsSchema.parse(request.params);
  const { teacherId, studentId } = requireFound(
    await findInterview(context.pool, access.organizationId, interviewId),
    'interview',
  );
  const parentLinks = await listStudentLinks(context.pool, [studentId], ['parent']);
  const isPartyByRole: Partial<Record<Role, boolean>> = {
    school_admin: isSchoolAdmin(access),
    teacher: teacherId === access.userId,
    parent: parentLinks.some(link => link.userId === access.userId),
  };
  if (!allowedRoles.some(role => isPartyByRole[role])) {
    throw new NotFoundError('interview');
  }
  return { ...access, interviewId };
}
