import type { ScoreRatio } from '../exams/scoreArithmetic';
import type { SectionName } from '../school/schoolApi';
import type { RosterStudent } from '../students/studentApi';
import type { CalendarDate } from '../time/calendarDate';
import type { JuzProgress, Passage } from './passageRules';

export const ASSIGNMENT_PATHS = {
  currentAssignments: '/me/current-assignments',
  assignments: '/organizations/:organizationId/assignments',
  assignment: '/organizations/:organizationId/assignments/:assignmentId',
  result: '/organizations/:organizationId/assignments/:assignmentId/results/:studentId',
  studentHistory: '/organizations/:organizationId/students/:studentId/assignments',
  studentSummary: '/organizations/:organizationId/students/:studentId/lesson-summary',
} as const;

export const ASSIGNMENT_CYCLES = ['daily', 'weekly', 'monthly'] as const;
type AssignmentCycle = (typeof ASSIGNMENT_CYCLES)[number];

export const ASSIGNMENT_KINDS = ['quran', 'standard'] as const;
export type AssignmentKind = (typeof ASSIGNMENT_KINDS)[number];

export const BEHAVIOURS = ['excellent', 'good', 'fair', 'poor'] as const;
export type Behaviour = (typeof BEHAVIOURS)[number];

export const MAX_MISTAKE_COUNT = 999;
export const MAX_RESULT_NOTE_LENGTH = 500;

export interface Assignment extends SectionName {
  id: string;
  organizationId: string;
  sectionId: string;
  cycle: AssignmentCycle;
  kind: AssignmentKind;
  /** Null unless `kind` is quran. */
  passage: Passage | null;
  /** Null unless `kind` is standard. */
  subjectId: string | null;
  subjectName: string | null;
  description: string;
  fullMarks: number;
  deductPerMistake: number;
  dueDate: CalendarDate;
}

export interface AssignmentSummary extends Assignment {
  studentCount: number;
  markedCount: number;
  totalScore: number;
}

export interface AssignmentResult {
  studentId: string;
  mistakeCount: number;
  score: number;
  behaviour: Behaviour;
  note: string;
  /** What the student recited in place of the assignment's passage. */
  ownPassage: Passage | null;
}

/** A student's latest earlier result with the same section, cycle and subject. */
export interface PreviousResult extends ScoreRatio {
  studentId: string;
  ownPassage: Passage | null;
}

export interface AssignmentWithResults {
  assignment: Assignment;
  /** A student who has not been heard has none. */
  results: AssignmentResult[];
  previousResults: PreviousResult[];
}

export interface MarkingSheet extends AssignmentWithResults {
  /** Everyone who is in the section on the due date, or has a result, in name order. */
  students: RosterStudent[];
}

/** `passage` is the student's own, if they have one. */
export interface StudentAssignment extends Assignment {
  result: AssignmentResult | null;
}

export interface StudentLessonSummary {
  juzProgress: JuzProgress[];
  /** The sum of every result, or null before the first. */
  total: ScoreRatio | null;
  behaviourCounts: Partial<Record<Behaviour, number>>;
  /** Not yet marked and due today or later, soonest first. */
  upcomingAssignments: StudentAssignment[];
}
