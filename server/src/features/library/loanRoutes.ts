import {
  FAMILY_ROLES,
  LIBRARY_PATHS,
  libraryDateCursorSchema,
  loanListQuerySchema,
  loanOutcomeSchema,
  loanRenewalSchema,
  loanSchema,
  schoolRecordParamsSchema,
  type Role,
} from '@riwaq/core';
import type { Router } from 'express';
import { createPage, decodeCursor } from '../../http/pagination';
import type { ServerContext } from '../../serverContext';
import { requireAdminRecordKey } from '../school/requireAdminRecordKey';
import { requireReadableStudent } from '../school/requireReadableStudent';
import { requireSchoolAdmin } from '../school/schoolAuthorization';
import { listLoanHistory, listOpenLoans } from './loanQueries';
import { lendItem, removeLoan, renewLoan, setLoanOutcome } from './loanService';

const LOAN_READER_ROLES: readonly Role[] = ['school_admin', ...FAMILY_ROLES];

export function registerLoanRoutes(router: Router, context: ServerContext): void {
  const { pool } = context;

  router.get(LIBRARY_PATHS.loans, async (request, response) => {
    const access = await requireSchoolAdmin(context, request);
    const { cursor, ...filter } = loanListQuerySchema.parse(request.query);
    const loans = await listOpenLoans(
      pool,
      access,
      filter,
      decodeCursor(cursor, libraryDateCursorSchema),
    );
    response.json(createPage(loans, loan => [loan.dueDate, loan.id]));
  });

  router.get(LIBRARY_PATHS.studentLoans, async (request, response) => {
    const { access, student } = await requireReadableStudent(context, request, LOAN_READER_ROLES);
    const studentKey = { organizationId: access.organizationId, id: student.id };
    response.json(await listLoanHistory(pool, 'student_id', studentKey));
  });

  router.put(LIBRARY_PATHS.loan, async (request, response) => {
    const { today } = await requireSchoolAdmin(context, request);
    const key = schoolRecordParamsSchema.parse(request.params);
    await lendItem(pool, key, loanSchema.parse(request.body), today);
    response.sendStatus(204);
  });

  router.delete(LIBRARY_PATHS.loan, async (request, response) => {
    await removeLoan(pool, await requireAdminRecordKey(context, request));
    response.sendStatus(204);
  });

  router.put(LIBRARY_PATHS.renewal, async (request, response) => {
    const key = await requireAdminRecordKey(context, request);
    await renewLoan(pool, key, loanRenewalSchema.parse(request.body).dueDate);
    response.sendStatus(204);
  });

  router.put(LIBRARY_PATHS.outcome, async (request, response) => {
    const { today } = await requireSchoolAdmin(context, request);
    const key = schoolRecordParamsSchema.parse(request.params);
    await setLoanOutcome(pool, key, loanOutcomeSchema.parse(request.body).outcome, today);
    response.sendStatus(204);
  });
}
