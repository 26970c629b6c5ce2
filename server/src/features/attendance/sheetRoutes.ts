import { ATTENDANCE_PATHS, attendanceSaveSchema, canRecordRegister } from '@riwaq/core';
import type { Router } from 'express';
import { requireUser } from '../../http/authorization';
import type { ServerContext } from '../../serverContext';
import { requireSheetAccess } from './requireRegisterRight';
import { deleteRegister, getStoredSheet } from './sheetQueries';
import { saveAttendance } from './sheetService';
import { listTeachingSchools } from './teachingSchoolService';

export function registerSheetRoutes(router: Router, context: ServerContext): void {
  const { pool, clock } = context;

  router.get(ATTENDANCE_PATHS.teachingSchools, async (request, response) => {
    const { userId } = await requireUser(context, request);
    response.json(await listTeachingSchools(pool, userId, clock.getNow()));
  });

  router.get(ATTENDANCE_PATHS.sheet, async (request, response) => {
    const { key, rights } = await requireSheetAccess(context, request, 'read');
    const sheet = await getStoredSheet(pool, key);
    response.json({ ...sheet, canRecord: canRecordRegister(rights, key.subjectId) });
  });

  router.put(ATTENDANCE_PATHS.sheet, async (request, response) => {
    const { key, today } = await requireSheetAccess(context, request, 'record');
    const save = attendanceSaveSchema.parse(request.body);
    response.json(await saveAttendance(pool, key, save, today));
  });

  router.delete(ATTENDANCE_PATHS.sheet, async (request, response) => {
    const { key } = await requireSheetAccess(context, request, 'record');
    await deleteRegister(pool, key);
    response.sendStatus(204);
  });
}
