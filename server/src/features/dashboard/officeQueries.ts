import { TERM_PLANNING_DAY_COUNT, type DateRange, type OfficeStatistics } from '@riwaq/core';
import { queryRow, type Database } from '../../database/queries';
import type { OrganizationAccess } from '../../http/authorization';

export function getOfficeStatistics(
  database: Database,
  { organizationId, today, timeZone }: OrganizationAccess,
  { startDate, endDate }: DateRange,
): Promise<OfficeStatistics> {
  return queryRow(
    database,
    `SELECT
       (SELECT json_build_object(
          'collectedAmount', (
            SELECT coalesce(sum(amount), 0) FROM fee_payments
            WHERE organization_id = $1 AND paid_on BETWEEN $3 AND $4 AND reversed_on IS NULL
          ),
          'dueAmount', coalesce(sum(balance) FILTER (WHERE $2 BETWEEN period_start AND due_date), 0),
          'overdueAmount', coalesce(sum(balance) FILTER (WHERE due_date < $2), 0),
          'overdueStudentCount', count(DISTINCT student_id) FILTER (WHERE due_date < $2)
        ) FROM fee_charges WHERE organization_id = $1 AND balance > 0
       ) AS fees,
       (SELECT json_build_object(
          'lentCount', (
            SELECT count(*) FROM library_loans WHERE organization_id = $1 AND lent_on BETWEEN $3 AND $4
          ),
          'loanedCount', count(*),
          'overdueCount', count(*) FILTER (WHERE due_date < $2)
        ) FROM library_loans WHERE organization_id = $1 AND closed_on IS NULL
       ) AS library,
       (SELECT json_build_object(
          'submittedCount', count(*), 'oldestDate', (min(submitted_at) AT TIME ZONE $5)::date
        ) FROM applications WHERE organization_id = $1 AND status = 'submitted'
       ) AS applications,
       (SELECT count(*) FROM verdicts WHERE organization_id = $1 AND status = 'pending'
       ) AS "pendingVerdictCount",
       (SELECT id FROM (
          SELECT *, lag(id) OVER (ORDER BY start_date) AS previous_id
          FROM terms WHERE organization_id = $1
        ) AS terms
        WHERE $2 BETWEEN start_date - ${TERM_PLANNING_DAY_COUNT} AND end_date
          AND EXISTS (SELECT FROM schedule_slots WHERE term_id = previous_id)
          AND NOT EXISTS (SELECT FROM schedule_slots WHERE term_id = terms.id)
        ORDER BY start_date LIMIT 1
       ) AS "unscheduledTermId"`,
    [organizationId, today, startDate, endDate, timeZone],
  );
}
