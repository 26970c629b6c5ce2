import { CHARGE_STATUSES } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../../../../components/common/SearchField';
import { SegmentedControl } from '../../../../components/common/SegmentedControl';
import { Grid } from '../../../../components/layout/Grid';
import { Screen } from '../../../../components/layout/Screen';
import { useMembership } from '../../../../hooks/useCurrentUser';
import { useDebouncedValue } from '../../../../hooks/useDebouncedValue';
import { useIsExtraWide } from '../../../../hooks/useIsExtraWide';
import type { RouteScreenProps } from '../../../../navigation/routeTypes';
import { useAppNavigation } from '../../../../navigation/useAppNavigation';
import { ChargeFilterChips } from './ChargeFilterChips';
import { ChargeTable } from './ChargeTable';
import { FeeTable } from './FeeTable';
import { PaymentTable } from './PaymentTable';

const TABS = ['charges', 'payments', 'fees'] as const;

export function SchoolFeesScreen({ route }: RouteScreenProps<'Fees'>): ReactNode {
  const { t } = useTranslation();
  const isExtraWide = useIsExtraWide();
  const { setParams } = useAppNavigation();
  const { organizationId, classId } = route.params;
  const tab = TABS.find(value => value === route.params.tab) ?? 'charges';
  const status = CHARGE_STATUSES.find(value => value === route.params.status);
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText);

  return (
    <Screen
      title={t('fees.title')}
      subtitle={useMembership(organizationId).organizationName}
      actions={[
        {
          icon: 'plus',
          label: t('fees.fee.add'),
          isPrimary: true,
          to: { screen: 'NewFee', params: { organizationId } },
        },
      ]}
      isScrollable={false}
      toolbar={
        <Grid wideColumnCount={isExtraWide ? 3 : 2} gap={8}>
          <SegmentedControl
            accessibilityLabel={t('fees.title')}
            options={TABS.map(value => ({ value, label: t(`fees.tabs.${value}`) }))}
            value={tab}
            onChange={value => setParams({ tab: value })}
          />
          {tab !== 'fees' && (
            <SearchField
              value={searchText}
              onChange={setSearchText}
              placeholder={t(`fees.search.${tab}`)}
            />
          )}
          {tab === 'charges' && (
            <ChargeFilterChips organizationId={organizationId} filter={{ status, classId }} />
          )}
        </Grid>
      }
    >
      {tab === 'charges' && (
        <ChargeTable organizationId={organizationId} filter={{ status, classId, query }} />
      )}
      {tab === 'payments' && <PaymentTable organizationId={organizationId} searchQuery={query} />}
      {tab === 'fees' && <FeeTable organizationId={organizationId} />}
    </Screen>
  );
}
