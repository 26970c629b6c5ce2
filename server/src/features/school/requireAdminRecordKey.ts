import { schoolRecordParamsSchema, type SchoolRecordKey } from '@riwaq/core';
import type { Request } from 'express';
import type { ServerContext } from '../../serverContext';
import { requireSchoolAdmin } from './schoolAuthorization';

/** Requires the school's admin, and returns the path's `:organizationId` and `:id`. */
export async function requireAdminRecordKey(
  context: ServerContext,
  request: Request,
): Promise<SchoolRecordKey> {
  await requireSchoolAdmin(context, request);
  return schoolRecordParamsSchema.parse(request.params);
}
