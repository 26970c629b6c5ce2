import {
  EMPTY_SCHEDULE,
  SCHEDULE_PATHS,
  scheduleCopySchema,
  scheduleParamsSchema,
  scheduleSlotSchema,
  SCHOOL_ROLES,
  studentParamsSchema,
} from '@riwaq/core';
import type { Router } from 'express';
import type { ServerContext } from '../../serverContext';
import { requireAdminRecordKey } from '../school/requireAdminRecordKey';
import { runWithSchoolLock } from '../school/runWithSchoolLock';
import {
  requireSchoolAdmin,
  requireSchoolMember,
  requireSchoolStaff,
  requireStudentAccess,
} from '../school/schoolAuthorization';
import { filterScheduleBySection, getTermSchedule, saveSlot } from './scheduleService';
import { copySlots, deleteSlot } from './slotQueries';

export function registerScheduleRoutes(router: Router, context: ServerContext): void {
  const { pool } = context;

  router.get(SCHEDULE_PATHS.termSchedule, async (request, response) => {
    const { organizationId } = await requireSchoolStaff(context, request);
    const { termId } = scheduleParamsSchema.parse(request.params);
    response.json(await getTermSchedule(pool, organizationId, termId));
  });

  router.get(SCHEDULE_PATHS.studentSchedule, async (request, response) => {
    const access = await requireSchoolMember(context, request);
    const { termId } = scheduleParamsSchema.parse(request.params);
    const { studentId } = studentParamsSchema.parse(request.params);
    const { status, sectionId } = await requireStudentAccess(pool, access, SCHOOL_ROLES, studentId);
    const schedule =
      status === 'active'
        ? await getTermSchedule(pool, access.organizationId, termId)
        : EMPTY_SCHEDULE;
    response.json(filterScheduleBySection(schedule, sectionId));
  });

  router.put(SCHEDULE_PATHS.scheduleCopy, async (request, response) => {
    const access = await requireSchoolAdmin(context, request);
    const { termId } = scheduleParamsSchema.parse(request.params);
    const { sourceTermId } = scheduleCopySchema.parse(request.body);
    const result = await runWithSchoolLock(pool, access, client =>
      copySlots(client, access.organizationId, sourceTermId, termId),
    );
    response.json(result);
  });

  router.put(SCHEDULE_PATHS.slot, async (request, response) => {
    const key = await requireAdminRecordKey(context, request);
    await saveSlot(pool, key, scheduleSlotSchema.parse(request.body));
    response.sendStatus(204);
  });

  router.delete(SCHEDULE_PATHS.slot, async (request, response) => {
    await deleteSlot(pool, await requireAdminRecordKey(context, request));
    response.sendStatus(204);
  });
}
