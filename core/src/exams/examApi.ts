import type { SectionName } from '../school/schoolApi';
import type { RosterStudent } from '../students/studentApi';
import type { CalendarDate } from '../time/calendarDate';
import type { Grade } from './gradeRules';

export const EXAM_PATHS = {
  exams: '/organizations/:organizationId/exams',
  exam: '/organizations/:organizationId/exams/:examId',
  sectionMarks: '/organizations/:organizationId/exams/:examId/sections/:sectionId/marks',
  subjectMarks: '/organizations/:organizationId/exams/:examId/sections/:sectionId/marks/:subjectId',
  studentMarks: '/organizations/:organizationId/students/:studentId/marks',
  gradeScale: '/organizations/:organizationId/grade-scale',
} as const;

export interface Exam {
  id: string;
  termId: string;
  name: string;
  date: CalendarDate;
  /** For each subject. */
  maxMarks: number;
}

export interface GradeScale {
  /** Highest first. */
  grades: readonly Grade[];
}

export interface ExamSubject {
  subjectId: string;
  subjectName: string;
  /** Whether the caller may enter its marks. */
  canRecord: boolean;
}

/** One subject of an exam in one section. */
export interface ExamPaper extends ExamSubject, SectionName {
  sectionId: string;
  studentCount: number;
  markCount: number;
  totalScore: number;
}

export interface ExamOverview extends GradeScale {
  exam: Exam;
  /** Those that the caller may read, in class, section and subject order. */
  papers: ExamPaper[];
}

export interface SectionMarksRow extends RosterStudent {
  /** A blank mark has no entry. */
  scoresBySubjectId: Record<string, number>;
}

export interface SectionMarks extends GradeScale, SectionName {
  exam: Exam;
  /** Those that the caller may read. */
  subjects: ExamSubject[];
  /** Everyone who was in the section on the exam's date, or has a mark in it. */
  students: SectionMarksRow[];
}

interface StudentMark {
  sectionId: string;
  subjectId: string;
  subjectName: string;
  score: number;
}

export interface StudentExam extends Exam {
  termName: string;
  marks: StudentMark[];
}

export interface StudentMarks extends GradeScale {
  /** The exams in which the student has a mark, latest first. */
  exams: StudentExam[];
}
