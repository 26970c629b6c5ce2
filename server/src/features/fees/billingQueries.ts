import type {
  BillingInputs,
  CalendarDate,
  Fee,
  FeeSchedule,
  PlannedCharge,
  StoredCharge,
} from '@riwaq/core';
import { executeStatement, queryRow, queryRows, type Database } from '../../database/queries';

export interface BillingScope {
  organizationId: string;
  /** The school's current date. */
  today: CalendarDate;
  /** Undefined covers every student of the school. */
  studentIds?: string[];
  /** Undefined covers every fee of the school. */
  feeId?: string;
}

export interface BillableSchool {
  organizationId: string;
  organizationName: string;
  timeZone: string;
}

/** The fees of `scope` that have charged one of its students, or that could. */
export function listBillableFees(
  database: Database,
  { organizationId, studentIds, feeId }: BillingScope,
): Promise<(FeeSchedule & Pick<Fee, 'id' | 'classId' | 'stoppedOn'>)[]> {
  return queryRows(
    database,
    `SELECT id, class_id AS "classId", frequency, due_day AS "dueDay", bills_from AS "billsFrom",
            stopped_on AS "stoppedOn"
     FROM fees
     WHERE organization_id = $1 AND ($3::uuid IS NULL OR id = $3)
       AND ($2::uuid[] IS NULL
            OR id IN (SELECT fee_id FROM fee_charges WHERE student_id = ANY($2))
            OR class_id IN (SELECT class_id FROM enrolments JOIN sections ON sections.id = section_id
                            WHERE enrolments.organization_id = $1 AND student_id = ANY($2)))`,
    [organizationId, studentIds, feeId],
  );
}

export function getBillingInputs(
  database: Database,
  { organizationId, today, studentIds }: BillingScope,
): Promise<BillingInputs> {
  return queryRow(
    database,
    `SELECT $2::date AS today,
       (SELECT coalesce(json_agg(term ORDER BY "startDate"), '[]') FROM (
          SELECT id, name, start_date AS "startDate", end_date AS "endDate"
          FROM terms WHERE organization_id = $1
       ) AS term) AS terms,
       (SELECT coalesce(json_agg(student), '[]') FROM (
          SELECT student_id AS id,
                 json_agg(
                   json_build_object('classId', class_id, 'joinedOn', joined_on, 'leftOn', left_on)
                   ORDER BY joined_on
                 ) AS enrolments
          FROM enrolments JOIN sections ON sections.id = section_id
          WHERE enrolments.organization_id = $1 AND NOT isempty(period)
            AND ($3::uuid[] IS NULL OR student_id = ANY($3))
          GROUP BY student_id
       ) AS student) AS students`,
    [organizationId, today, studentIds],
  );
}

export function listStoredCharges(
  database: Database,
  feeId: string,
  studentIds: string[] | undefined,
): Promise<StoredCharge[]> {
  return queryRows(
    database,
    `SELECT id, student_id AS "studentId", period_key AS "periodKey", period_start AS "periodStart",
            term_id AS "termId", due_date AS "dueDate", is_cancelled AS "isCancelled",
            balance = 0 OR is_overdue_notified AS "hasFinalDates"
     FROM fee_charges WHERE fee_id = $1 AND ($2::uuid[] IS NULL OR student_id = ANY($2))`,
    [feeId, studentIds],
  );
}

/** A new charge copies the fee's amount, and an existing one keeps its own. */
export async function upsertCharges(
  database: Database,
  feeId: string,
  charges: PlannedCharge[],
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO fee_charges (organization_id, fee_id, amount, student_id, term_id, period_key,
                              period_start, due_date)
     SELECT organization_id, id, amount, planned.*
     FROM fees, json_to_recordset($2) AS planned (
       "studentId" uuid, "termId" uuid, "periodKey" text, "periodStart" date, "dueDate" date
     )
     WHERE id = $1
     ON CONFLICT (student_id, fee_id, period_key) DO UPDATE
     SET term_id = excluded.term_id, period_start = excluded.period_start,
         due_date = excluded.due_date, is_cancelled = false`,
    [feeId, JSON.stringify(charges)],
  );
}

/** Cancels the charges that have a payment or a waiver, and deletes the others. */
export async function removeCharges(database: Database, chargeIds: string[]): Promise<void> {
  await executeStatement(
    database,
    `WITH cancelled_charges AS (
       UPDATE fee_charges SET is_cancelled = true
       WHERE id = ANY($1)
         AND (waived_on IS NOT NULL
              OR EXISTS (SELECT FROM fee_payments WHERE charge_id = fee_charges.id))
       RETURNING id
     )
     DELETE FROM fee_charges WHERE id = ANY($1) AND id NOT IN (SELECT id FROM cancelled_charges)`,
    [chargeIds],
  );
}

/** The schools whose date has advanced since their fees were last processed. */
export function listUnprocessedSchools(database: Database, now: Date): Promise<BillableSchool[]> {
  return queryRows(
    database,
    `SELECT DISTINCT organization_id AS "organizationId", organizations.name AS "organizationName",
            time_zone AS "timeZone"
     FROM fees JOIN organizations ON organizations.id = organization_id
     WHERE processed_on < ($1::timestamptz AT TIME ZONE time_zone)::date`,
    [now],
  );
}

export async function markFeesProcessed(
  database: Database,
  { organizationId, today }: BillingScope,
): Promise<void> {
  await executeStatement(database, 'UPDATE fees SET processed_on = $2 WHERE organization_id = $1', [
    organizationId,
    today,
  ]);
}
