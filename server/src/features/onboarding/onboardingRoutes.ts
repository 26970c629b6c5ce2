import {
  ADMIN_ROLES,
  listingRequestSchema,
  ONBOARDING_PATHS,
  organizationParamsSchema,
  organizationRegistrationSchema,
} from '@riwaq/core';
import type { Router } from 'express';
import { runInTransaction } from '../../database/queries';
import { requireRole, requireUser, requireVerifiedUser } from '../../http/authorization';
import { createRateLimiter } from '../../http/rateLimiter';
import type { ServerContext } from '../../serverContext';
import { deleteUnapprovedClaim, listRequestsByUser } from './listingRequestQueries';
import {
  claimOrganization,
  registerOrganization,
  resubmitRegistration,
  withdrawRegistration,
} from './onboardingService';

// Registering and withdrawing in a loop would otherwise bypass the limit on invitation emails.
const REGISTRATION_LIMIT = { name: 'organization_registration', maxCount: 10, windowMinutes: 720 };

export function registerOnboardingRoutes(router: Router, context: ServerContext): void {
  const { pool, clock } = context;
  const registrationLimiter = createRateLimiter(pool, REGISTRATION_LIMIT);

  router.get(ONBOARDING_PATHS.ownRequests, async (request, response) => {
    const { userId } = await requireUser(context, request);
    response.json(await listRequestsByUser(pool, userId));
  });

  router.put(ONBOARDING_PATHS.newOrganization, async (request, response) => {
    const { id: applicantId } = await requireVerifiedUser(context, request);
    const { organizationId } = organizationParamsSchema.parse(request.params);
    const input = organizationRegistrationSchema.parse(request.body);
    await registrationLimiter.consumeAttempt(applicantId);
    const submission = { ...input, organizationId, applicantId, submittedAt: clock.getNow() };
    await runInTransaction(pool, client => registerOrganization(client, submission));
    response.sendStatus(204);
  });

  router.put(ONBOARDING_PATHS.registration, async (request, response) => {
    const { organizationId, userId: applicantId } = await requireRole(
      context,
      request,
      ADMIN_ROLES,
    );
    const input = listingRequestSchema.parse(request.body);
    const submission = { ...input, organizationId, applicantId, submittedAt: clock.getNow() };
    await runInTransaction(pool, client => resubmitRegistration(client, submission));
    response.sendStatus(204);
  });

  router.delete(ONBOARDING_PATHS.registration, async (request, response) => {
    const { organizationId } = await requireRole(context, request, ADMIN_ROLES);
    await runInTransaction(pool, client => withdrawRegistration(client, organizationId));
    response.sendStatus(204);
  });

  router.put(ONBOARDING_PATHS.claim, async (request, response) => {
    const { id: applicantId } = await requireVerifiedUser(context, request);
    const { organizationId } = organizationParamsSchema.parse(request.params);
    const input = listingRequestSchema.parse(request.body);
    const submission = { ...input, organizationId, applicantId, submittedAt: clock.getNow() };
    await runInTransaction(pool, client => claimOrganization(client, submission));
    response.sendStatus(204);
  });

  router.delete(ONBOARDING_PATHS.claim, async (request, response) => {
    const { userId } = await requireUser(context, request);
    const { organizationId } = organizationParamsSchema.parse(request.params);
    await deleteUnapprovedClaim(pool, organizationId, userId);
    response.sendStatus(204);
  });
}
