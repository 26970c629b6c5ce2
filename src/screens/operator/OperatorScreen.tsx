import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { Screen } from '../../components/layout/Screen';
import type { RouteScreenProps } from '../../navigation/routeTypes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useGetListingRequestCountsQuery } from '../../services/operatorApi';
import { ListingTable } from './ListingTable';
import { RequestQueue } from './RequestQueue';

const OPERATOR_VIEWS = ['registration', 'claim', 'listings'] as const;

export function OperatorScreen({ route }: RouteScreenProps<'Operator'>): ReactNode {
  const { t } = useTranslation();
  const { setParams } = useAppNavigation();
  const { data: requestCounts } = useGetListingRequestCountsQuery();
  const view = OPERATOR_VIEWS.find(name => name === route.params?.view) ?? 'registration';

  const options = OPERATOR_VIEWS.map(value => {
    const label = t(`onboarding.operator.views.${value}`);
    const requestCount = value === 'listings' ? 0 : requestCounts?.[value];
    return { value, label: requestCount ? `${label} (${requestCount})` : label };
  });

  return (
    <Screen
      title={t('onboarding.operator.title')}
      subtitle={t('onboarding.operator.subtitle')}
      isScrollable={false}
      actions={[
        {
          icon: 'flag-outline',
          label: t('moderation.queue.title'),
          to: { screen: 'ModerationQueue' },
        },
      ]}
      toolbar={
        <View style={{ maxWidth: 420 }}>
          <SegmentedControl
            accessibilityLabel={t('onboarding.operator.title')}
            options={options}
            value={view}
            onChange={nextView => setParams({ view: nextView })}
          />
        </View>
      }
    >
      {view === 'listings' ? <ListingTable /> : <RequestQueue key={view} kind={view} />}
    </Screen>
  );
}
