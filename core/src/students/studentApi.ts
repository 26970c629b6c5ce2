import type { FamilyRole, SectionName } from '../school/schoolApi';
import type { Invitation } from '../team/teamApi';
import type { CalendarDate } from '../time/calendarDate';

export const STUDENT_PATHS = {
  students: '/organizations/:organizationId/students',
  linkedStudents: '/organizations/:organizationId/linked-students',
  seatedStudents: '/organizations/:organizationId/sections/:sectionId/seated-students',
  student: '/organizations/:organizationId/students/:studentId',
  reenrolment: '/organizations/:organizationId/students/:studentId/reenrolment',
  migration: '/organizations/:organizationId/student-migration',
  departure: '/organizations/:organizationId/student-departure',
  guardians: '/organizations/:organizationId/guardians',
  guardian: '/organizations/:organizationId/students/:studentId/guardians/:guardianId',
  accounts: '/organizations/:organizationId/students/:studentId/accounts',
  account: '/organizations/:organizationId/students/:studentId/accounts/:userId/:role',
  invitation: '/organizations/:organizationId/student-invitations/:invitationId',
  guardianInvitations: '/organizations/:organizationId/guardian-invitations',
  import: '/organizations/:organizationId/roster-import',
  importPreview: '/organizations/:organizationId/roster-import/preview',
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
  /** Oldest first. */
  enrolments: Enrolment[];
}

export interface StudentFilter {
  query?: string;
  status?: StudentStatus;
  sectionId?: string;
}

export const GUARDIAN_RELATIONS = ['mother', 'father', 'guardian'] as const;
export type GuardianRelation = (typeof GUARDIAN_RELATIONS)[number];

export interface GuardianContact {
  name: string;
  phone: string;
  email: string;
}

export interface Guardian extends GuardianContact {
  id: string;
  children: RosterStudent[];
}

export interface StudentGuardian extends Guardian {
  relation: GuardianRelation;
}

export interface Enrolment extends SectionName {
  joinedOn: CalendarDate;
  /** The first date on which the student was no longer in the section. */
  leftOn: CalendarDate | null;
  leaveReason: 'moved' | 'withdrawn' | 'graduated' | null;
}

export interface LinkedAccount {
  userId: string;
  name: string;
  email: string;
  role: FamilyRole;
}

export interface StudentProfile extends StudentSummary {
  emergencyPhone: string;
  medicalNote: string;
  guardians: StudentGuardian[];
  /** Oldest first. */
  enrolments: Enrolment[];
}

/** Who can see a student in the app, and who has been invited to. */
export interface StudentAccounts {
  accounts: LinkedAccount[];
  invitations: Invitation[];
}

export interface UninvitedGuardians {
  guardianCount: number;
}
