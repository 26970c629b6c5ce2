import { listRemainingSetupSteps, type OrganizationDetail, type PortalOverview } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EntranceTransition } from '../../../components/animations/EntranceTransition';
import { Column } from '../../../components/layout/Flex';
import { Grid } from '../../../components/layout/Grid';
import { LoadingPlaceholder } from '../../../components/states/LoadingPlaceholder';
import { combineQueries, QueryView } from '../../../components/states/QueryView';
import { useGetCurrentUserQuery } from '../../../services/currentUserApi';
import { useGetOrganizationQuery } from '../../../services/organizationsApi';
import { useGetPortalOverviewQuery } from '../../../services/profileApi';
import { PortalHomeLayout, type PortalHomeProps } from '../../portal/PortalHomeLayout';
import { OverviewFigures } from './OverviewFigures';
import { SetupChecklist } from './SetupChecklist';
import { TodayTimesCard } from './TodayTimesCard';

function OverviewContent({
  mosque,
  overview,
}: {
  mosque: OrganizationDetail;
  overview: PortalOverview;
}): ReactNode {
  const remainingSteps = listRemainingSetupSteps(mosque, overview);
  const checklist = (
    <SetupChecklist key="checklist" organizationId={mosque.id} remainingSteps={remainingSteps} />
  );
  const summary = (
    <Column key="summary">
      <TodayTimesCard mosque={mosque} />
      <OverviewFigures mosque={mosque} overview={overview} />
    </Column>
  );
  // A mosque that has never had times of its own starts with the checklist.
  const isNew = mosque.timetable.updatedAt === null;

  return (
    <EntranceTransition>
      <Grid wideColumnCount={2}>{isNew ? [checklist, summary] : [summary, checklist]}</Grid>
    </EntranceTransition>
  );
}

export function MosqueOverview({ membership }: PortalHomeProps): ReactNode {
  const { t } = useTranslation();
  const { organizationId } = membership;
  const query = combineQueries(
    useGetOrganizationQuery(organizationId),
    useGetPortalOverviewQuery(organizationId),
  );
  const { refetch: refetchUser } = useGetCurrentUserQuery();

  return (
    <PortalHomeLayout
      membership={membership}
      actions={[
        {
          icon: 'eye-outline',
          label: t('profile.overview.viewPage'),
          to: { screen: 'MosqueDetail', params: { organizationId } },
        },
      ]}
      onRefresh={() => Promise.all([query.refetch(), refetchUser()])}
    >
      <QueryView query={query} placeholder={<LoadingPlaceholder shape="cards" />}>
        {([mosque, overview]) => <OverviewContent mosque={mosque} overview={overview} />}
      </QueryView>
    </PortalHomeLayout>
  );
}
