import type { ReactNode } from 'react';
import { RowGroup } from '../../../components/common/RowGroup';
import { Column } from '../../../components/layout/Flex';
import { Grid } from '../../../components/layout/Grid';
import { useIsWide } from '../../../hooks/useIsWide';
import { RecentActivitySection } from '../activity/RecentActivitySection';
import { LatestExamTile } from '../exams/student/LatestExamTile';
import { LatestRecognitionBanner } from '../lessons/recognitions/LatestRecognitionBanner';
import { QuranProgressCard } from '../lessons/student/QuranProgressCard';
import { ReportCardRow } from '../reports/ReportCardRow';
import { OwnVerdictRow } from '../verdicts/OwnVerdictRow';
import { EnrolmentNotice } from './EnrolmentNotice';
import type { LinkedStudentProps } from './linkedStudentProps';
import { AssignmentAverageTile, AttendanceRateTile } from './StudentTiles';
import { UpcomingSection } from './UpcomingSection';

interface ChildOverviewProps extends LinkedStudentProps {
  /** Shown above the recent activity on a phone, which has no sidebar. */
  shortcuts: ReactNode;
}

export function ChildOverview({
  organizationId,
  student,
  shortcuts,
}: ChildOverviewProps): ReactNode {
  const isWide = useIsWide();
  const studentKey = { organizationId, studentId: student.id };
  const isParent = student.role === 'parent';

  return (
    <Grid wideColumnCount={2} gap={16}>
      <Column>
        <EnrolmentNotice organizationId={organizationId} student={student} />
        {!isParent && student.status === 'alumni' && (
          <RowGroup>
            <OwnVerdictRow {...studentKey} />
          </RowGroup>
        )}
        <Grid columnCount={2}>
          {isParent ? (
            <AttendanceRateTile organizationId={organizationId} student={student} />
          ) : (
            <AssignmentAverageTile {...studentKey} />
          )}
          <LatestExamTile {...studentKey} />
        </Grid>
        <QuranProgressCard {...studentKey} />
        <LatestRecognitionBanner {...studentKey} />
        <UpcomingSection organizationId={organizationId} student={student} />
        {isParent && (
          <RowGroup>
            <ReportCardRow organizationId={organizationId} student={student} />
          </RowGroup>
        )}
        {!isWide && shortcuts}
      </Column>
      <RecentActivitySection
        {...studentKey}
        entryCount={isWide ? 8 : 3}
        to={{ screen: 'FamilyActivity', params: { organizationId } }}
      />
    </Grid>
  );
}
