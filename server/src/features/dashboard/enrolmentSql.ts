/** A window expression: true when the student's previous row of `enrolments` ended with a move. */
export const IS_MOVE_SQL = `(
  lag(leave_reason) OVER (PARTITION BY student_id ORDER BY enrolments.id) IS NOT DISTINCT FROM 'moved'
)`;
