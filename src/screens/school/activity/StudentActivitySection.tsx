import type { ReactNode } from 'react';
import type { ProfileSectionProps } from '../shared/profileSectionProps';
import { RecentActivitySection } from './RecentActivitySection';

export function StudentActivitySection({
  organizationId,
  student,
}: ProfileSectionProps): ReactNode {
  const params = { organizationId, studentId: student.id };
  return (
    <RecentActivitySection {...params} entryCount={4} to={{ screen: 'StudentActivity', params }} />
  );
}
