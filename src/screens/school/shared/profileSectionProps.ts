import type { StudentProfile } from '@riwaq/core';

export interface ProfileSectionProps {
  organizationId: string;
  student: StudentProfile;
  /** False for a teacher, who may not edit the profile or see fees. */
  isAdmin: boolean;
}
