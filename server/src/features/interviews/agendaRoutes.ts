import {
  INTERVIEW_PATHS,
  interviewDateParamsSchema,
  interviewSlotParamsSchema,
  interviewSlotsSchema,
  pageQuerySchema,
  type InterviewAgenda,
} from '@riwaq/core';
import type { Router } from 'express';
import { createPage } from '../../http/pagination';
import { decodeTimeCursor } from '../../http/timeCursor';
import type { ServerContext } from '../../serverContext';
import { requireReadableStudent } from '../school/requireReadableStudent';
import { runWithSchoolLock } from '../school/runWithSchoolLock';
import { requireAgendaAccess } from './interviewAuthorization';
import {
  listAgendaInterviews,
  listInterviewHistory,
  listStudentInterviews,
} from './interviewQueries';
import { publishSlots } from './publishSlots';
import {
  deleteSlot,
  deleteSlotsOnDate,
  listStudentTeacherIds,
  listUpcomingSlots,
} from './slotQueries';

export function registerAgendaRoutes(router: Router, context: ServerContext): void {
  const { pool, clock } = context;

  router.get(INTERVIEW_PATHS.agenda, async (request, response) => {
    const access = await requireAgendaAccess(context, request);
    const [interviews, slots] = await Promise.all([
      listAgendaInterviews(pool, access, clock.getNow()),
      listUpcomingSlots(pool, access.organizationId, [access.teacherId], clock.getNow()),
    ]);
    response.json({ interviews, slots } satisfies InterviewAgenda);
  });

  router.get(INTERVIEW_PATHS.history, async (request, response) => {
    const access = await requireAgendaAccess(context, request);
    const afterSortKey = decodeTimeCursor(pageQuerySchema.parse(request.query).cursor);
    const interviews = await listInterviewHistory(pool, access, afterSortKey, clock.getNow());
    response.json(createPage(interviews, ({ startsAt, id }) => [startsAt, id]));
  });

  router.get(INTERVIEW_PATHS.studentAgenda, async (request, response) => {
    const { access, student } = await requireReadableStudent(context, request, ['parent']);
    const teacherIds = await listStudentTeacherIds(pool, access.organizationId, student.id);
    const [interviews, slots] = await Promise.all([
      listStudentInterviews(pool, student.id),
      listUpcomingSlots(pool, access.organizationId, teacherIds, clock.getNow()),
    ]);
    response.json({ interviews, slots } satisfies InterviewAgenda);
  });

  router.put(INTERVIEW_PATHS.slots, async (request, response) => {
    const access = await requireAgendaAccess(context, request);
    const input = interviewSlotsSchema.parse(request.body);
    await runWithSchoolLock(pool, access, client =>
      publishSlots(client, access, input, clock.getNow()),
    );
    response.sendStatus(204);
  });

  router.delete(INTERVIEW_PATHS.slot, async (request, response) => {
    const access = await requireAgendaAccess(context, request);
    await deleteSlot(pool, access, interviewSlotParamsSchema.parse(request.params).slotId);
    response.sendStatus(204);
  });

  router.delete(INTERVIEW_PATHS.slotsOnDate, async (request, response) => {
    const access = await requireAgendaAccess(context, request);
    await deleteSlotsOnDate(pool, access, interviewDateParamsSchema.parse(request.params).date);
    response.sendStatus(204);
  });
}
