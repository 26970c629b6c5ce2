import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../../../components/common/SearchField';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { Grid } from '../../../components/layout/Grid';
import { Screen } from '../../../components/layout/Screen';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import type { RouteScreenProps } from '../../../navigation/routeTypes';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useGetLibraryQuery } from '../../../services/libraryApi';
import { joinDetails } from '../../../utils/joinDetails';
import { AcquisitionTable } from './acquisitions/AcquisitionTable';
import { Catalogue } from './catalogue/Catalogue';
import { LibraryItemSheet } from './catalogue/LibraryItemSheet';
import { LoanTable } from './loans/LoanTable';

const TABS = ['catalogue', 'loans', 'overdue', 'acquisitions'] as const;

export function SchoolLibraryScreen({ route }: RouteScreenProps<'Library'>): ReactNode {
  const { t } = useTranslation();
  const { setParams } = useAppNavigation();
  const { organizationId, categoryId, locationId, itemId } = route.params;
  const tab = TABS.find(value => value === route.params.tab) ?? 'catalogue';
  const { currentData: library } = useGetLibraryQuery(organizationId);
  const [isAdding, setIsAdding] = useState(false);
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText);

  function changeTab(nextTab: string): void {
    setSearchText('');
    setParams({ tab: nextTab });
  }

  return (
    <Screen
      title={t('library.title')}
      subtitle={
        library?.loanedCount
          ? joinDetails(
              t('library.loanedCount', { total: library.loanedCount }),
              t('library.overdueCount', { total: library.overdueCount }),
            )
          : undefined
      }
      actions={[
        {
          icon: 'tag-multiple-outline',
          label: t('library.labels.title'),
          to: { screen: 'LibraryLabels', params: { organizationId } },
        },
        {
          icon: 'plus',
          label: t('library.item.add'),
          isPrimary: true,
          onPress: () => setIsAdding(true),
        },
      ]}
      isScrollable={false}
      toolbar={
        <Grid wideColumnCount={2} gap={8}>
          <SegmentedControl
            accessibilityLabel={t('library.title')}
            options={TABS.map(value => ({ value, label: t(`library.tabs.${value}`) }))}
            value={tab}
            onChange={changeTab}
          />
          {tab !== 'acquisitions' && (
            <SearchField
              value={searchText}
              onChange={setSearchText}
              placeholder={t(
                tab === 'catalogue' ? 'library.searchCatalogue' : 'library.searchLoans',
              )}
            />
          )}
        </Grid>
      }
    >
      {tab === 'catalogue' && (
        <Catalogue
          organizationId={organizationId}
          filter={{ query, categoryId, locationId }}
          selectedItemId={itemId}
          onAdd={() => setIsAdding(true)}
        />
      )}
      {tab === 'loans' && (
        <LoanTable organizationId={organizationId} filter={{ query, status: 'open' }} />
      )}
      {tab === 'overdue' && (
        <LoanTable organizationId={organizationId} filter={{ query, status: 'overdue' }} />
      )}
      {tab === 'acquisitions' && <AcquisitionTable organizationId={organizationId} />}
      {isAdding && (
        <LibraryItemSheet organizationId={organizationId} onClose={() => setIsAdding(false)} />
      )}
    </Screen>
  );
}
