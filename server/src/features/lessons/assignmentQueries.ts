import type {
  Assignment,
  AssignmentCursor,
  AssignmentInput,
  AssignmentKey,
  AssignmentSummary,
  AssignmentWithResults,
  MarkingSheet,
} from '@riwaq/core';
import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Database,
} from '../../database/queries';
import { PAGE_SIZE } from '../../http/pagination';
import {
  ASSIGNED_STUDENTS_SQL,
  ASSIGNMENT_COLUMNS,
  ASSIGNMENT_TABLES,
  buildPreviousResultSql,
  RESULT_JSON,
} from './assignmentSql';

/** More than a week, so that a weekend school's last lesson is still current in any time zone. */
const CURRENT_PAST_DAY_COUNT = 8;
const MAX_CURRENT_ASSIGNMENT_COUNT = 60;

interface AssignmentSearch {
  organizationId: string;
  sectionIds: string[];
  cursor: AssignmentCursor | undefined;
}

/** An AssignmentWithResults, selected from ASSIGNMENT_TABLES. */
const ASSIGNMENT_WITH_RESULTS_COLUMNS = `
  (SELECT to_json(assignment) FROM (SELECT ${ASSIGNMENT_COLUMNS}) AS assignment) AS assignment,
  to_json(ARRAY(
    SELECT ${RESULT_JSON} FROM assignment_results AS results WHERE assignment_id = assignments.id
  )) AS results,
  to_json(ARRAY(
    SELECT previous_result
    FROM (${ASSIGNED_STUDENTS_SQL}) AS assigned,
         LATERAL (${buildPreviousResultSql('assigned.student_id')}) AS previous
  )) AS "previousResults"`;

export function listAssignments(
  database: Database,
  { organizationId, sectionIds, cursor }: AssignmentSearch,
): Promise<AssignmentSummary[]> {
  return queryRows(
    database,
    `SELECT ${ASSIGNMENT_COLUMNS},
       (SELECT count(*) FROM (${ASSIGNED_STUDENTS_SQL}) AS assigned) AS "studentCount",
       result_count AS "markedCount", total_score AS "totalScore"
     FROM ${ASSIGNMENT_TABLES}
     WHERE assignments.organization_id = $1 AND section_id = ANY($2)
       AND ($3::date IS NULL OR (due_date, assignments.id) < ($3, $4))
     ORDER BY due_date DESC, assignments.id DESC
     LIMIT ${PAGE_SIZE + 1}`,
    [organizationId, sectionIds, cursor?.[0], cursor?.[1]],
  );
}

/** The recent and upcoming assignments of the sections that `teacherId` teaches, in any school. */
export function listCurrentAssignments(
  database: Database,
  teacherId: string,
  now: Date,
): Promise<AssignmentWithResults[]> {
  return queryRows(
    database,
    `SELECT ${ASSIGNMENT_WITH_RESULTS_COLUMNS}
     FROM ${ASSIGNMENT_TABLES}
     JOIN memberships ON memberships.organization_id = assignments.organization_id
     WHERE memberships.user_id = $1 AND memberships.role = 'teacher'
       AND due_date >= $2::timestamptz::date - ${CURRENT_PAST_DAY_COUNT}
       AND NOT sections.is_archived
       AND (class_teacher_id = $1
            OR EXISTS (SELECT FROM subjects WHERE class_id = classes.id AND teacher_id = $1))
     ORDER BY abs(due_date - $2::timestamptz::date), assignments.id
     LIMIT ${MAX_CURRENT_ASSIGNMENT_COUNT}`,
    [teacherId, now],
  );
}

export function findMarkingSheet(
  database: Database,
  { organizationId, assignmentId }: AssignmentKey,
): Promise<MarkingSheet | undefined> {
  return queryOptionalRow(
    database,
    `SELECT ${ASSIGNMENT_WITH_RESULTS_COLUMNS},
       to_json(ARRAY(
         SELECT json_build_object('id', id, 'name', name) FROM students
         WHERE id = ANY(ARRAY(${ASSIGNED_STUDENTS_SQL})) ORDER BY search_name, id
       )) AS students
     FROM ${ASSIGNMENT_TABLES}
     WHERE assignments.organization_id = $1 AND assignments.id = $2`,
    [organizationId, assignmentId],
  );
}

/** The lock keeps each stored score in step with full_marks and deduct_per_mistake. */
export function lockAssignment(
  database: Database,
  { organizationId, assignmentId }: AssignmentKey,
): Promise<Assignment | undefined> {
  return queryOptionalRow(
    database,
    `SELECT ${ASSIGNMENT_COLUMNS} FROM ${ASSIGNMENT_TABLES}
     WHERE assignments.organization_id = $1 AND assignments.id = $2
     FOR NO KEY UPDATE OF assignments`,
    [organizationId, assignmentId],
  );
}

/** Returns undefined when the id belongs to another organization. */
export function upsertAssignment(
  database: Database,
  { organizationId, assignmentId }: AssignmentKey,
  input: AssignmentInput,
): Promise<{ id: string } | undefined> {
  const passage = input.kind === 'quran' ? input.passage : undefined;
  return queryOptionalRow(
    database,
    `INSERT INTO assignments (organization_id, id, section_id, cycle, kind, surah, ayah_from, ayah_to,
                              subject_id, description, full_marks, deduct_per_mistake, due_date)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)
     ON CONFLICT (id) DO UPDATE
       SET section_id = $3, cycle = $4, kind = $5, surah = $6, ayah_from = $7, ayah_to = $8,
           subject_id = $9, description = $10, full_marks = $11, deduct_per_mistake = $12,
           due_date = $13
       WHERE assignments.organization_id = $1
     RETURNING id`,
    [
      organizationId,
      assignmentId,
      input.sectionId,
      input.cycle,
      input.kind,
      passage?.surah,
      passage?.ayahFrom,
      passage?.ayahTo,
      input.kind === 'standard' ? input.subjectId : null,
      input.description,
      input.fullMarks,
      input.deductPerMistake,
      input.dueDate,
    ],
  );
}

export async function deleteAssignment(database: Database, assignmentId: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM assignments WHERE id = $1', [assignmentId]);
}
