import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Grid } from '../../../components/layout/Grid';
import { Section } from '../../../components/layout/Section';
import { QueryView } from '../../../components/states/QueryView';
import type { OrganizationParams } from '../../../navigation/routeTypes';
import { useGetTeacherDashboardQuery } from '../../../services/dashboardApi';
import { useGetSchoolQuery } from '../../../services/schoolApi';
import { AttendanceCard } from './AttendanceCard';
import { DashboardPlaceholder } from './DashboardPlaceholder';
import { DEFAULT_DASHBOARD_PERIOD, PeriodSwitcher } from './PeriodSwitcher';
import { ResultsSection } from './ResultsSection';
import { SectionRatesSection } from './SectionRatesSection';
import { StudentFigures } from './StudentFigures';

function TeacherFigures({ organizationId }: OrganizationParams): ReactNode {
  const { t } = useTranslation();
  const [period, setPeriod] = useState(DEFAULT_DASHBOARD_PERIOD);
  const params = { organizationId };
  const query = useGetTeacherDashboardQuery({ organizationId, period });

  return (
    <Section title={t('dashboard.ownClasses')}>
      <PeriodSwitcher value={period} onChange={setPeriod} />
      <QueryView query={query} placeholder={<DashboardPlaceholder />} isCompact>
        {dashboard => (
          <>
            <AttendanceCard params={params} dashboard={dashboard} />
            <ResultsSection params={params} dashboard={dashboard} />
            <Grid wideColumnCount={2}>
              <SectionRatesSection params={params} dashboard={dashboard} />
              <StudentFigures params={params} dashboard={dashboard} />
            </Grid>
          </>
        )}
      </QueryView>
    </Section>
  );
}

/** Renders nothing for a teacher who has no class or subject of their own. */
export function OwnClassesSection({ organizationId }: OrganizationParams): ReactNode {
  const school = useGetSchoolQuery(organizationId).currentData;
  const hasNoSection = school?.sections.every(section => !section.rights.canTeach);
  return hasNoSection ? null : <TeacherFigures organizationId={organizationId} />;
}
