import { studentParamsSchema, type Role } from '@riwaq/core';
import type { Request } from 'express';
import { requireRole, type OrganizationAccess } from '../../http/authorization';
import type { ServerContext } from '../../serverContext';
import { requireStudentAccess, type AccessibleStudent } from './schoolAuthorization';

/** Requires one of `allowedRoles`, and that it gives access to the path's `:studentId`. */
export async function requireReadableStudent(
  context: ServerContext,
  request: Request,
  allowedRoles: readonly Role[],
): Promise<{ access: OrganizationAccess; student: AccessibleStudent }> {
  const access = await requireRole(context, request, allowedRoles);
  const { studentId } = studentParamsSchema.parse(request.params);
  const student = await requireStudentAccess(context.pool, access, allowedRoles, studentId);
  return { access, student };
}
