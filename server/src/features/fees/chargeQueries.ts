import type { CalendarDate, ChargeFilter, FeeCharge, FeeChargeDetail } from '@riwaq/core';
import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Database,
} from '../../database/queries';
import { toSearchPatterns } from '../../database/toSearchPatterns';
import type { OrganizationAccess } from '../../http/authorization';
import { PAGE_SIZE } from '../../http/pagination';

type SchoolDate = Pick<OrganizationAccess, 'organizationId' | 'today'>;

// Every query that uses these fragments passes the school's current date as $2.
const CHARGE_STATUS = `
  CASE WHEN is_cancelled THEN 'cancelled'
       WHEN waived_on IS NOT NULL THEN 'waived'
       WHEN balance = 0 THEN 'paid'
       WHEN due_date < $2 THEN 'overdue'
       WHEN period_start > $2 THEN 'upcoming'
       ELSE 'due' END`;

const CHARGE_COLUMNS = `
  charges.id, fees.name AS "feeName", frequency, classes.name AS "className",
  student_id AS "studentId", students.name AS "studentName", terms.name AS "termName",
  period_start AS "periodStart", due_date AS "dueDate", charges.amount,
  paid_amount AS "paidAmount", balance, ${CHARGE_STATUS} AS status`;

const CHARGE_JOINS = `
  JOIN fees ON fees.id = fee_id
  JOIN classes ON classes.id = class_id
  JOIN students ON students.id = student_id
  JOIN terms ON terms.id = term_id`;

/**
 * The charges due nearest to today come first. An index scan in each direction from today finds the
 * page's due dates, so that only the charges of those dates are sorted by name.
 */
export function listCharges(
  database: Database,
  { organizationId, today }: SchoolDate,
  { query, status, classId }: ChargeFilter,
  afterSortKey: [dueDate: CalendarDate, searchName: string, id: string] | undefined,
): Promise<FeeCharge[]> {
  const [afterDueDate, afterSearchName, afterId] = afterSortKey ?? [];
  return queryRows(
    database,
    `WITH matches AS NOT MATERIALIZED (
       SELECT * FROM (
         SELECT *, abs(due_date - $2::date) AS day_distance,
                (SELECT search_name FROM students WHERE id = student_id) AS search_name
         FROM fee_charges WHERE organization_id = $1
       ) AS charges
       WHERE ($3::text[] IS NULL OR student_id IN (
           SELECT id FROM students WHERE organization_id = $1 AND search_name LIKE ALL($3)
         ))
         AND ($4::text IS NULL OR ${CHARGE_STATUS} = $4)
         AND ($5::uuid IS NULL OR fee_id IN (
           SELECT id FROM fees WHERE organization_id = $1 AND class_id = $5
         ))
         AND ($6::date IS NULL OR (day_distance, due_date, search_name, id) > (abs($6 - $2), $6, $7, $8))
     ), page_dates AS (
       (SELECT day_distance, due_date FROM matches WHERE due_date <= $2
        ORDER BY due_date DESC LIMIT ${PAGE_SIZE + 1})
       UNION ALL
       (SELECT day_distance, due_date FROM matches WHERE due_date > $2
        ORDER BY due_date LIMIT ${PAGE_SIZE + 1})
       ORDER BY day_distance, due_date LIMIT ${PAGE_SIZE + 1}
     ), page AS (
       SELECT id FROM matches WHERE due_date = ANY(ARRAY(SELECT due_date FROM page_dates))
       ORDER BY day_distance, due_date, search_name, id LIMIT ${PAGE_SIZE + 1}
     )
     SELECT ${CHARGE_COLUMNS} FROM page JOIN fee_charges AS charges USING (id) ${CHARGE_JOINS}
     ORDER BY abs(due_date - $2), due_date, search_name, charges.id`,
    [
      organizationId,
      today,
      query ? toSearchPatterns(query) : undefined,
      status,
      classId,
      afterDueDate,
      afterSearchName,
      afterId,
    ],
  );
}

export function listChargesByStudents(
  database: Database,
  { organizationId, today }: SchoolDate,
  studentIds: string[],
): Promise<FeeCharge[]> {
  return queryRows(
    database,
    `SELECT ${CHARGE_COLUMNS} FROM fee_charges AS charges ${CHARGE_JOINS}
     WHERE charges.organization_id = $1 AND student_id = ANY($3)
     ORDER BY due_date, search_name, fees.name`,
    [organizationId, today, studentIds],
  );
}

export function findCharge(
  database: Database,
  { organizationId, today }: SchoolDate,
  chargeId: string,
): Promise<Omit<FeeChargeDetail, 'payments'> | undefined> {
  return queryOptionalRow(
    database,
    `SELECT ${CHARGE_COLUMNS}, waived_on AS "waivedOn", waiver_reason AS "waiverReason"
     FROM fee_charges AS charges ${CHARGE_JOINS}
     WHERE charges.organization_id = $1 AND charges.id = $3`,
    [organizationId, today, chargeId],
  );
}

/** Marks and returns the overdue charges that no earlier call returned. */
export function claimNewlyOverdueCharges(
  database: Database,
  { organizationId, today }: SchoolDate,
): Promise<FeeCharge[]> {
  return queryRows(
    database,
    `WITH charges AS (
       UPDATE fee_charges SET is_overdue_notified = true
       WHERE organization_id = $1 AND balance > 0 AND due_date < $2 AND NOT is_overdue_notified
       RETURNING *
     )
     SELECT ${CHARGE_COLUMNS} FROM charges ${CHARGE_JOINS}`,
    [organizationId, today],
  );
}

export async function updateWaiver(
  database: Database,
  organizationId: string,
  chargeId: string,
  { waivedOn, waiverReason }: Pick<FeeChargeDetail, 'waivedOn' | 'waiverReason'>,
): Promise<void> {
  await executeStatement(
    database,
    'UPDATE fee_charges SET waived_on = $3, waiver_reason = $4 WHERE organization_id = $1 AND id = $2',
    [organizationId, chargeId, waivedOn, waiverReason],
  );
}
