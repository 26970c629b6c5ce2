import {
  ATTENDANCE_PATHS,
  attendanceSaveSchema,
  canRecordRegister,
  registerKeySchema,
  type RegisterKey,
} from '@riwaq/core';
import type { Request, Router } from 'express';
import { requireUser } from '../../http/authorization';
import type { ServerContext } from '../../serverContext';
import { requireSchoolStaff } from '../school/schoolAuthorization';
import { requireRegisterRight } from './requireRegisterRight';
import { deleteRegister, getStoredSheet } from './sheetQueries';
import { saveAttendance } from './sheetService';
import { listTeachingSchools } from './teachingSchoolService';

function parseRegisterKey({ params, query }: Request): RegisterKey {
  return registerKeySchema.parse({ ...params, subjectId: query.subjectId });
}

export function registerSheetRoutes(router: Router, context: ServerContext): void {
  const { pool, clock } = context;

  router.get(ATTENDANCE_PATHS.teachingSchools, async (request, response) => {
    const { userId } = await requireUser(context, request);
    response.json(await listTeachingSchools(pool, userId, clock.getNow()));
  });

  router.get(ATTENDANCE_PATHS.sheet, async (request, response) => {
    const access = await requireSchoolStaff(context, request);
    const key = parseRegisterKey(request);
    const rights = await requireRegisterRight(pool, access, 'read', key);
    const sheet = await getStoredSheet(pool, key);
    response.json({ ...sheet, canRecord: canRecordRegister(rights, key.subjectId) });
  });

  router.put(ATTENDANCE_PATHS.sheet, async (request, response) => {
    const access = await requireSchoolStaff(context, request);
    const key = parseRegisterKey(request);
    await requireRegisterRight(pool, access, 'record', key);
    const save = attendanceSaveSchema.parse(request.body);
    response.json(await saveAttendance(pool, key, save, access.today));
  });

  router.delete(ATTENDANCE_PATHS.sheet, async (request, response) => {
    const access = await requireSchoolStaff(context, request);
    const key = parseRegisterKey(request);
    await requireRegisterRight(pool, access, 'record', key);
    await deleteRegister(pool, key);
    response.sendStatus(204);
  });
}
