import type { SectionName } from '../school/schoolApi';
import type { DateRange } from '../time/calendarDate';
import type { WallClockTime } from '../time/wallClockTime';

export const SCHEDULE_PATHS = {
  termSchedule: '/organizations/:organizationId/terms/:termId/schedule',
  scheduleCopy: '/organizations/:organizationId/terms/:termId/schedule-copy',
  studentSchedule: '/organizations/:organizationId/terms/:termId/students/:studentId/schedule',
  slot: '/organizations/:organizationId/schedule-slots/:id',
  delegations: '/organizations/:organizationId/delegations',
  delegation: '/organizations/:organizationId/delegations/:id',
} as const;

/** A lesson that repeats every week of its term. */
export interface ScheduleSlot extends SectionName {
  id: string;
  termId: string;
  sectionId: string;
  subjectId: string;
  subjectName: string;
  teacherId: string | null;
  teacherName: string | null;
  /** ISO weekday: 1 is Monday. */
  weekday: number;
  startTime: WallClockTime;
  /** Exclusive. */
  endTime: WallClockTime;
}

/** The part of a delegation that any member of the school may read. */
export interface Substitution extends DateRange {
  absentTeacherId: string;
  substituteId: string;
  substituteName: string;
}

export interface Delegation extends Substitution {
  id: string;
  absentTeacherName: string;
  note: string;
}

export interface TermSchedule {
  /** In order of weekday and start time. */
  slots: ScheduleSlot[];
  substitutions: Substitution[];
}

export const EMPTY_SCHEDULE: TermSchedule = { slots: [], substitutions: [] };

export interface ScheduleCopyResult {
  copiedCount: number;
  /** Slots left out because they overlap one that the target term already has. */
  skippedCount: number;
}
