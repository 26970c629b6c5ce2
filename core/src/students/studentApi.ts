import type { FamilyRole, SectionName } from '../school/schoolApi';
import type { CalendarDate } from '../time/calendarDate';

export const STUDENT_PATHS = {
  students: '/organizations/:organizationId/students',
  linkedStudents: '/organizations/:organizationId/linked-students',
  roster: '/organizations/:organizationId/sections/:sectionId/roster',
} as const;

export const STUDENT_STATUSES = ['active', 'alumni', 'withdrawn'] as const;
export type StudentStatus = (typeof STUDENT_STATUSES)[number];

export interface RosterStudent {
  id: string;
  name: string;
}

/** The section is the current one, or the last one of a student who has left. */
export interface StudentSummary extends RosterStudent, SectionName {
  status: StudentStatus;
  dateOfBirth: CalendarDate | null;
  classId: string;
  sectionId: string;
}

export interface LinkedStudent extends StudentSummary {
  /** `parent` for the caller's child and `student` for the caller's own record. */
  role: FamilyRole;
}

export interface StudentFilter {
  query?: string;
  status?: StudentStatus;
  sectionId?: string;
}
