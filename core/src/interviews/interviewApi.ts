import type { SectionName } from '../school/schoolApi';
import type { CalendarDate } from '../time/calendarDate';
import type { WallClockTime } from '../time/wallClockTime';

export const INTERVIEW_PATHS = {
  agenda: '/organizations/:organizationId/teachers/:teacherId/interview-agenda',
  history: '/organizations/:organizationId/teachers/:teacherId/interview-history',
  slots: '/organizations/:organizationId/teachers/:teacherId/interview-slots',
  slot: '/organizations/:organizationId/teachers/:teacherId/interview-slots/:slotId',
  slotsOnDate: '/organizations/:organizationId/teachers/:teacherId/interview-dates/:date',
  proposal: '/organizations/:organizationId/teachers/:teacherId/interviews/:interviewId',
  studentAgenda: '/organizations/:organizationId/students/:studentId/interview-agenda',
  booking: '/organizations/:organizationId/interviews/:interviewId/booking',
  confirmation: '/organizations/:organizationId/interviews/:interviewId/confirmation',
  cancellation: '/organizations/:organizationId/interviews/:interviewId/cancellation',
  completion: '/organizations/:organizationId/interviews/:interviewId/completion',
} as const;

export type InterviewStatus = 'proposed' | 'confirmed' | 'done' | 'cancelled';

/** `date`, `startTime` and `endTime` are in the school's time zone. */
export interface InterviewTime {
  startsAt: string;
  endsAt: string;
  date: CalendarDate;
  startTime: WallClockTime;
  endTime: WallClockTime;
}

export interface InterviewSlot extends InterviewTime {
  id: string;
  teacherId: string;
  teacherName: string;
  location: string;
  isFree: boolean;
}

export interface Interview extends InterviewTime, SectionName {
  id: string;
  organizationId: string;
  status: InterviewStatus;
  /** Both are null once the teacher has deleted their account. */
  teacherId: string | null;
  teacherName: string | null;
  studentId: string;
  studentName: string;
  /** Null until a parent books or confirms. */
  parentName: string | null;
  location: string;
  note: string;
}

/** Both lists are in time order. `slots` holds only those that have not started. */
export interface InterviewAgenda {
  interviews: Interview[];
  slots: InterviewSlot[];
}
