import type { Page } from '../api/apiTypes';
import type { CalendarDate } from '../time/calendarDate';
import type { GuardianRelation } from './studentApi';

export const APPLICATION_PATHS = {
  applications: '/organizations/:organizationId/applications',
  application: '/organizations/:organizationId/applications/:applicationId',
  decision: '/organizations/:organizationId/applications/:applicationId/decision',
  ownApplications: '/me/applications',
} as const;

export const APPLICATION_STATUSES = ['submitted', 'accepted', 'rejected'] as const;
export type ApplicationStatus = (typeof APPLICATION_STATUSES)[number];

/** An application as its applicant sees it. */
export interface Application {
  id: string;
  organizationId: string;
  organizationName: string;
  programId: string;
  programName: string;
  studentName: string;
  dateOfBirth: CalendarDate;
  relation: GuardianRelation;
  phone: string;
  note: string;
  status: ApplicationStatus;
  decisionNote: string;
  submittedAt: string;
}

/** An application as the school's admin sees it. */
export interface ReceivedApplication extends Application {
  applicantId: string;
  applicantName: string;
  applicantEmail: string;
  /** The student whom accepting it created. */
  studentId: string | null;
  /** Whether the school already has a student with this name. */
  hasNamesake: boolean;
}

export interface ApplicationPage extends Page<ReceivedApplication> {
  submittedCount: number;
}
