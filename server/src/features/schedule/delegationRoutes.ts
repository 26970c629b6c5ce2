import { delegationSchema, SCHEDULE_PATHS } from '@riwaq/core';
import type { Router } from 'express';
import { requireFound } from '../../http/httpErrors';
import type { ServerContext } from '../../serverContext';
import { requireAdminRecordKey } from '../school/requireAdminRecordKey';
import { isSchoolAdmin, requireSchoolStaff } from '../school/schoolAuthorization';
import { deleteDelegation, listDelegations, upsertDelegation } from './delegationQueries';

export function registerDelegationRoutes(router: Router, context: ServerContext): void {
  const { pool } = context;

  router.get(SCHEDULE_PATHS.delegations, async (request, response) => {
    const access = await requireSchoolStaff(context, request);
    const teacherId = isSchoolAdmin(access) ? null : access.userId;
    response.json(await listDelegations(pool, access.organizationId, teacherId));
  });

  router.put(SCHEDULE_PATHS.delegation, async (request, response) => {
    const key = await requireAdminRecordKey(context, request);
    const delegation = delegationSchema.parse(request.body);
    requireFound(await upsertDelegation(pool, key, delegation), 'delegation');
    response.sendStatus(204);
  });

  router.delete(SCHEDULE_PATHS.delegation, async (request, response) => {
    await deleteDelegation(pool, await requireAdminRecordKey(context, request));
    response.sendStatus(204);
  });
}
