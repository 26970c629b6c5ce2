import type { ReactNode } from 'react';
import { useIsWide } from '../../../hooks/useIsWide';
import type { ProfileSectionProps } from '../shared/profileSectionProps';
import { RecentActivitySection } from './RecentActivitySection';

export function StudentActivitySection({
  organizationId,
  student,
  isAdmin,
}: ProfileSectionProps): ReactNode {
  const params = { organizationId, studentId: student.id };
  // On a teacher's wide profile it fills the space of the admin's fees, loans and accounts.
  const entryCount = useIsWide() && !isAdmin ? 9 : 4;
  return (
    <RecentActivitySection
      {...params}
      entryCount={entryCount}
      to={{ screen: 'StudentActivity', params }}
    />
  );
}
