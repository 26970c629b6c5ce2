import {
  namedDateRangeSchema,
  programSchema,
  SCHOOL_PATHS,
  schoolRecordParamsSchema,
  schoolSettingsSchema,
} from '@riwaq/core';
import type { Router } from 'express';
import { requireVisibleOrganization } from '../../http/authorization';
import { requireFound } from '../../http/httpErrors';
import type { ServerContext } from '../../serverContext';
import { assertCurrencyAllowed } from '../fees/feeService';
import { requireAdminRecordKey } from './requireAdminRecordKey';
import { runWithSchoolLock } from './runWithSchoolLock';
import { requireSchoolAdmin, requireSchoolMember } from './schoolAuthorization';
import { getSchoolStructure } from './schoolService';
import {
  archiveProgram,
  deleteNamedDateRange,
  listPublicPrograms,
  upsertNamedDateRange,
  upsertProgram,
  upsertSchoolSettings,
} from './setupQueries';
import { deleteUnusedTerm, saveTerm } from './termService';

export function registerSchoolRoutes(router: Router, context: ServerContext): void {
  const { pool } = context;

  router.get(SCHOOL_PATHS.structure, async (request, response) => {
    response.json(await getSchoolStructure(pool, await requireSchoolMember(context, request)));
  });

  router.put(SCHOOL_PATHS.settings, async (request, response) => {
    const { organizationId } = await requireSchoolAdmin(context, request);
    const settings = schoolSettingsSchema.parse(request.body);
    await assertCurrencyAllowed(pool, organizationId, settings.currency);
    await upsertSchoolSettings(pool, organizationId, settings);
    response.sendStatus(204);
  });

  router.put(SCHOOL_PATHS.term, async (request, response) => {
    const access = await requireSchoolAdmin(context, request);
    const key = schoolRecordParamsSchema.parse(request.params);
    const term = namedDateRangeSchema.parse(request.body);
    await runWithSchoolLock(pool, access, client => saveTerm(client, access, key, term));
    response.sendStatus(204);
  });

  router.delete(SCHOOL_PATHS.term, async (request, response) => {
    await deleteUnusedTerm(pool, await requireAdminRecordKey(context, request));
    response.sendStatus(204);
  });

  router.put(SCHOOL_PATHS.holiday, async (request, response) => {
    const key = await requireAdminRecordKey(context, request);
    const holiday = namedDateRangeSchema.parse(request.body);
    requireFound(await upsertNamedDateRange(pool, 'holidays', key, holiday), 'holiday');
    response.sendStatus(204);
  });

  router.delete(SCHOOL_PATHS.holiday, async (request, response) => {
    await deleteNamedDateRange(pool, 'holidays', await requireAdminRecordKey(context, request));
    response.sendStatus(204);
  });

  router.get(SCHOOL_PATHS.programs, async (request, response) => {
    const { id } = await requireVisibleOrganization(context, request);
    response.json(await listPublicPrograms(pool, id));
  });

  router.put(SCHOOL_PATHS.program, async (request, response) => {
    const key = await requireAdminRecordKey(context, request);
    requireFound(await upsertProgram(pool, key, programSchema.parse(request.body)), 'program');
    response.sendStatus(204);
  });

  router.delete(SCHOOL_PATHS.program, async (request, response) => {
    await archiveProgram(pool, await requireAdminRecordKey(context, request));
    response.sendStatus(204);
  });
}
