import { isBetweenTerms, isDateInRange } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { combineQueries, QueryView } from '../../../components/states/QueryView';
import { useIsWide } from '../../../hooks/useIsWide';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useGetSchoolDashboardQuery } from '../../../services/dashboardApi';
import { useGetSchoolQuery } from '../../../services/schoolApi';
import { PortalHomeLayout, type PortalHomeProps } from '../../portal/PortalHomeLayout';
import { AttentionSection } from '../dashboard/AttentionSection';
import { DashboardDetails, DashboardSummary } from '../dashboard/DashboardLayouts';
import { DashboardPlaceholder } from '../dashboard/DashboardPlaceholder';
import { ManageSection } from '../dashboard/ManageSection';
import { DEFAULT_DASHBOARD_PERIOD, PeriodSwitcher } from '../dashboard/PeriodSwitcher';
import { useRefreshSchoolRecords } from '../dashboard/useRefreshSchoolRecords';
import { StudentPickerSheet } from '../shared/StudentPickerSheet';
import { useSchoolToday } from '../shared/useSchoolToday';
import { SetupChecklist } from './setup/SetupChecklist';

export function SchoolAdminHome({ membership }: PortalHomeProps): ReactNode {
  const { t } = useTranslation();
  const { navigateTo } = useAppNavigation();
  const isWide = useIsWide();
  const refreshRecords = useRefreshSchoolRecords();
  const [period, setPeriod] = useState(DEFAULT_DASHBOARD_PERIOD);
  const [isSearching, setIsSearching] = useState(false);
  const params = { organizationId: membership.organizationId };
  const today = useSchoolToday(params.organizationId);
  const schoolQuery = useGetSchoolQuery(params.organizationId);
  const dashboardQuery = useGetSchoolDashboardQuery({ ...params, period });
  const school = schoolQuery.currentData;
  const terms = school?.terms ?? [];
  const dashboard = dashboardQuery.currentData;
  const layoutProps = {
    membership,
    roleDetail: isBetweenTerms(terms, today)
      ? t('schedule.betweenTerms')
      : terms.find(term => isDateInRange(today, term))?.name,
    hasShortcuts: false,
    onRefresh: refreshRecords,
  };

  // Before the first student, every figure would be zero.
  if (school?.hasStudentRecords === false) {
    return (
      <PortalHomeLayout {...layoutProps}>
        <SetupChecklist {...params} school={school} />
        {dashboard && dashboard.applications.submittedCount > 0 && (
          <AttentionSection params={params} dashboard={dashboard} currency={school.currency} />
        )}
        {!isWide && <ManageSection membership={membership} />}
      </PortalHomeLayout>
    );
  }
  return (
    <PortalHomeLayout
      {...layoutProps}
      actions={[
        { icon: 'magnify', label: t('dashboard.findStudent'), onPress: () => setIsSearching(true) },
      ]}
      toolbar={<PeriodSwitcher value={period} onChange={setPeriod} />}
    >
      <QueryView
        query={combineQueries(schoolQuery, dashboardQuery)}
        placeholder={<DashboardPlaceholder />}
        isCompact={!isWide}
      >
        {([{ currency }, loadedDashboard]) => (
          <DashboardSummary params={params} dashboard={loadedDashboard} currency={currency} />
        )}
      </QueryView>
      {!isWide && <ManageSection membership={membership} />}
      {school && <SetupChecklist {...params} school={school} />}
      {school && dashboard && (
        <DashboardDetails params={params} dashboard={dashboard} currency={school.currency} />
      )}
      {isSearching && (
        <StudentPickerSheet
          {...params}
          filter={{}}
          onSelect={({ id }) =>
            navigateTo({ screen: 'Student', params: { ...params, studentId: id } })
          }
          onClose={() => setIsSearching(false)}
        />
      )}
    </PortalHomeLayout>
  );
}
