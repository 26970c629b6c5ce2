import type { AttendanceStatus } from '../attendance/attendanceApi';
import type { ScoreRatio } from '../exams/scoreArithmetic';
import type { Behaviour } from '../lessons/assignmentApi';
import type { Passage } from '../lessons/passageRules';
import type { SectionName } from '../school/schoolApi';
import type { CalendarDate } from '../time/calendarDate';

export const ACTIVITY_PATHS = {
  studentActivity: '/organizations/:organizationId/students/:studentId/activity',
} as const;

export const ACTIVITY_KINDS = ['attendance', 'result', 'mark', 'recognition', 'enrolment'] as const;
export type ActivityKind = (typeof ACTIVITY_KINDS)[number];

/** Every register of one date. */
export interface AttendanceActivity {
  kind: 'attendance';
  /** `subjectName` is null for the daily register, which comes first. */
  records: { subjectName: string | null; status: AttendanceStatus }[];
}

interface ResultActivity extends ScoreRatio {
  kind: 'result';
  /** Null for a standard assignment, which has `subjectName`. */
  passage: Passage | null;
  subjectName: string | null;
  behaviour: Behaviour;
  note: string;
}

interface MarkActivity extends ScoreRatio {
  kind: 'mark';
  examName: string;
  subjectName: string;
}

interface RecognitionActivity {
  kind: 'recognition';
  title: string;
  period: string;
  note: string;
}

export type EnrolmentChange = 'joined' | 'moved' | 'graduated' | 'withdrawn';

interface EnrolmentActivity extends SectionName {
  kind: 'enrolment';
  change: EnrolmentChange;
}

export type StudentActivity =
  AttendanceActivity | ResultActivity | MarkActivity | RecognitionActivity | EnrolmentActivity;

/** A student's timeline is in descending order of `date` and `sortKey`. */
export interface ActivityEntry {
  date: CalendarDate;
  /** Unique among the student's entries. */
  sortKey: string;
  activity: StudentActivity;
}
