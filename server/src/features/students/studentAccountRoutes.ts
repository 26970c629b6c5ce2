import {
  invitationParamsSchema,
  STUDENT_PATHS,
  studentAccountParamsSchema,
  studentInvitationSchema,
  type StudentAccounts,
  type UninvitedGuardians,
} from '@riwaq/core';
import type { Router } from 'express';
import { requireFound } from '../../http/httpErrors';
import { createRateLimiter } from '../../http/rateLimiter';
import type { ServerContext } from '../../serverContext';
import { requireReadableStudent } from '../school/requireReadableStudent';
import { runWithSchoolLock } from '../school/runWithSchoolLock';
import { requireSchoolAdmin } from '../school/schoolAuthorization';
import { findInvitation } from '../team/invitationQueries';
import {
  listLinkedAccounts,
  listStudentInvitations,
  listUninvitedGuardians,
} from './studentAccountQueries';
import { createStudentInvitations, inviteGuardians, unlinkAccount } from './studentAccountService';

const INVITATION_LIMIT = { name: 'student_invitation', maxCount: 400, windowMinutes: 60 };

export function registerStudentAccountRoutes(router: Router, context: ServerContext): void {
  const { pool, clock } = context;
  const invitationLimiter = createRateLimiter(pool, INVITATION_LIMIT);

  router.get(STUDENT_PATHS.accounts, async (request, response) => {
    const { access, student } = await requireReadableStudent(context, request, ['school_admin']);
    const [accounts, invitations] = await Promise.all([
      listLinkedAccounts(pool, access.organizationId, student.id),
      listStudentInvitations(pool, access.organizationId, student.id),
    ]);
    response.json({ accounts, invitations } satisfies StudentAccounts);
  });

  router.delete(STUDENT_PATHS.account, async (request, response) => {
    const access = await requireSchoolAdmin(context, request);
    const key = studentAccountParamsSchema.parse(request.params);
    await runWithSchoolLock(pool, access, client =>
      unlinkAccount(client, access.organizationId, key),
    );
    response.sendStatus(204);
  });

  router.put(STUDENT_PATHS.invitation, async (request, response) => {
    const access = await requireSchoolAdmin(context, request);
    const { invitationId: id } = invitationParamsSchema.parse(request.params);
    const input = studentInvitationSchema.parse(request.body);
    await invitationLimiter.consumeAttempt(access.userId);
    await runWithSchoolLock(pool, access, client =>
      createStudentInvitations(client, access, [{ ...input, id }], clock.getNow()),
    );
    response.json(
      requireFound(await findInvitation(pool, access.organizationId, id), 'invitation'),
    );
  });

  router.get(STUDENT_PATHS.guardianInvitations, async (request, response) => {
    const { organizationId } = await requireSchoolAdmin(context, request);
    const guardians = await listUninvitedGuardians(pool, organizationId, clock.getNow());
    response.json({ guardianCount: guardians.length } satisfies UninvitedGuardians);
  });

  router.post(STUDENT_PATHS.guardianInvitations, async (request, response) => {
    const access = await requireSchoolAdmin(context, request);
    await invitationLimiter.consumeAttempt(access.userId);
    const guardianCount = await runWithSchoolLock(pool, access, client =>
      inviteGuardians(client, access, clock.getNow()),
    );
    response.json({ guardianCount } satisfies UninvitedGuardians);
  });
}
