import type { OrganizationDetail, OutletOptions } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/layout/Flex';
import { Grid } from '../../../components/layout/Grid';
import { Screen } from '../../../components/layout/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import { LoadingPlaceholder } from '../../../components/states/LoadingPlaceholder';
import { QueryView } from '../../../components/states/QueryView';
import { useFormatters } from '../../../hooks/useFormatters';
import type { RouteScreenProps } from '../../../navigation/routeTypes';
import { useGetOrganizationQuery } from '../../../services/organizationsApi';
import { CalendarCard, DisplayCard, EmbedCard, PrintCard, PublicPageCard } from './OutletCards';
import { OutletOptionControls } from './OutletOptionControls';

function Outlets({ organization }: { organization: OrganizationDetail }): ReactNode {
  const { t } = useTranslation();
  const { language, timeFormat } = useFormatters();
  const [options, setOptions] = useState<OutletOptions>({ language, timeFormat });
  const cardProps = { organization, options };

  if (organization.listingStatus !== 'listed') {
    return (
      <EmptyState
        icon="monitor"
        title={t(`outlets.${organization.listingStatus}.title`)}
        message={t(`outlets.${organization.listingStatus}.message`)}
        action={{ label: t('outlets.backToOverview'), to: { screen: 'Portal' } }}
      />
    );
  }
  return (
    <>
      <OutletOptionControls options={options} onChange={setOptions} />
      {organization.type === 'mosque' ? (
        <Grid wideColumnCount={2}>
          <Column>
            <DisplayCard {...cardProps} />
            <PrintCard {...cardProps} />
          </Column>
          <Column>
            <PublicPageCard {...cardProps} />
            <EmbedCard {...cardProps} />
            <CalendarCard {...cardProps} />
          </Column>
        </Grid>
      ) : (
        <Grid wideColumnCount={2}>
          <PublicPageCard {...cardProps} />
          <PrintCard {...cardProps} />
        </Grid>
      )}
    </>
  );
}

export function OutletsScreen({ route }: RouteScreenProps<'Outlets'>): ReactNode {
  const { t } = useTranslation();
  const query = useGetOrganizationQuery(route.params.organizationId);
  return (
    <Screen title={t('outlets.title')} subtitle={t('outlets.subtitle')} onRefresh={query.refetch}>
      <QueryView
        query={query}
        placeholder={<LoadingPlaceholder shape="cards" count={4} wideColumnCount={2} />}
      >
        {organization => <Outlets organization={organization} />}
      </QueryView>
    </Screen>
  );
}
