import {
  createMarkEntriesSchema,
  type ExamInput,
  type ExamKey,
  type ExamOverview,
  type ExamPaperKey,
  type SectionMarks,
  type SectionMarksKey,
  type SectionRights,
  type StudentExam,
} from '@riwaq/core';
import type { Pool } from 'pg';
import { runInTransaction, type Database } from '../../database/queries';
import type { OrganizationAccess } from '../../http/authorization';
import { InvalidFieldError, NotFoundError, requireFound } from '../../http/httpErrors';
import { getRightsBySection, type AccessibleStudent } from '../school/schoolAuthorization';
import { findExam, isDateInTerm, lockExam, upsertExam } from './examQueries';
import { listGrades } from './gradeQueries';
import {
  applyMarkEntries,
  findSectionMarks,
  getHighestScore,
  listCandidateIds,
  listExamPapers,
  listStudentExams,
} from './markQueries';

export function saveExam(pool: Pool, key: ExamKey, input: ExamInput): Promise<void> {
  return runInTransaction(pool, async client => {
    if (!(await isDateInTerm(client, key.organizationId, input))) {
      throw new InvalidFieldError('date', 'examOutsideTerm');
    }
    // The upsert waits for lockExam, so highestScore includes any marks being saved.
    requireFound(await upsertExam(client, key, input), 'exam');
    const highestScore = await getHighestScore(client, key.examId);
    if (highestScore > input.maxMarks) {
      throw new InvalidFieldError('maxMarks', 'belowHighestMark', highestScore);
    }
  });
}

/** Parses `body` here, because its schema depends on the locked exam's maxMarks. */
export function saveMarks(pool: Pool, key: ExamPaperKey, body: unknown): Promise<void> {
  return runInTransaction(pool, async client => {
    const exam = requireFound(await lockExam(client, key), 'exam');
    const { marks } = createMarkEntriesSchema(exam.maxMarks).parse(body);
    const candidateIds = new Set(await listCandidateIds(client, key));
    if (marks.some(mark => mark.score !== null && !candidateIds.has(mark.studentId))) {
      throw new NotFoundError('student in the section');
    }
    await applyMarkEntries(
      client,
      key,
      marks.filter(mark => candidateIds.has(mark.studentId)),
    );
  });
}

export async function getExamOverview(
  database: Database,
  access: OrganizationAccess,
  key: ExamKey,
): Promise<ExamOverview> {
  const exam = requireFound(await findExam(database, key), 'exam');
  const rightsBySection = await getRightsBySection(database, access);
  const papers = (await listExamPapers(database, exam.id)).flatMap(paper => {
    const rights = rightsBySection.get(paper.sectionId);
    return rights?.readableSubjectIds.includes(paper.subjectId)
      ? [{ ...paper, canRecord: rights.recordableSubjectIds.includes(paper.subjectId) }]
      : [];
  });
  return { exam, papers, grades: await listGrades(database, key.organizationId) };
}

export async function getSectionMarks(
  database: Database,
  key: SectionMarksKey,
  { readableSubjectIds, recordableSubjectIds }: SectionRights,
): Promise<SectionMarks> {
  const marks = requireFound(await findSectionMarks(database, key, readableSubjectIds), 'exam');
  return {
    ...marks,
    subjects: marks.subjects.map(subject => ({
      ...subject,
      canRecord: recordableSubjectIds.includes(subject.subjectId),
    })),
    grades: await listGrades(database, key.organizationId),
  };
}

/** A caller who reaches the student only as a teacher gets the subjects that they may read. */
export async function listReadableStudentExams(
  database: Database,
  access: OrganizationAccess,
  student: AccessibleStudent,
): Promise<StudentExam[]> {
  const exams = await listStudentExams(database, student.id);
  if (student.grantingRoles.some(role => role !== 'teacher')) {
    return exams;
  }
  const rightsBySection = await getRightsBySection(database, access);
  return exams
    .map(exam => ({
      ...exam,
      marks: exam.marks.filter(({ sectionId, subjectId }) =>
        rightsBySection.get(sectionId)?.readableSubjectIds.includes(subjectId),
      ),
    }))
    .filter(exam => exam.marks.length > 0);
}
