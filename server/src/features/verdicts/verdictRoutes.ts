import {
  pageQuerySchema,
  studentParamsSchema,
  VERDICT_PATHS,
  verdictDecisionSchema,
  verdictListQuerySchema,
  verdictSchema,
  type OwnVerdict,
  type PublicVerdict,
  type Verdict,
} from '@riwaq/core';
import type { Router } from 'express';
import { runInTransaction } from '../../database/queries';
import { requireVisibleOrganization } from '../../http/authorization';
import { ForbiddenError } from '../../http/httpErrors';
import { createPage } from '../../http/pagination';
import { decodeTimeCursor } from '../../http/timeCursor';
import type { ServerContext } from '../../serverContext';
import { requireReadableStudent } from '../school/requireReadableStudent';
import { requireSchoolAdmin } from '../school/schoolAuthorization';
import { decideVerdict } from './decideVerdict';
import { submitVerdict } from './submitVerdict';
import { deleteVerdict, findVerdict, listVerdicts } from './verdictQueries';

function getSortKey({ submittedAt, studentId }: PublicVerdict): string[] {
  return [submittedAt, studentId];
}

function toPublicVerdict(verdict: Verdict): PublicVerdict {
  const { studentId, studentName, graduationYear, text, submittedAt } = verdict;
  return { studentId, studentName, graduationYear, text, submittedAt };
}

export function registerVerdictRoutes(router: Router, context: ServerContext): void {
  const { pool, clock } = context;

  router.get(VERDICT_PATHS.approvedVerdicts, async (request, response) => {
    const { id } = await requireVisibleOrganization(context, request);
    const { cursor } = pageQuerySchema.parse(request.query);
    const verdicts = await listVerdicts(pool, id, 'approved', decodeTimeCursor(cursor));
    response.json(createPage(verdicts.map(toPublicVerdict), getSortKey));
  });

  router.get(VERDICT_PATHS.verdicts, async (request, response) => {
    const { organizationId } = await requireSchoolAdmin(context, request);
    const { status, cursor } = verdictListQuerySchema.parse(request.query);
    const verdicts = await listVerdicts(pool, organizationId, status, decodeTimeCursor(cursor));
    response.json(createPage(verdicts, getSortKey));
  });

  router.get(VERDICT_PATHS.verdict, async (request, response) => {
    const { access, student } = await requireReadableStudent(context, request, ['student']);
    const verdict = await findVerdict(pool, access.organizationId, student.id);
    response.json({ verdict: verdict ?? null } satisfies OwnVerdict);
  });

  router.put(VERDICT_PATHS.verdict, async (request, response) => {
    const { access, student } = await requireReadableStudent(context, request, ['student']);
    if (student.status !== 'alumni') {
      throw new ForbiddenError('ALUMNI_ONLY');
    }
    const { text } = verdictSchema.parse(request.body);
    await runInTransaction(pool, client =>
      submitVerdict(client, access, student, text, clock.getNow()),
    );
    response.sendStatus(204);
  });

  router.delete(VERDICT_PATHS.verdict, async (request, response) => {
    const { student } = await requireReadableStudent(context, request, ['student']);
    await deleteVerdict(pool, student.id);
    response.sendStatus(204);
  });

  router.put(VERDICT_PATHS.decision, async (request, response) => {
    const { organizationId } = await requireSchoolAdmin(context, request);
    const { studentId } = studentParamsSchema.parse(request.params);
    const decision = verdictDecisionSchema.parse(request.body);
    await runInTransaction(pool, client =>
      decideVerdict(client, organizationId, studentId, decision, clock.getNow()),
    );
    response.sendStatus(204);
  });
}
