/** The Passage in the columns of `tableName`, or null. */
export function buildPassageJson(tableName: string): string {
  return `CASE WHEN ${tableName}.surah IS NOT NULL THEN json_build_object(
    'surah', ${tableName}.surah, 'ayahFrom', ${tableName}.ayah_from, 'ayahTo', ${tableName}.ayah_to
  ) END`;
}

export const ASSIGNMENT_TABLES = `
  assignments
  JOIN sections ON sections.id = assignments.section_id
  JOIN classes ON classes.id = sections.class_id
  LEFT JOIN subjects ON subjects.id = assignments.subject_id`;

/** An Assignment, selected from ASSIGNMENT_TABLES. */
export const ASSIGNMENT_COLUMNS = `
  assignments.id, assignments.organization_id AS "organizationId", sections.id AS "sectionId",
  classes.name AS "className", sections.name AS "sectionName", cycle, kind,
  ${buildPassageJson('assignments')} AS passage,
  subjects.id AS "subjectId", subjects.name AS "subjectName", description,
  full_marks AS "fullMarks", deduct_per_mistake AS "deductPerMistake", due_date AS "dueDate"`;

/** An AssignmentResult, from `assignment_results AS results`. */
export const RESULT_JSON = `json_build_object(
  'studentId', results.student_id, 'mistakeCount', mistake_count, 'score', score,
  'behaviour', behaviour, 'note', note, 'ownPassage', ${buildPassageJson('results')}
)`;

/** The student_id of everyone whom the current row of `assignments` applies to. */
export const ASSIGNED_STUDENTS_SQL = `
  SELECT student_id FROM enrolments
  WHERE section_id = assignments.section_id AND period @> assignments.due_date
  UNION
  SELECT student_id FROM assignment_results WHERE assignment_id = assignments.id`;

/** Selects the PreviousResult of `studentIdSql` before the current row of `assignments`. */
export function buildPreviousResultSql(studentIdSql: string): string {
  // A backward index scan of `earlier` stops at the first result. Without the inner LIMIT, or with
  // IS NOT DISTINCT FROM on subject_id, the planner sorts all of the student's results instead.
  return `
    SELECT json_build_object(
      'studentId', results.student_id, 'score', results.score, 'maxMarks', earlier.full_marks,
      'ownPassage', ${buildPassageJson('results')}
    ) AS previous_result
    FROM assignments AS earlier, LATERAL (
      SELECT * FROM assignment_results
      WHERE assignment_id = earlier.id AND student_id = ${studentIdSql} LIMIT 1
    ) AS results
    WHERE earlier.section_id = assignments.section_id AND earlier.due_date < assignments.due_date
      AND earlier.cycle = assignments.cycle AND earlier.kind = assignments.kind
      AND (earlier.kind = 'quran' OR earlier.subject_id = assignments.subject_id)
    ORDER BY earlier.due_date DESC, earlier.id DESC
    LIMIT 1`;
}
