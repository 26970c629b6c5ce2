import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { LoadingPlaceholder, PlaceholderBlock } from '../../components/states/LoadingPlaceholder';
import { QueryView } from '../../components/states/QueryView';
import { useFollowedOrganization } from '../../hooks/useCurrentUser';
import { useIsWide } from '../../hooks/useIsWide';
import type { RouteScreenProps } from '../../navigation/routeTypes';
import { useGetOrganizationQuery } from '../../services/organizationsApi';
import { DetailLayout } from './DetailLayout';
import { DetailTabs } from './DetailTabs';
import { FacilitiesSection } from './FacilitiesSection';
import { TimesSection } from './TimesSection';

function DetailPlaceholder(): ReactNode {
  return (
    <LoadingPlaceholder>
      <PlaceholderBlock height={130} />
      <PlaceholderBlock width="60%" height={28} />
      <PlaceholderBlock width="85%" height={14} />
      <PlaceholderBlock height={44} />
      <PlaceholderBlock height={200} />
    </LoadingPlaceholder>
  );
}

export function MosqueDetailScreen({ route }: RouteScreenProps<'MosqueDetail'>): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { organizationId, tab } = route.params;
  const query = useGetOrganizationQuery(organizationId);
  const detail = query.currentData;
  // A followed organization's summary is stored on the device, so its times show offline.
  const storedSummary = useFollowedOrganization(organizationId);
  const summary = detail ?? storedSummary;

  if (!summary) {
    return (
      <Screen title={t('finder.detail.title')}>
        <QueryView query={query} placeholder={<DetailPlaceholder />}>
          {() => null}
        </QueryView>
      </Screen>
    );
  }
  const times = summary.type === 'mosque' && <TimesSection mosque={summary} />;
  const sideContent = (
    <>
      {times}
      {detail && <FacilitiesSection facilities={detail.facilities} />}
    </>
  );
  return (
    <DetailLayout
      summary={summary}
      detail={detail}
      onRefresh={query.refetch}
      sideContent={sideContent}
    >
      {!detail && !isWide && times}
      <QueryView isCompact query={query}>
        {organization => <DetailTabs organization={organization} tabName={tab} />}
      </QueryView>
    </DetailLayout>
  );
}
