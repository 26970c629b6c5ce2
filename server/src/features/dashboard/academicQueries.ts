import type {
  AssignmentStatistics,
  AttendanceStatistics,
  DateRange,
  ExamStatistics,
  ScoreFrequency,
  StudentStatistics,
  TrendInterval,
} from '@riwaq/core';
import { queryRow, queryRows, type Database } from '../../database/queries';
import { IS_MOVE_SQL } from './enrolmentSql';
import { IS_READABLE_SQL, toScopeValues, type TeacherScope } from './teacherScope';

const MAX_EXAM_COUNT = 5;

export interface StatisticsFilter extends DateRange {
  organizationId: string;
  /** Undefined for the whole school. */
  scope: TeacherScope | undefined;
}

interface MarkedExam extends Omit<ExamStatistics, 'gradeFrequencies'> {
  maxMarks: number;
  scoreFrequencies: ScoreFrequency[];
}

/** Aggregates `register_counts` rows into an AttendanceCounts object. */
const SUMMED_COUNTS_JSON = `json_build_object(
  'present', coalesce(sum(present), 0), 'absent', coalesce(sum(absent), 0),
  'late', coalesce(sum(late), 0), 'excused', coalesce(sum(excused), 0)
)`;

export function getStudentStatistics(
  database: Database,
  { organizationId, scope, startDate, endDate }: StatisticsFilter,
): Promise<StudentStatistics> {
  return queryRow(
    database,
    `SELECT count(*) FILTER (WHERE left_on IS NULL) AS "activeCount",
       count(*) FILTER (WHERE joined_on BETWEEN $3 AND $4 AND NOT is_move) AS "joinedCount",
       count(*) FILTER (WHERE left_on BETWEEN $3 AND $4 AND leave_reason = 'graduated') AS "graduatedCount",
       count(*) FILTER (WHERE left_on BETWEEN $3 AND $4 AND leave_reason = 'withdrawn') AS "withdrawnCount"
     FROM (SELECT *, ${IS_MOVE_SQL} AS is_move FROM enrolments WHERE organization_id = $1) AS enrolments
     WHERE $2::uuid[] IS NULL OR section_id = ANY($2)`,
    [organizationId, scope?.taughtSectionIds, startDate, endDate],
  );
}

export function getAttendanceStatistics(
  database: Database,
  { organizationId, scope, startDate, endDate }: StatisticsFilter,
  trendInterval: TrendInterval,
  comparisonRange: DateRange | undefined,
): Promise<AttendanceStatistics> {
  return queryRow(
    database,
    `WITH registers AS NOT MATERIALIZED (
       SELECT * FROM register_counts
       WHERE organization_id = $1 AND ${IS_READABLE_SQL} AND present + absent + late + excused > 0
     ), totals AS (
       SELECT date, section_id, sum(present) AS present, sum(absent) AS absent, sum(late) AS late,
              sum(excused) AS excused
       FROM registers WHERE date BETWEEN $4 AND $5 GROUP BY GROUPING SETS (date, section_id)
     ), days AS (
       SELECT * FROM totals WHERE date IS NOT NULL
     ), trend AS (
       SELECT date_trunc($6, date::timestamp)::date AS date, ${SUMMED_COUNTS_JSON} AS counts
       FROM days GROUP BY 1
     ), section_counts AS (
       SELECT section_id, ${SUMMED_COUNTS_JSON} AS counts
       FROM totals WHERE section_id IS NOT NULL GROUP BY section_id
     )
     SELECT
       (SELECT ${SUMMED_COUNTS_JSON} FROM days) AS counts,
       (SELECT ${SUMMED_COUNTS_JSON} FROM registers WHERE date BETWEEN $7 AND $8) AS "previousCounts",
       to_json(ARRAY(SELECT to_json(trend) FROM trend ORDER BY date)) AS trend,
       to_json(ARRAY(
         SELECT json_build_object('sectionId', section_id, 'className', classes.name,
                                  'sectionName', sections.name, 'counts', counts)
         FROM section_counts
         JOIN sections ON sections.id = section_id JOIN classes ON classes.id = class_id
         ORDER BY classes.name, sections.name
       )) AS sections`,
    [
      organizationId,
      ...toScopeValues(scope),
      startDate,
      endDate,
      trendInterval,
      comparisonRange?.startDate,
      comparisonRange?.endDate,
    ],
  );
}

export function getAssignmentStatistics(
  database: Database,
  { organizationId, scope, startDate, endDate }: StatisticsFilter,
): Promise<AssignmentStatistics> {
  return queryRow(
    database,
    `SELECT
       CASE WHEN sum(result_count) > 0
         THEN json_build_object('score', sum(total_score), 'maxMarks', sum(result_count * full_marks))
       END AS total,
       json_build_object(
         'excellent', coalesce(sum(excellent_count), 0), 'good', coalesce(sum(good_count), 0),
         'fair', coalesce(sum(fair_count), 0), 'poor', coalesce(sum(poor_count), 0)
       ) AS "behaviourCounts"
     FROM assignments
     WHERE organization_id = $1 AND ($2::uuid[] IS NULL OR section_id = ANY($2))
       AND due_date BETWEEN $3 AND $4`,
    [organizationId, scope?.taughtSectionIds, startDate, endDate],
  );
}

/** Latest first. Exams are rare, so the latest is listed even if it is before `startDate`. */
export function listMarkedExams(
  database: Database,
  { organizationId, scope, startDate, endDate }: StatisticsFilter,
): Promise<MarkedExam[]> {
  return queryRows(
    database,
    `WITH marked_exams AS (
       SELECT *, row_number() OVER (ORDER BY date DESC, id) AS rank FROM exams
       WHERE organization_id = $1 AND date <= $5
         AND EXISTS (SELECT FROM marks WHERE exam_id = exams.id AND ${IS_READABLE_SQL})
     )
     SELECT id, name, date, max_marks AS "maxMarks", scores.*
     FROM marked_exams, LATERAL (
       SELECT json_agg(frequencies) AS "scoreFrequencies",
              json_build_object('score', sum(score * "markCount"),
                                'maxMarks', sum("markCount") * max_marks) AS total
       FROM (
         SELECT score, count(*) AS "markCount" FROM marks
         WHERE exam_id = marked_exams.id AND ${IS_READABLE_SQL} GROUP BY score
       ) AS frequencies
     ) AS scores
     WHERE rank = 1 OR (rank <= ${MAX_EXAM_COUNT} AND date >= $4)
     ORDER BY rank`,
    [organizationId, ...toScopeValues(scope), startDate, endDate],
  );
}
