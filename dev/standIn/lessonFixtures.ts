import {
  ASSIGNMENT_PATHS,
  assignmentResultSchema,
  assignmentSchema,
  calculateJuzProgress,
  createMarkEntriesSchema,
  DEFAULT_GRADES,
  EXAM_PATHS,
  examSchema,
  gradeScaleSchema,
  RECOGNITION_PATHS,
  recognitionSchema,
  summarizeMarkingSheet,
  type Assignment,
  type AssignmentResult,
  type AssignmentWithResults,
  type Exam,
  type ExamOverview,
  type MarkingSheet,
  type Page,
  type Recognition,
  type SectionMarks,
  type StudentAssignment,
  type StudentLessonSummary,
  type StudentMarks,
} from '@riwaq/core';
import { createSeedId, SEED_SCHOOL_ID } from '../seed/seedIds';
import { SCHOOL_FIXTURE_IDS, STUDENT_FIXTURES } from './schoolFixtures';
import type { StandInServer } from './standInServer';

const { sectionId, subjectId, termId } = SCHOOL_FIXTURE_IDS;
const { aisha, bilal, yusuf } = STUDENT_FIXTURES;
const SECTION_NAME = { className: 'Hifz 1', sectionName: 'Section A' };

export const ASSIGNMENT_FIXTURE: Assignment = {
  ...SECTION_NAME,
  id: createSeedId('fixture assignment'),
  organizationId: SEED_SCHOOL_ID,
  sectionId,
  cycle: 'daily',
  kind: 'quran',
  passage: { surah: 67, ayahFrom: 1, ayahTo: 12 },
  subjectId: null,
  subjectName: null,
  description: '',
  fullMarks: 10,
  deductPerMistake: 0.5,
  dueDate: '2027-01-07',
};

const RESULT: AssignmentResult = {
  studentId: aisha.id,
  mistakeCount: 1,
  score: 9.5,
  behaviour: 'excellent',
  note: 'Well prepared.',
  ownPassage: null,
};

/** Aisha is marked. Bilal is next, and Yusuf last recited a passage of his own. */
const ASSIGNMENT_WITH_RESULTS: AssignmentWithResults = {
  assignment: ASSIGNMENT_FIXTURE,
  results: [RESULT],
  previousResults: [
    { studentId: bilal.id, score: 9, maxMarks: 10, ownPassage: null },
    {
      studentId: yusuf.id,
      score: 7,
      maxMarks: 10,
      ownPassage: { surah: 78, ayahFrom: 1, ayahTo: 10 },
    },
  ],
};

const MARKING_SHEET: MarkingSheet = { ...ASSIGNMENT_WITH_RESULTS, students: [aisha, bilal, yusuf] };

const LESSON_SUMMARY: StudentLessonSummary = {
  juzProgress: calculateJuzProgress([{ surah: 67, ayahFrom: 1, ayahTo: 12 }]),
  total: { score: 9.5, maxMarks: 10 },
  behaviourCounts: { excellent: 1 },
  upcomingAssignments: [
    {
      ...ASSIGNMENT_FIXTURE,
      cycle: 'weekly',
      passage: { surah: 55, ayahFrom: 1, ayahTo: 25 },
      dueDate: '2027-01-09',
      result: null,
    },
  ],
};

const RECOGNITION: Recognition = {
  ...SECTION_NAME,
  id: createSeedId('fixture recognition'),
  studentId: yusuf.id,
  studentName: yusuf.name,
  title: 'Student of the month',
  period: 'December',
  note: '',
  awardedAt: '2026-12-31T18:00:00.000Z',
};

export const EXAM_FIXTURE: Exam = {
  id: createSeedId('fixture exam'),
  termId,
  name: 'Quiz',
  date: '2027-01-06',
  maxMarks: 9,
};

const SUBJECT = { subjectId, subjectName: 'Tajwid', canRecord: true };

/** Aisha has 8.1 of 9. Bilal and Yusuf are blank. */
export const SECTION_MARKS_FIXTURE: SectionMarks = {
  ...SECTION_NAME,
  exam: EXAM_FIXTURE,
  grades: DEFAULT_GRADES,
  subjects: [SUBJECT],
  students: [
    { ...aisha, scoresBySubjectId: { [subjectId]: 8.1 } },
    { ...bilal, scoresBySubjectId: {} },
    { ...yusuf, scoresBySubjectId: {} },
  ],
};

function toPage<Item>(item: Item): Page<Item> {
  return { items: [item], nextCursor: null };
}

export function addLessonRoutes({ addRoute }: StandInServer): void {
  addRoute('GET', ASSIGNMENT_PATHS.currentAssignments, () => [ASSIGNMENT_WITH_RESULTS]);
  addRoute('GET', ASSIGNMENT_PATHS.assignments, () => toPage(summarizeMarkingSheet(MARKING_SHEET)));
  addRoute('GET', ASSIGNMENT_PATHS.assignment, () => MARKING_SHEET);
  addRoute('PUT', ASSIGNMENT_PATHS.assignment, ({ body }) => void assignmentSchema.parse(body));
  addRoute('DELETE', ASSIGNMENT_PATHS.assignment, () => undefined);
  addRoute('PUT', ASSIGNMENT_PATHS.result, ({ body }) => void assignmentResultSchema.parse(body));
  addRoute('DELETE', ASSIGNMENT_PATHS.result, () => undefined);
  addRoute('GET', ASSIGNMENT_PATHS.studentSummary, () => LESSON_SUMMARY);
  addRoute('GET', ASSIGNMENT_PATHS.studentHistory, () =>
    toPage<StudentAssignment>({ ...ASSIGNMENT_FIXTURE, result: RESULT }),
  );
  addRoute('GET', RECOGNITION_PATHS.recognitions, () => toPage(RECOGNITION));
  addRoute('GET', RECOGNITION_PATHS.studentRecognitions, ({ params }) =>
    params.studentId === RECOGNITION.studentId ? [RECOGNITION] : [],
  );
  addRoute('PUT', RECOGNITION_PATHS.recognition, ({ body }) => void recognitionSchema.parse(body));
  addRoute('DELETE', RECOGNITION_PATHS.recognition, () => undefined);
}

export function addExamRoutes({ addRoute }: StandInServer): void {
  const grades = DEFAULT_GRADES;
  addRoute('GET', EXAM_PATHS.exams, () => [EXAM_FIXTURE]);
  addRoute('GET', EXAM_PATHS.exam, (): ExamOverview => ({
    exam: EXAM_FIXTURE,
    grades,
    papers: [
      { ...SECTION_NAME, ...SUBJECT, sectionId, studentCount: 3, markCount: 1, totalScore: 8.1 },
    ],
  }));
  addRoute('PUT', EXAM_PATHS.exam, ({ body }) => void examSchema.parse(body));
  addRoute('GET', EXAM_PATHS.sectionMarks, () => SECTION_MARKS_FIXTURE);
  addRoute(
    'PUT',
    EXAM_PATHS.subjectMarks,
    ({ body }) => void createMarkEntriesSchema(EXAM_FIXTURE.maxMarks).parse(body),
  );
  addRoute('GET', EXAM_PATHS.studentMarks, ({ params }): StudentMarks => {
    const exam = {
      ...EXAM_FIXTURE,
      termName: 'Spring term',
      marks: [{ ...SUBJECT, sectionId, score: 8.1 }],
    };
    return { grades, exams: params.studentId === aisha.id ? [exam] : [] };
  });
  addRoute('GET', EXAM_PATHS.gradeScale, () => ({ grades }));
  addRoute('PUT', EXAM_PATHS.gradeScale, ({ body }) => void gradeScaleSchema.parse(body));
}
