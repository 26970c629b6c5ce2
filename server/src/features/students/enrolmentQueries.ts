import type { CalendarDate, StudentStatus } from '@riwaq/core';
import { executeStatement, type Database } from '../../database/queries';

const LEAVE_REASONS = { active: 'moved', alumni: 'graduated', withdrawn: 'withdrawn' };

/** Closes the open enrolments and sets `nextStatus`. One that has not begun becomes empty. */
export async function endEnrolments(
  database: Database,
  studentIds: string[],
  nextStatus: StudentStatus,
  today: CalendarDate,
): Promise<void> {
  await executeStatement(
    database,
    `WITH ended_enrolments AS (
       UPDATE enrolments SET left_on = greatest(joined_on, $2), leave_reason = $3
       WHERE student_id = ANY($1) AND left_on IS NULL
       RETURNING student_id
     )
     UPDATE students SET status = $4 FROM ended_enrolments WHERE id = student_id`,
    [studentIds, today, LEAVE_REASONS[nextStatus], nextStatus],
  );
}

/** Opens an enrolment for each student from `today`, or from when their last one ends if later. */
export async function startEnrolments(
  database: Database,
  studentIds: string[],
  sectionId: string,
  today: CalendarDate,
): Promise<void> {
  await executeStatement(
    database,
    `WITH placed_students AS (
       UPDATE students SET status = 'active', section_id = $2 WHERE id = ANY($1)
       RETURNING organization_id, id
     )
     INSERT INTO enrolments (organization_id, student_id, section_id, joined_on)
     SELECT organization_id, id, $2,
            greatest($3, (SELECT max(left_on) FROM enrolments WHERE student_id = placed_students.id))
     FROM placed_students`,
    [studentIds, sectionId, today],
  );
}

/**
 * Sets the start of the first enrolment. Those that a move ended before they began do not count, and
 * stay empty. Returns false, and changes nothing, when `joinedOn` is after that enrolment's end.
 */
export async function updateFirstJoiningDate(
  database: Database,
  studentId: string,
  joinedOn: CalendarDate,
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    `WITH first_enrolment AS (
       SELECT id AS first_id, left_on AS first_left_on FROM enrolments
       WHERE student_id = $1 AND NOT (isempty(period) AND leave_reason = 'moved')
       ORDER BY id LIMIT 1
     )
     UPDATE enrolments
     SET joined_on = $2, left_on = CASE WHEN id = first_id THEN left_on ELSE $2 END
     FROM first_enrolment
     WHERE student_id = $1 AND id <= first_id AND (first_left_on IS NULL OR first_left_on >= $2)`,
    [studentId, joinedOn],
  );
  return rowCount > 0;
}
