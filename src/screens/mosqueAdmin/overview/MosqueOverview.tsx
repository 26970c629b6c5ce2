import { listRemainingSetupSteps, MOSQUE_SETUP_STEPS } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EntranceTransition } from '../../../components/animations/EntranceTransition';
import { Column } from '../../../components/layout/Flex';
import { Grid } from '../../../components/layout/Grid';
import {
  LoadingPlaceholder,
  PlaceholderBlock,
} from '../../../components/states/LoadingPlaceholder';
import { combineQueries, QueryView } from '../../../components/states/QueryView';
import { useIsWide } from '../../../hooks/useIsWide';
import { usePortalItems } from '../../../navigation/navigationItems';
import { useGetCurrentUserQuery } from '../../../services/currentUserApi';
import { useGetOrganizationQuery } from '../../../services/organizationsApi';
import { useGetPortalOverviewQuery } from '../../../services/profileApi';
import { PortalHomeLayout, type PortalHomeProps } from '../../portal/PortalHomeLayout';
import { ShortcutGrid } from '../../portal/PortalShortcuts';
import { LatestNoticesSection } from './LatestNoticesSection';
import { NextEventsSection } from './NextEventsSection';
import { OverviewFigures } from './OverviewFigures';
import { PendingTasksSection } from './PendingTasksSection';
import { SetupChecklist } from './SetupChecklist';
import { TodayTimesCard } from './TodayTimesCard';
import type { OverviewProps } from './useEnteredDayCount';

function OverviewContent({
  membership,
  mosque,
  overview,
}: PortalHomeProps & OverviewProps): ReactNode {
  const isWide = useIsWide();
  const portalItems = usePortalItems(membership);
  const remainingSteps = listRemainingSetupSteps(mosque, overview);
  const isChecklistFirst = remainingSteps.length > MOSQUE_SETUP_STEPS.length / 2;
  const checklist = <SetupChecklist organizationId={mosque.id} remainingSteps={remainingSteps} />;

  return (
    <EntranceTransition>
      <Grid wideColumnCount={2} gap={isWide ? 20 : 12}>
        <Column>
          {isChecklistFirst && checklist}
          <TodayTimesCard mosque={mosque} />
          {!isWide && <ShortcutGrid isDense items={portalItems} minColumnWidth={74} />}
          <PendingTasksSection mosque={mosque} overview={overview} />
          {!isChecklistFirst && checklist}
        </Column>
        <Column>
          <OverviewFigures mosque={mosque} overview={overview} />
          <NextEventsSection organizationId={mosque.id} />
          <LatestNoticesSection membership={membership} />
        </Column>
      </Grid>
    </EntranceTransition>
  );
}

function OverviewPlaceholder(): ReactNode {
  return (
    <LoadingPlaceholder>
      <Grid wideColumnCount={2}>
        <PlaceholderBlock height={310} />
        <Column>
          <Grid columnCount={2}>
            <PlaceholderBlock height={72} />
            <PlaceholderBlock height={72} />
          </Grid>
          <PlaceholderBlock height={226} />
        </Column>
      </Grid>
    </LoadingPlaceholder>
  );
}

export function MosqueOverview({ membership }: PortalHomeProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { organizationId } = membership;
  const query = combineQueries(
    useGetOrganizationQuery(organizationId),
    useGetPortalOverviewQuery(organizationId),
  );
  const { refetch: refetchUser } = useGetCurrentUserQuery();

  return (
    <PortalHomeLayout
      membership={membership}
      // The menu stays reachable while the overview is loading or has failed.
      hasShortcuts={query.currentData === undefined}
      actions={[
        {
          icon: 'eye-outline',
          label: t('profile.overview.viewPage'),
          to: { screen: 'MosqueDetail', params: { organizationId } },
        },
      ]}
      onRefresh={() => Promise.all([query.refetch(), refetchUser()])}
    >
      <QueryView isCompact={!isWide} query={query} placeholder={<OverviewPlaceholder />}>
        {([mosque, overview]) => (
          <OverviewContent membership={membership} mosque={mosque} overview={overview} />
        )}
      </QueryView>
    </PortalHomeLayout>
  );
}
