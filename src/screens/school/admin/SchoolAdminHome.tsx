import { countEnrolledStudents } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatisticTile } from '../../../components/common/StatisticTile';
import { Grid } from '../../../components/layout/Grid';
import { combineQueries, QueryView } from '../../../components/states/QueryView';
import { useFormatters } from '../../../hooks/useFormatters';
import { useListApplicationsInfiniteQuery } from '../../../services/applicationsApi';
import { useGetSchoolQuery } from '../../../services/schoolApi';
import { PortalHomeLayout, type PortalHomeProps } from '../../portal/PortalHomeLayout';
import { SetupChecklist } from './setup/SetupChecklist';

export function SchoolAdminHome({ membership }: PortalHomeProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const params = { organizationId: membership.organizationId };
  const query = combineQueries(
    useGetSchoolQuery(params.organizationId),
    useListApplicationsInfiniteQuery({ ...params, status: 'submitted' }),
  );

  return (
    <PortalHomeLayout membership={membership} onRefresh={query.refetch}>
      <QueryView query={query} isCompact>
        {([school, applications]) => (
          <>
            <SetupChecklist {...params} school={school} />
            <Grid columnCount={2}>
              <StatisticTile
                icon="account-group-outline"
                label={t('students.title')}
                value={formatNumber(countEnrolledStudents(school.sections))}
                to={{ screen: 'Students', params }}
              />
              <StatisticTile
                icon="file-document-edit-outline"
                tone="warning"
                label={t('students.applications.title')}
                value={formatNumber(applications.pages[0]?.submittedCount ?? 0)}
                to={{ screen: 'Applications', params }}
              />
            </Grid>
          </>
        )}
      </QueryView>
    </PortalHomeLayout>
  );
}
