import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { useFocusedPolling } from '../../hooks/useFocusedPolling';
import type { RouteScreenProps } from '../../navigation/routeTypes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useGetReviewCountsQuery } from '../../services/operatorApi';
import { ListingTable } from './ListingTable';
import { OPERATOR_VIEWS, OperatorTabs, type OperatorView } from './OperatorTabs';
import { ReportedPostQueue } from './ReportedPostQueue';
import { RequestQueue } from './RequestQueue';

function renderView(view: OperatorView): ReactNode {
  switch (view) {
    case 'listings':
      return <ListingTable />;
    case 'report':
      return <ReportedPostQueue />;
    default:
      return <RequestQueue key={view} kind={view} />;
  }
}

/** Also the Portal tab of an operator who has no role in an organization. */
export function OperatorScreen({ route }: RouteScreenProps<'Operator' | 'Portal'>): ReactNode {
  const { t } = useTranslation();
  const { setParams } = useAppNavigation();
  const { data: counts } = useGetReviewCountsQuery(undefined, useFocusedPolling());
  const view = OPERATOR_VIEWS.find(name => name === route.params?.view) ?? 'registration';

  return (
    <Screen
      title={t('onboarding.operator.title')}
      subtitle={t('onboarding.operator.subtitle')}
      isScrollable={false}
      actions={[{ icon: 'lightbulb-outline', label: t('ideas.title'), to: { screen: 'Ideas' } }]}
      toolbar={
        <OperatorTabs
          counts={counts}
          value={view}
          onChange={nextView => setParams({ view: nextView })}
        />
      }
    >
      {renderView(view)}
    </Screen>
  );
}
