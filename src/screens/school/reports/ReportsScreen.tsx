import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { Grid } from '../../../components/layout/Grid';
import { Screen } from '../../../components/layout/Screen';
import { LoadingPlaceholder } from '../../../components/states/LoadingPlaceholder';
import { QueryView } from '../../../components/states/QueryView';
import { useHasRole } from '../../../hooks/useCurrentUser';
import type { RouteScreenProps } from '../../../navigation/routeTypes';
import { useGetSchoolQuery } from '../../../services/schoolApi';
import { AttendanceReport } from './AttendanceReport';
import { ExamResultsReport } from './ExamResultsReport';
import { FeeArrearsReport } from './FeeArrearsReport';
import { ReportCardsReport } from './ReportCardsReport';

const TEACHER_REPORT_NAMES = ['reportCards', 'attendance', 'examResults'] as const;
const ADMIN_REPORT_NAMES = [...TEACHER_REPORT_NAMES, 'feeArrears'] as const;

const REPORT_COMPONENTS = {
  reportCards: ReportCardsReport,
  attendance: AttendanceReport,
  examResults: ExamResultsReport,
  feeArrears: FeeArrearsReport,
};

export function ReportsScreen({ route }: RouteScreenProps<'SchoolReports'>): ReactNode {
  const { t } = useTranslation();
  const { organizationId } = route.params;
  const reportNames = useHasRole(organizationId, ['school_admin'])
    ? ADMIN_REPORT_NAMES
    : TEACHER_REPORT_NAMES;
  const [reportName, setReportName] = useState<keyof typeof REPORT_COMPONENTS>('reportCards');
  const [sectionId, setSectionId] = useState<string | null>(null);
  const SelectedReport = REPORT_COMPONENTS[reportName];

  return (
    <Screen
      title={t('reports.title')}
      isScrollable={false}
      toolbar={
        <Grid wideColumnCount={2}>
          <SegmentedControl
            accessibilityLabel={t('reports.title')}
            options={reportNames.map(value => ({ value, label: t(`reports.names.${value}`) }))}
            value={reportName}
            onChange={setReportName}
          />
        </Grid>
      }
    >
      <QueryView
        query={useGetSchoolQuery(organizationId)}
        placeholder={<LoadingPlaceholder hasBanner shape="table" />}
      >
        {school => (
          <SelectedReport
            organizationId={organizationId}
            school={school}
            sections={[...school.sections, ...school.archivedSections].filter(
              section => section.rights.canReadRoster,
            )}
            sectionId={sectionId}
            onSectionChange={setSectionId}
          />
        )}
      </QueryView>
    </Screen>
  );
}
