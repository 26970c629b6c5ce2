export const VERDICT_PATHS = {
  approvedVerdicts: '/organizations/:organizationId/approved-verdicts',
  verdicts: '/organizations/:organizationId/verdicts',
  verdict: '/organizations/:organizationId/students/:studentId/verdict',
  decision: '/organizations/:organizationId/students/:studentId/verdict/decision',
} as const;

export const MAX_VERDICT_LENGTH = 600;

export const VERDICT_STATUSES = ['pending', 'approved', 'rejected'] as const;
export type VerdictStatus = (typeof VERDICT_STATUSES)[number];

export interface PublicVerdict {
  studentId: string;
  studentName: string;
  /** Null for a former student who has enrolled again. */
  graduationYear: number | null;
  text: string;
  submittedAt: string;
}

export interface Verdict extends PublicVerdict {
  status: VerdictStatus;
  decisionNote: string;
}

export interface OwnVerdict {
  verdict: Verdict | null;
}
