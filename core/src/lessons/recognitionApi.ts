import type { SectionName } from '../school/schoolApi';

export const RECOGNITION_PATHS = {
  recognitions: '/organizations/:organizationId/recognitions',
  studentRecognitions: '/organizations/:organizationId/students/:studentId/recognitions',
  recognition: '/organizations/:organizationId/students/:studentId/recognitions/:id',
} as const;

/** The section is the student's current one. */
export interface Recognition extends SectionName {
  id: string;
  studentId: string;
  studentName: string;
  title: string;
  /** In the teacher's words, such as "December" or "Autumn term". */
  period: string;
  note: string;
  awardedAt: string;
}
