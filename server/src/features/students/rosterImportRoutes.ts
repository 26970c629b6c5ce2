import { createRosterImportSchema, STUDENT_PATHS } from '@riwaq/core';
import type { Router } from 'express';
import type { ServerContext } from '../../serverContext';
import { runWithSchoolLock } from '../school/runWithSchoolLock';
import { requireSchoolAdmin } from '../school/schoolAuthorization';
import { createImportPlan, importRoster } from './rosterImportService';

export function registerRosterImportRoutes(router: Router, context: ServerContext): void {
  const { pool } = context;

  router.post(STUDENT_PATHS.importPreview, async (request, response) => {
    const { organizationId, today } = await requireSchoolAdmin(context, request);
    const { entries } = createRosterImportSchema(today).parse(request.body);
    response.json((await createImportPlan(pool, organizationId, entries)).summary);
  });

  router.post(STUDENT_PATHS.import, async (request, response) => {
    const access = await requireSchoolAdmin(context, request);
    const input = createRosterImportSchema(access.today).parse(request.body);
    response.json(
      await runWithSchoolLock(pool, access, client => importRoster(client, access, input)),
    );
  });
}
