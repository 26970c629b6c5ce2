import type { ReactNode } from 'react';
import { RowGroup } from '../../../components/common/RowGroup';
import { useGetSchoolQuery } from '../../../services/schoolApi';
import type { ProfileSectionProps } from '../shared/profileSectionProps';
import { ReportCardRow } from './ReportCardRow';

/** Renders nothing for a subject teacher, who may not read the other subjects' marks. */
export function ReportCardSection({
  organizationId,
  student,
  isAdmin,
}: ProfileSectionProps): ReactNode {
  const { currentData: school } = useGetSchoolQuery(organizationId);
  const section = school?.sections.find(({ id }) => id === student.sectionId);
  if (!isAdmin && !section?.rights.canTakeDailyAttendance) {
    return null;
  }
  return (
    <RowGroup>
      <ReportCardRow organizationId={organizationId} student={student} />
    </RowGroup>
  );
}
