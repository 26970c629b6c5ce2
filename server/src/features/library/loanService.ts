import type { CalendarDate, LoanInput, LoanOutcome, SchoolRecordKey } from '@riwaq/core';
import type { Pool } from 'pg';
import { ConflictError, InvalidFieldError, requireFound } from '../../http/httpErrors';
import { listStudentsById } from '../students/studentQueries';
import { deleteLoan, extendLoan, findLoan, insertLoan, updateLoanOutcome } from './loanQueries';
import { runWithItemLock } from './runWithItemLock';

export function lendItem(
  pool: Pool,
  key: SchoolRecordKey,
  loan: LoanInput,
  today: CalendarDate,
): Promise<void> {
  return runWithItemLock(pool, key.organizationId, loan.itemId, async client => {
    const isReplay = (await findLoan(client, key)) !== undefined;
    if (isReplay) {
      return;
    }
    if (loan.dueDate < today) {
      throw new InvalidFieldError('dueDate', 'pastLoanDueDate');
    }
    const [student] = await listStudentsById(client, key.organizationId, [loan.studentId]);
    if (requireFound(student, 'student').status !== 'active') {
      throw new InvalidFieldError('studentId', 'borrowerHasLeft');
    }
    await insertLoan(client, key, loan, today);
  });
}

export async function renewLoan(
  pool: Pool,
  key: SchoolRecordKey,
  dueDate: CalendarDate,
): Promise<void> {
  const loan = requireFound(await findLoan(pool, key), 'loan');
  if (loan.closedOn !== null) {
    throw new ConflictError('LOAN_CLOSED', { title: loan.title });
  }
  if (dueDate < loan.dueDate) {
    throw new InvalidFieldError('dueDate', 'renewalNotLater');
  }
  await extendLoan(pool, loan.id, dueDate);
}

export async function setLoanOutcome(
  pool: Pool,
  key: SchoolRecordKey,
  outcome: LoanOutcome | null,
  today: CalendarDate,
): Promise<void> {
  const loan = requireFound(await findLoan(pool, key), 'loan');
  await runWithItemLock(pool, key.organizationId, loan.itemId, client =>
    updateLoanOutcome(client, loan.id, outcome, today),
  );
}

/** For a loan recorded by mistake. */
export async function removeLoan(pool: Pool, key: SchoolRecordKey): Promise<void> {
  const loan = await findLoan(pool, key);
  if (loan) {
    await runWithItemLock(pool, key.organizationId, loan.itemId, client =>
      deleteLoan(client, loan.id),
    );
  }
}
