import type { ActivityCursor, ActivityEntry, ActivityKind } from '@riwaq/core';
import { queryRows, type Database } from '../../database/queries';
import { PAGE_SIZE } from '../../http/pagination';
import { buildPassageJson } from '../lessons/assignmentSql';
import { IS_MOVE_SQL } from './enrolmentSql';
import { IS_READABLE_SQL, toScopeValues, type TeacherScope } from './teacherScope';

interface ActivityFilter {
  kinds: ActivityKind[];
  scope: TeacherScope | undefined;
  cursor: ActivityCursor | undefined;
}

// Each of these selects the kind, date, sort key and details of the entries of student $1. The sort
// key's first digit puts the entries of one date in the order in which they usually happen.

const ARRIVALS_SQL = `
  SELECT 'enrolment', joined_on, '1:' || lpad(enrolments.id::text, 19, '0'),
    jsonb_build_object('change', CASE WHEN ${IS_MOVE_SQL} THEN 'moved' ELSE 'joined' END,
                       'className', classes.name, 'sectionName', sections.name)
  FROM enrolments JOIN sections ON sections.id = section_id JOIN classes ON classes.id = class_id
  WHERE student_id = $1`;

const ATTENDANCE_SQL = `
  SELECT 'attendance', date, '2:' || date,
    jsonb_build_object('records', jsonb_agg(
      jsonb_build_object('subjectName', subjects.name, 'status', status)
      ORDER BY subjects.name NULLS FIRST
    ))
  FROM attendance LEFT JOIN subjects ON subjects.id = subject_id
  WHERE student_id = $1 AND ${IS_READABLE_SQL}
  GROUP BY date`;

const RESULTS_SQL = `
  SELECT 'result', least(due_date, (marked_at AT TIME ZONE time_zone)::date), '3:' || assignment_id,
    jsonb_build_object(
      'passage', coalesce(${buildPassageJson('results')}, ${buildPassageJson('assignments')}),
      'subjectName', subjects.name, 'score', score, 'maxMarks', full_marks,
      'behaviour', behaviour, 'note', results.note
    )
  FROM assignment_results AS results
  JOIN organizations ON organizations.id = results.organization_id
  JOIN assignments ON assignments.id = assignment_id
  LEFT JOIN subjects ON subjects.id = subject_id
  WHERE student_id = $1`;

const MARKS_SQL = `
  SELECT 'mark', exams.date, '4:' || exam_id || ':' || subject_id,
    jsonb_build_object('examName', exams.name, 'subjectName', subjects.name,
                       'score', score, 'maxMarks', max_marks)
  FROM marks JOIN exams ON exams.id = exam_id JOIN subjects ON subjects.id = subject_id
  WHERE student_id = $1 AND ${IS_READABLE_SQL}`;

const RECOGNITIONS_SQL = `
  SELECT 'recognition', (awarded_at AT TIME ZONE time_zone)::date, '5:' || recognitions.id,
    jsonb_build_object('title', title, 'period', period, 'note', note)
  FROM recognitions JOIN organizations ON organizations.id = organization_id
  WHERE student_id = $1`;

const DEPARTURES_SQL = `
  SELECT 'enrolment', left_on, '6:' || enrolments.id,
    jsonb_build_object('change', leave_reason, 'className', classes.name, 'sectionName', sections.name)
  FROM enrolments JOIN sections ON sections.id = section_id JOIN classes ON classes.id = class_id
  WHERE student_id = $1 AND leave_reason <> 'moved'`;

export function listStudentActivity(
  database: Database,
  studentId: string,
  { kinds, scope, cursor }: ActivityFilter,
): Promise<ActivityEntry[]> {
  return queryRows(
    database,
    `WITH entries (kind, date, sort_key, details) AS (
       ${ARRIVALS_SQL} UNION ALL ${ATTENDANCE_SQL} UNION ALL ${RESULTS_SQL}
       UNION ALL ${MARKS_SQL} UNION ALL ${RECOGNITIONS_SQL} UNION ALL ${DEPARTURES_SQL}
     )
     SELECT date, sort_key AS "sortKey", details || jsonb_build_object('kind', kind) AS activity
     FROM entries
     WHERE kind = ANY($4) AND ($5::date IS NULL OR (date, sort_key) < ($5, $6))
     ORDER BY date DESC, sort_key DESC
     LIMIT ${PAGE_SIZE + 1}`,
    [studentId, ...toScopeValues(scope), kinds, cursor?.[0], cursor?.[1]],
  );
}
