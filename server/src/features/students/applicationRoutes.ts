import {
  APPLICATION_PATHS,
  applicationDecisionSchema,
  applicationListQuerySchema,
  applicationParamsSchema,
  applicationSchema,
  getZonedDate,
  organizationParamsSchema,
  rejectFutureBirthDate,
  type ApplicationPage,
} from '@riwaq/core';
import type { Router } from 'express';
import { randomUUID } from 'node:crypto';
import {
  requireUser,
  requireVerifiedUser,
  requireVisibleOrganization,
} from '../../http/authorization';
import { createPage } from '../../http/pagination';
import { createRateLimiter } from '../../http/rateLimiter';
import { decodeTimeCursor } from '../../http/timeCursor';
import type { ServerContext } from '../../serverContext';
import { runWithBilling } from '../fees/billingService';
import { runWithSchoolLock } from '../school/runWithSchoolLock';
import { requireSchoolAdmin } from '../school/schoolAuthorization';
import {
  countSubmittedApplications,
  listApplications,
  listApplicationsByApplicant,
} from './applicationQueries';
import { decideApplication, submitApplication, withdrawApplication } from './applicationService';

const SUBMISSION_LIMIT = { name: 'application_submission', maxCount: 20, windowMinutes: 60 };

export function registerApplicationRoutes(router: Router, context: ServerContext): void {
  const { pool, clock } = context;
  const submissionLimiter = createRateLimiter(pool, SUBMISSION_LIMIT);

  router.get(APPLICATION_PATHS.ownApplications, async (request, response) => {
    const { userId } = await requireUser(context, request);
    response.json(await listApplicationsByApplicant(pool, userId));
  });

  router.put(APPLICATION_PATHS.application, async (request, response) => {
    const { id: applicantId } = await requireVerifiedUser(context, request);
    const { id: organizationId, timeZone } = await requireVisibleOrganization(context, request);
    const key = { ...applicationParamsSchema.parse(request.params), organizationId, applicantId };
    const now = clock.getNow();
    const input = rejectFutureBirthDate(applicationSchema, getZonedDate(now, timeZone)).parse(
      request.body,
    );
    await submissionLimiter.consumeAttempt(applicantId);
    await runWithSchoolLock(pool, key, client => submitApplication(client, key, input, now));
    response.sendStatus(204);
  });

  router.delete(APPLICATION_PATHS.application, async (request, response) => {
    const { userId: applicantId } = await requireUser(context, request);
    const { organizationId } = organizationParamsSchema.parse(request.params);
    const key = { ...applicationParamsSchema.parse(request.params), organizationId, applicantId };
    await runWithSchoolLock(pool, key, client => withdrawApplication(client, key));
    response.sendStatus(204);
  });

  router.get(APPLICATION_PATHS.applications, async (request, response) => {
    const { organizationId } = await requireSchoolAdmin(context, request);
    const { status, cursor } = applicationListQuerySchema.parse(request.query);
    const [applications, submittedCount] = await Promise.all([
      listApplications(pool, organizationId, status, decodeTimeCursor(cursor)),
      countSubmittedApplications(pool, organizationId),
    ]);
    const page = createPage(applications, ({ submittedAt, id }) => [submittedAt, id]);
    response.json({ ...page, submittedCount } satisfies ApplicationPage);
  });

  router.put(APPLICATION_PATHS.decision, async (request, response) => {
    const access = await requireSchoolAdmin(context, request);
    const { applicationId } = applicationParamsSchema.parse(request.params);
    const decision = applicationDecisionSchema.parse(request.body);
    const key = { organizationId: access.organizationId, applicationId, studentId: randomUUID() };
    await runWithBilling(pool, { ...access, studentIds: [key.studentId] }, client =>
      decideApplication(client, key, decision, clock.getNow()),
    );
    response.sendStatus(204);
  });
}
