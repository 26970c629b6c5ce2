import { isDateInRange } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { combineQueries, QueryView } from '../../../components/states/QueryView';
import { useIsWide } from '../../../hooks/useIsWide';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useGetSchoolDashboardQuery } from '../../../services/dashboardApi';
import { useGetSchoolQuery } from '../../../services/schoolApi';
import { PortalHomeLayout, type PortalHomeProps } from '../../portal/PortalHomeLayout';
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

  return (
    <PortalHomeLayout
      membership={membership}
      roleDetail={school?.terms.find(term => isDateInRange(today, term))?.name}
      actions={[
        { icon: 'magnify', label: t('dashboard.findStudent'), onPress: () => setIsSearching(true) },
      ]}
      toolbar={<PeriodSwitcher value={period} onChange={setPeriod} />}
      hasShortcuts={false}
      onRefresh={refreshRecords}
    >
      {school && <SetupChecklist {...params} school={school} />}
      <QueryView
        query={combineQueries(schoolQuery, dashboardQuery)}
        placeholder={<DashboardPlaceholder />}
        isCompact
      >
        {([{ currency }, dashboard]) => (
          <DashboardSummary params={params} dashboard={dashboard} currency={currency} />
        )}
      </QueryView>
      {!isWide && <ManageSection membership={membership} />}
      {school && dashboardQuery.currentData && (
        <DashboardDetails
          params={params}
          dashboard={dashboardQuery.currentData}
          currency={school.currency}
        />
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
