import type {
  AttendanceCounts,
  Behaviour,
  Grade,
  Recognition,
  ScoreRatio,
  SectionName,
  Term,
} from '@riwaq/core';
import { queryRows, type Database } from '../../database/queries';
import { ATTENDANCE_COUNTS_JSON } from '../attendance/attendanceSql';
import { listGrades } from '../exams/gradeQueries';
import { findTermById } from '../school/structureQueries';

export interface ReportCardMark extends ScoreRatio {
  examId: string;
  examName: string;
  subjectName: string;
}

/** One student's records in one term. */
export interface ReportCard extends SectionName {
  studentId: string;
  studentName: string;
  attendanceCounts: AttendanceCounts;
  /** In order of exam date and subject name. */
  marks: ReportCardMark[];
  lessonTotal: ScoreRatio | null;
  behaviourCounts: Partial<Record<Behaviour, number>>;
  recognitions: Pick<Recognition, 'id' | 'title' | 'period'>[];
}

export interface TermReportCards {
  term: Term;
  grades: readonly Grade[];
  cards: ReportCard[];
}

/** With `sectionId`, a card holds only what was recorded in that section. */
type ReportCardFilter =
  { sectionId: string; studentId?: string } | { sectionId?: string; studentId: string };

// $1 is the organization, $2 the section or null, and $3 the student or null.
// $4 and $5 are the dates of the term $6.
const REPORT_CARDS_SQL = `
  WITH latest_enrolments AS (
    SELECT DISTINCT ON (student_id) student_id, section_id FROM enrolments
    WHERE organization_id = $1 AND period && daterange($4, $5, '[]')
      AND section_id = coalesce($2, section_id) AND student_id = coalesce($3, student_id)
    ORDER BY student_id, joined_on DESC
  ), results AS (
    SELECT student_id, behaviour, count(*), sum(score) AS score, sum(full_marks) AS full_marks
    FROM assignment_results JOIN assignments ON assignments.id = assignment_id
    WHERE student_id IN (SELECT student_id FROM latest_enrolments)
      AND due_date BETWEEN $4 AND $5 AND section_id = coalesce($2, section_id)
    GROUP BY student_id, behaviour
  )
  SELECT students.id AS "studentId", students.name AS "studentName",
    classes.name AS "className", sections.name AS "sectionName",
    (SELECT ${ATTENDANCE_COUNTS_JSON} FROM attendance
     WHERE student_id = students.id AND date BETWEEN $4 AND $5
       AND section_id = coalesce($2, section_id)) AS "attendanceCounts",
    to_json(ARRAY(
      SELECT json_build_object('examId', exams.id, 'examName', exams.name, 'maxMarks', max_marks,
                               'subjectName', subjects.name, 'score', score)
      FROM marks JOIN exams ON exams.id = exam_id JOIN subjects ON subjects.id = subject_id
      WHERE student_id = students.id AND term_id = $6 AND section_id = coalesce($2, section_id)
      ORDER BY exams.date, exams.id, subjects.name
    )) AS marks,
    (SELECT json_build_object('score', sum(score), 'maxMarks', sum(full_marks)) FROM results
     WHERE student_id = students.id HAVING count(*) > 0) AS "lessonTotal",
    (SELECT coalesce(json_object_agg(behaviour, count), '{}') FROM results
     WHERE student_id = students.id) AS "behaviourCounts",
    to_json(ARRAY(
      SELECT json_build_object('id', id, 'title', title, 'period', period) FROM recognitions
      WHERE student_id = students.id
        AND (awarded_at AT TIME ZONE organizations.time_zone)::date BETWEEN $4 AND $5
      ORDER BY awarded_at
    )) AS recognitions
  FROM latest_enrolments
  JOIN students ON students.id = student_id
  JOIN sections ON sections.id = latest_enrolments.section_id
  JOIN classes ON classes.id = class_id
  JOIN organizations ON organizations.id = $1
  ORDER BY students.search_name, students.id`;

/** Has a card for each matching student who was enrolled during the term, even if they have left. */
export async function findTermReportCards(
  database: Database,
  organizationId: string,
  termId: string,
  { sectionId, studentId }: ReportCardFilter,
): Promise<TermReportCards | undefined> {
  const term = await findTermById(database, organizationId, termId);
  if (!term) {
    return undefined;
  }
  const [cards, grades] = await Promise.all([
    queryRows<ReportCard>(database, REPORT_CARDS_SQL, [
      organizationId,
      sectionId,
      studentId,
      term.startDate,
      term.endDate,
      termId,
    ]),
    listGrades(database, organizationId),
  ]);
  return { term, grades, cards };
}
