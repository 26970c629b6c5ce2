import type { AttendanceCounts } from '../attendance/attendanceApi';
import type { Exam } from '../exams/examApi';
import type { ScoreRatio } from '../exams/scoreArithmetic';
import type { MinorUnits } from '../fees/money';
import type { Behaviour } from '../lessons/assignmentApi';
import type { SectionName } from '../school/schoolApi';
import type { CalendarDate } from '../time/calendarDate';

export const DASHBOARD_PATHS = {
  school: '/organizations/:organizationId/dashboard',
  teacher: '/organizations/:organizationId/teacher-dashboard',
} as const;

export const DASHBOARD_PERIODS = ['general', 'today', 'week', 'month', 'year'] as const;
export type DashboardPeriod = (typeof DASHBOARD_PERIODS)[number];

export type TrendInterval = 'day' | 'month';

/** `activeCount` is today's. The others cover the period, and leave out moves between sections. */
export interface StudentStatistics {
  activeCount: number;
  joinedCount: number;
  graduatedCount: number;
  withdrawnCount: number;
}

interface AttendanceTrendPoint {
  /** The first date of the interval. */
  date: CalendarDate;
  counts: AttendanceCounts;
}

interface SectionAttendanceCounts extends SectionName {
  sectionId: string;
  counts: AttendanceCounts;
}

export interface AttendanceStatistics {
  counts: AttendanceCounts;
  /** In the range of getComparisonRange. */
  previousCounts: AttendanceCounts;
  /** In date order. An interval without a register has no point. */
  trend: AttendanceTrendPoint[];
  /** Those with a register in the period, in name order. */
  sections: SectionAttendanceCounts[];
}

/** The results of the assignments that are due in the period. */
export interface AssignmentStatistics {
  /** Null without a result. */
  total: ScoreRatio | null;
  behaviourCounts: Record<Behaviour, number>;
}

export interface ScoreFrequency {
  score: number;
  markCount: number;
}

export interface GradeFrequency {
  letter: string;
  markCount: number;
}

export interface ExamStatistics extends Pick<Exam, 'id' | 'name' | 'date'> {
  total: ScoreRatio;
  /** Highest grade first. */
  gradeFrequencies: GradeFrequency[];
}

/** What a teacher sees of their own sections, and an admin of the whole school. */
export interface AcademicDashboard {
  period: DashboardPeriod;
  today: CalendarDate;
  students: StudentStatistics;
  attendance: AttendanceStatistics;
  assignments: AssignmentStatistics;
  /** The latest marked exam, then the other marked exams of the period, latest first. */
  exams: ExamStatistics[];
}

/** `collectedAmount` and `lentCount` cover the period. The other figures are today's. */
export interface OfficeStatistics {
  fees: {
    collectedAmount: MinorUnits;
    dueAmount: MinorUnits;
    overdueAmount: MinorUnits;
    overdueStudentCount: number;
  };
  library: { lentCount: number; loanedCount: number; overdueCount: number };
  applications: { submittedCount: number; oldestDate: CalendarDate | null };
  pendingVerdictCount: number;
  /** A current or imminent term that has no timetable, although the term before it has one. */
  unscheduledTermId: string | null;
}

export type SchoolDashboard = AcademicDashboard & OfficeStatistics;
