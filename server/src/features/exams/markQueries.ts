import type {
  Exam,
  ExamPaper,
  ExamPaperKey,
  ExamSubject,
  MarkEntry,
  SectionMarksKey,
  SectionMarksRow,
  SectionName,
  StudentExam,
} from '@riwaq/core';
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
} from '../../database/queries';
import { EXAM_COLUMNS } from './examQueries';

interface StoredSectionMarks extends SectionName {
  exam: Exam;
  subjects: Omit<ExamSubject, 'canRecord'>[];
  students: SectionMarksRow[];
}

const EXAM_SECTION_TABLES = `
  exams
  JOIN sections USING (organization_id)
  JOIN classes ON classes.id = sections.class_id`;

/** The student_id of everyone who sits the exam in the section, for a row of EXAM_SECTION_TABLES. */
const CANDIDATES_SQL = `
  SELECT student_id FROM enrolments WHERE section_id = sections.id AND period @> exams.date
  UNION
  SELECT student_id FROM marks WHERE exam_id = exams.id AND section_id = sections.id`;

const PAPER_MARKS_SQL = `
  SELECT score FROM marks
  WHERE exam_id = exams.id AND section_id = sections.id AND subject_id = subjects.id`;

/** An archived subject stays in the exams where it has marks. */
const EXAMINED_SUBJECT_CONDITION = `
  subjects.class_id = classes.id AND (NOT subjects.is_archived OR EXISTS (${PAPER_MARKS_SQL}))`;

/** Leaves out sections that have no student on the exam's date. */
export function listExamPapers(
  database: Database,
  examId: string,
): Promise<Omit<ExamPaper, 'canRecord'>[]> {
  return queryRows(
    database,
    `SELECT sections.id AS "sectionId", classes.name AS "className", sections.name AS "sectionName",
            subjects.id AS "subjectId", subjects.name AS "subjectName", roster.*, totals.*
     FROM ${EXAM_SECTION_TABLES}
     JOIN subjects ON ${EXAMINED_SUBJECT_CONDITION},
     LATERAL (SELECT count(*) AS "studentCount" FROM (${CANDIDATES_SQL}) AS candidates) AS roster,
     LATERAL (
       SELECT count(*) AS "markCount", coalesce(sum(score), 0) AS "totalScore"
       FROM (${PAPER_MARKS_SQL}) AS paper_marks
     ) AS totals
     WHERE exams.id = $1 AND "studentCount" > 0
     ORDER BY classes.name, sections.name, subjects.name`,
    [examId],
  );
}

/** Holds only the subjects and marks of `subjectIds`. */
export function findSectionMarks(
  database: Database,
  { organizationId, examId, sectionId }: SectionMarksKey,
  subjectIds: string[],
): Promise<StoredSectionMarks | undefined> {
  return queryOptionalRow(
    database,
    `SELECT classes.name AS "className", sections.name AS "sectionName",
       (SELECT to_json(exam) FROM (SELECT ${EXAM_COLUMNS}) AS exam) AS exam,
       to_json(ARRAY(
         SELECT json_build_object('subjectId', id, 'subjectName', name) FROM subjects
         WHERE id = ANY($4) AND ${EXAMINED_SUBJECT_CONDITION} ORDER BY name
       )) AS subjects,
       to_json(ARRAY(
         SELECT json_build_object('id', id, 'name', name, 'scoresBySubjectId', (
           SELECT coalesce(json_object_agg(subject_id, score), '{}') FROM marks
           WHERE student_id = students.id AND exam_id = exams.id AND subject_id = ANY($4)
         ))
         FROM students WHERE id = ANY(ARRAY(${CANDIDATES_SQL})) ORDER BY search_name, id
       )) AS students
     FROM ${EXAM_SECTION_TABLES}
     WHERE exams.organization_id = $1 AND exams.id = $2 AND sections.id = $3`,
    [organizationId, examId, sectionId, subjectIds],
  );
}

export async function listCandidateIds(
  database: Database,
  { examId, sectionId }: SectionMarksKey,
): Promise<string[]> {
  const { studentIds } = await queryRow<{ studentIds: string[] }>(
    database,
    `SELECT ARRAY(${CANDIDATES_SQL}) AS "studentIds" FROM ${EXAM_SECTION_TABLES}
     WHERE exams.id = $1 AND sections.id = $2`,
    [examId, sectionId],
  );
  return studentIds;
}

/** The exams in which the student has a mark, latest first. */
export function listStudentExams(database: Database, studentId: string): Promise<StudentExam[]> {
  return queryRows(
    database,
    `SELECT ${EXAM_COLUMNS}, terms.name AS "termName",
       json_agg(json_build_object(
         'sectionId', section_id, 'subjectId', subject_id, 'subjectName', subjects.name, 'score', score
       ) ORDER BY subjects.name) AS marks
     FROM marks
     JOIN exams ON exams.id = exam_id
     JOIN terms ON terms.id = term_id
     JOIN subjects ON subjects.id = subject_id
     WHERE student_id = $1
     GROUP BY exams.id, terms.id
     ORDER BY exams.date DESC, exams.name`,
    [studentId],
  );
}

/** 0 for an exam without marks. */
export async function getHighestScore(database: Database, examId: string): Promise<number> {
  const { score } = await queryRow<{ score: number }>(
    database,
    'SELECT coalesce(max(score), 0) AS score FROM marks WHERE exam_id = $1',
    [examId],
  );
  return score;
}

/** Stores each score and deletes each blank. The marks of other students are unchanged. */
export async function applyMarkEntries(
  database: Database,
  { organizationId, examId, sectionId, subjectId }: ExamPaperKey,
  entries: MarkEntry[],
): Promise<void> {
  await executeStatement(
    database,
    `WITH entries AS (
       SELECT * FROM json_to_recordset($5) AS entry("studentId" uuid, score numeric)
     ), deleted AS (
       DELETE FROM marks USING entries
       WHERE exam_id = $2 AND subject_id = $4 AND student_id = "studentId" AND entries.score IS NULL
     )
     INSERT INTO marks (organization_id, exam_id, section_id, subject_id, student_id, score)
     SELECT $1, $2, $3, $4, "studentId", score FROM entries
     WHERE score IS NOT NULL ORDER BY "studentId"
     ON CONFLICT (student_id, exam_id, subject_id)
       DO UPDATE SET score = excluded.score, section_id = excluded.section_id`,
    [organizationId, examId, sectionId, subjectId, JSON.stringify(entries)],
  );
}
