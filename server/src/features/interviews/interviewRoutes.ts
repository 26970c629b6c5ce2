import {
  INTERVIEW_PATHS,
  interviewBookingSchema,
  interviewConfirmationSchema,
  interviewParamsSchema,
  interviewProposalSchema,
  SCHOOL_STAFF_ROLES,
} from '@riwaq/core';
import type { Router } from 'express';
import { requireRole } from '../../http/authorization';
import type { ServerContext } from '../../serverContext';
import { runWithSchoolLock } from '../school/runWithSchoolLock';
import { requireStudentAccess } from '../school/schoolAuthorization';
import { requireAgendaAccess, requireInterviewAccess } from './interviewAuthorization';
import { bookInterview, proposeInterview } from './schedulingService';
import {
  cancelInterview,
  completeInterview,
  confirmInterview,
  reopenInterview,
} from './statusService';

export function registerInterviewRoutes(router: Router, context: ServerContext): void {
  const { pool, clock } = context;

  router.put(INTERVIEW_PATHS.proposal, async (request, response) => {
    const access = await requireAgendaAccess(context, request);
    const { interviewId } = interviewParamsSchema.parse(request.params);
    const proposal = interviewProposalSchema.parse(request.body);
    await runWithSchoolLock(pool, access, client =>
      proposeInterview(client, access, interviewId, proposal, clock.getNow()),
    );
    response.sendStatus(204);
  });

  router.put(INTERVIEW_PATHS.booking, async (request, response) => {
    const access = await requireRole(context, request, ['parent']);
    const { interviewId } = interviewParamsSchema.parse(request.params);
    const booking = interviewBookingSchema.parse(request.body);
    await requireStudentAccess(pool, access, ['parent'], booking.studentId);
    await runWithSchoolLock(pool, access, client =>
      bookInterview(client, access, interviewId, booking, clock.getNow()),
    );
    response.sendStatus(204);
  });

  router.put(INTERVIEW_PATHS.confirmation, async (request, response) => {
    const access = await requireInterviewAccess(context, request, ['parent']);
    const { startsAt } = interviewConfirmationSchema.parse(request.body);
    await runWithSchoolLock(pool, access, client =>
      confirmInterview(client, access, startsAt, clock.getNow()),
    );
    response.sendStatus(204);
  });

  router.put(INTERVIEW_PATHS.cancellation, async (request, response) => {
    const access = await requireInterviewAccess(context, request, [
      ...SCHOOL_STAFF_ROLES,
      'parent',
    ]);
    await runWithSchoolLock(pool, access, client =>
      cancelInterview(client, access, clock.getNow()),
    );
    response.sendStatus(204);
  });

  router.put(INTERVIEW_PATHS.completion, async (request, response) => {
    const access = await requireInterviewAccess(context, request, SCHOOL_STAFF_ROLES);
    await runWithSchoolLock(pool, access, client => completeInterview(client, access));
    response.sendStatus(204);
  });

  router.delete(INTERVIEW_PATHS.completion, async (request, response) => {
    const access = await requireInterviewAccess(context, request, SCHOOL_STAFF_ROLES);
    await runWithSchoolLock(pool, access, client => reopenInterview(client, access));
    response.sendStatus(204);
  });
}
