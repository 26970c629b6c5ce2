import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../../components/common/SegmentedControl';
import { Column } from '../../../../components/layout/Flex';
import { Grid } from '../../../../components/layout/Grid';
import { useAppNavigation } from '../../../../navigation/useAppNavigation';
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

const TEACHER_TABS = ['profile', 'progress'] as const;
const ADMIN_TABS = [...TEACHER_TABS, 'fees'] as const;

/** Each section takes ProfileSectionProps and loads any further data itself. */
export function StudentProfileTabs({
  requestedTab,
  ...props
}: ProfileSectionProps & { requestedTab: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const { setParams } = useAppNavigation();
  const tabs = props.isAdmin ? ADMIN_TABS : TEACHER_TABS;
  const tab = tabs.find(value => value === requestedTab) ?? 'profile';

  return (
    <>
      <StudentBanner {...props} />
      <Grid wideColumnCount={2} gap={16}>
        <SegmentedControl
          accessibilityLabel={t('students.profile')}
          options={tabs.map(value => ({ value, label: t(`students.tabs.${value}`) }))}
          value={tab}
          onChange={value => setParams({ tab: value })}
        />
      </Grid>
      {tab === 'profile' && (
        <Grid wideColumnCount={2} gap={16}>
          <Column>
            <StudentDetailsSection {...props} />
            <GuardiansSection {...props} />
            {props.isAdmin && <StudentAccountsSection {...props} />}
          </Column>
          <Column>
            <EnrolmentHistorySection {...props} />
            {props.isAdmin && <EnrolmentActionsSection {...props} />}
          </Column>
        </Grid>
      )}
      {tab === 'progress' && (
        <Grid wideColumnCount={2} gap={16}>
          <Column>
            <StudentAttendanceSection {...props} />
            <StudentLessonsSection {...props} />
            <StudentRecognitionsSection {...props} />
          </Column>
          <Column>
            <StudentMarksSection {...props} />
            <ReportCardSection {...props} />
            <StudentActivitySection {...props} />
          </Column>
        </Grid>
      )}
      {tab === 'fees' && (
        <Grid wideColumnCount={2} gap={16}>
          <StudentFeesSection {...props} />
          <StudentLoansSection {...props} />
        </Grid>
      )}
    </>
  );
}
