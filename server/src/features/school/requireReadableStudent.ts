import { SCHOOL_ROLES, studentParamsSchema } from '@riwaq/core';
import type { Request } from 'express';
import type { OrganizationAccess } from '../../http/authorization';
import type { ServerContext } from '../../serverContext';
import {
  requireSchoolMember,
  requireStudentAccess,
  type AccessibleStudent,
} from './schoolAuthorization';

/** For a record of the path's `:studentId` that their teachers, their parents and they may read. */
export async function requireReadableStudent(
  context: ServerContext,
  request: Request,
): Promise<{ access: OrganizationAccess; student: AccessibleStudent }> {
  const access = await requireSchoolMember(context, request);
  const { studentId } = studentParamsSchema.parse(request.params);
  const student = await requireStudentAccess(context.pool, access, SCHOOL_ROLES, studentId);
  return { access, student };
}
