import {
  type CalendarDate,
  type LibraryLoan,
  type LoanFilter,
  type LoanInput,
  type LoanOutcome,
  type SchoolRecordKey,
} from '@riwaq/core';
import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Database,
} from '../../database/queries';
import { toSearchPatterns } from '../../database/toSearchPatterns';
import type { OrganizationAccess } from '../../http/authorization';
import { PAGE_SIZE } from '../../http/pagination';

const MAX_CLOSED_LOAN_COUNT = 20;

const SELECT_SCHOOL_LOANS = `
  SELECT loans.id, item_id AS "itemId", title, author, student_id AS "studentId",
         students.name AS "studentName", lent_on AS "lentOn", due_date AS "dueDate",
         renewal_count AS "renewalCount", closed_on AS "closedOn", outcome
  FROM library_loans AS loans
  JOIN library_items ON library_items.id = item_id
  JOIN students ON students.id = student_id
  WHERE loans.organization_id = $1`;

/** `query` searches the student's name, the title and the author. */
export function listOpenLoans(
  database: Database,
  { organizationId, today }: OrganizationAccess,
  { query = '', status }: LoanFilter,
  afterSortKey: [dueDate: CalendarDate, id: string] | undefined,
): Promise<LibraryLoan[]> {
  return queryRows(
    database,
    `${SELECT_SCHOOL_LOANS} AND closed_on IS NULL
       AND ($2 = 'open' OR due_date < $3)
       AND search_name || ' ' || search_text LIKE ALL($4)
       AND ($5::date IS NULL OR (due_date, loans.id) > ($5, $6))
     ORDER BY due_date, loans.id
     LIMIT ${PAGE_SIZE + 1}`,
    [organizationId, status, today, toSearchPatterns(query), afterSortKey?.[0], afterSortKey?.[1]],
  );
}

/** Every open loan of an item or a student by due date, then the latest closed ones. */
export function listLoanHistory(
  database: Database,
  columnName: 'item_id' | 'student_id',
  { organizationId, id }: SchoolRecordKey,
): Promise<LibraryLoan[]> {
  return queryRows(
    database,
    `(${SELECT_SCHOOL_LOANS} AND ${columnName} = $2 AND closed_on IS NULL)
     UNION ALL
     (${SELECT_SCHOOL_LOANS} AND ${columnName} = $2 AND closed_on IS NOT NULL
      ORDER BY closed_on DESC LIMIT ${MAX_CLOSED_LOAN_COUNT})
     ORDER BY "closedOn" DESC NULLS FIRST, "dueDate", id`,
    [organizationId, id],
  );
}

export function findLoan(
  database: Database,
  { organizationId, id }: SchoolRecordKey,
): Promise<LibraryLoan | undefined> {
  return queryOptionalRow(database, `${SELECT_SCHOOL_LOANS} AND loans.id = $2`, [
    organizationId,
    id,
  ]);
}

export async function insertLoan(
  database: Database,
  { organizationId, id }: SchoolRecordKey,
  loan: LoanInput,
  today: CalendarDate,
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO library_loans (organization_id, id, item_id, student_id, lent_on, due_date)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [organizationId, id, loan.itemId, loan.studentId, today, loan.dueDate],
  );
}

/** A replay finds the due date already set, and counts no second renewal. */
export async function extendLoan(
  database: Database,
  loanId: string,
  dueDate: CalendarDate,
): Promise<void> {
  await executeStatement(
    database,
    `UPDATE library_loans SET due_date = $2, renewal_count = renewal_count + 1
     WHERE id = $1 AND closed_on IS NULL AND due_date < $2`,
    [loanId, dueDate],
  );
}

export async function updateLoanOutcome(
  database: Database,
  loanId: string,
  outcome: LoanOutcome | null,
  today: CalendarDate,
): Promise<void> {
  await executeStatement(
    database,
    'UPDATE library_loans SET outcome = $2, closed_on = $3 WHERE id = $1 AND outcome IS DISTINCT FROM $2',
    [loanId, outcome, outcome === null ? null : today],
  );
}

export async function deleteLoan(database: Database, loanId: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM library_loans WHERE id = $1', [loanId]);
}
