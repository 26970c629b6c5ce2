import type {
  Assignment,
  AssignmentCursor,
  CalendarDate,
  Passage,
  PreviousResult,
  StudentAssignment,
  StudentLessonSummary,
} from '@riwaq/core';
import { queryRow, queryRows, type Database } from '../../database/queries';
import { PAGE_SIZE } from '../../http/pagination';
import {
  ASSIGNMENT_COLUMNS,
  ASSIGNMENT_TABLES,
  buildPassageJson,
  buildPreviousResultSql,
  RESULT_JSON,
} from './assignmentSql';

interface ResultStatistics extends Pick<StudentLessonSummary, 'total' | 'behaviourCounts'> {
  markedPassages: Passage[];
}

/** Those that are marked or were due before `today`, latest first, with the class's passage. */
export function listPastAssignments(
  database: Database,
  studentId: string,
  today: CalendarDate,
  cursor: AssignmentCursor | undefined,
): Promise<StudentAssignment[]> {
  return queryRows(
    database,
    `SELECT ${ASSIGNMENT_COLUMNS},
       (SELECT ${RESULT_JSON} FROM assignment_results AS results
        WHERE assignment_id = assignments.id AND student_id = $1) AS result
     FROM ${ASSIGNMENT_TABLES}
     WHERE assignments.id IN (
         SELECT assignment_id FROM assignment_results WHERE student_id = $1
         UNION
         SELECT assignments.id FROM enrolments JOIN assignments USING (section_id)
         WHERE student_id = $1 AND period @> due_date AND due_date < $2
       )
       AND ($3::date IS NULL OR (due_date, assignments.id) < ($3, $4))
     ORDER BY due_date DESC, assignments.id DESC
     LIMIT ${PAGE_SIZE + 1}`,
    [studentId, today, cursor?.[0], cursor?.[1]],
  );
}

export function listUpcomingAssignments(
  database: Database,
  studentId: string,
  today: CalendarDate,
): Promise<(Assignment & { previousResult: PreviousResult | null })[]> {
  return queryRows(
    database,
    `SELECT ${ASSIGNMENT_COLUMNS}, (${buildPreviousResultSql('$1')}) AS "previousResult"
     FROM ${ASSIGNMENT_TABLES}
     JOIN enrolments ON enrolments.section_id = sections.id AND period @> due_date
     WHERE enrolments.student_id = $1 AND due_date >= $2
       AND NOT EXISTS (
         SELECT FROM assignment_results WHERE assignment_id = assignments.id AND student_id = $1
       )
     ORDER BY due_date, assignments.id
     LIMIT ${PAGE_SIZE}`,
    [studentId, today],
  );
}

export function getResultStatistics(
  database: Database,
  studentId: string,
): Promise<ResultStatistics> {
  return queryRow(
    database,
    `WITH marked AS (
       SELECT score, full_marks, behaviour,
              coalesce(${buildPassageJson('results')}, ${buildPassageJson('assignments')}) AS passage
       FROM assignment_results AS results JOIN assignments ON assignments.id = assignment_id
       WHERE student_id = $1
     )
     SELECT
       to_json(ARRAY(SELECT passage FROM marked WHERE passage IS NOT NULL)) AS "markedPassages",
       (SELECT json_build_object('score', sum(score), 'maxMarks', sum(full_marks))
        FROM marked HAVING count(*) > 0) AS total,
       (SELECT coalesce(json_object_agg(behaviour, count), '{}')
        FROM (SELECT behaviour, count(*) FROM marked GROUP BY behaviour) AS counts
       ) AS "behaviourCounts"`,
    [studentId],
  );
}
