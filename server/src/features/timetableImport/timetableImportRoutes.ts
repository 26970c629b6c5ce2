import {
  TIMETABLE_IMPORT_PATHS,
  timetableImportKeySchema,
  timetableImportSchema,
} from '@riwaq/core';
import type { Router } from 'express';
import { requireRole } from '../../http/authorization';
import type { ServerContext } from '../../serverContext';
import { getImportStatus } from './timetableImportQueries';
import { publishImport, undoImport } from './timetableImportService';

export function registerTimetableImportRoutes(router: Router, context: ServerContext): void {
  router.get(TIMETABLE_IMPORT_PATHS.status, async (request, response) => {
    const { organizationId } = await requireRole(context, request, ['mosque_admin']);
    response.json(await getImportStatus(context.pool, organizationId));
  });

  router.put(TIMETABLE_IMPORT_PATHS.import, async (request, response) => {
    const { organizationId } = await requireRole(context, request, ['mosque_admin']);
    const { importId } = timetableImportKeySchema.parse(request.params);
    const input = timetableImportSchema.parse(request.body);
    await publishImport(context, { organizationId, importId }, input);
    response.sendStatus(204);
  });

  router.delete(TIMETABLE_IMPORT_PATHS.import, async (request, response) => {
    const { organizationId } = await requireRole(context, request, ['mosque_admin']);
    const { importId } = timetableImportKeySchema.parse(request.params);
    await undoImport(context, { organizationId, importId });
    response.sendStatus(204);
  });
}
