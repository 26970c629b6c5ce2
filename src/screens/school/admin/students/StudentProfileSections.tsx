import type { ReactNode } from 'react';
import { Column } from '../../../../components/layout/Flex';
import { Grid } from '../../../../components/layout/Grid';
import { StudentActivitySection } from '../../activity/StudentActivitySection';
import { StudentAttendanceSection } from '../../attendance/student/StudentAttendanceSection';
import { StudentMarksSection } from '../../exams/student/StudentMarksSection';
import { StudentFeesSection } from '../../fees/StudentFeesSection';
import { StudentRecognitionsSection } from '../../lessons/recognitions/StudentRecognitionsSection';
import { StudentLessonsSection } from '../../lessons/student/StudentLessonsSection';
import { StudentLoansSection } from '../../library/loans/StudentLoansSection';
import { ReportCardSection } from '../../reports/ReportCardSection';
import type { ProfileSectionProps } from '../../shared/profileSectionProps';
import { EnrolmentActionsSection } from './EnrolmentActionsSection';
import { EnrolmentHistorySection } from './EnrolmentHistorySection';
import { GuardiansSection } from './GuardiansSection';
import { StudentAccountsSection } from './StudentAccountsSection';
import { StudentBanner } from './StudentBanner';
import { StudentDetailsSection } from './StudentDetailsSection';

/** Each section takes ProfileSectionProps and loads any further data itself. */
export function StudentProfileSections(props: ProfileSectionProps): ReactNode {
  return (
    <>
      <StudentBanner {...props} />
      <Grid wideColumnCount={2} gap={16}>
        <Column>
          <StudentDetailsSection {...props} />
          <GuardiansSection {...props} />
          {props.isAdmin && <StudentFeesSection {...props} />}
          {props.isAdmin && <StudentLoansSection {...props} />}
          {props.isAdmin && <StudentAccountsSection {...props} />}
          <StudentActivitySection {...props} />
        </Column>
        <Column>
          <StudentAttendanceSection {...props} />
          <StudentLessonsSection {...props} />
          <StudentMarksSection {...props} />
          <ReportCardSection {...props} />
          <StudentRecognitionsSection {...props} />
          <EnrolmentHistorySection {...props} />
          {props.isAdmin && <EnrolmentActionsSection {...props} />}
        </Column>
      </Grid>
    </>
  );
}
