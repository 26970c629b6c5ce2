import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/states/EmptyState';
import { countSheetFilters, NO_SHEET_FILTERS, type FinderFilterProps } from './finderFilters';

export function NoResultsState({ filters, onChange }: FinderFilterProps): ReactNode {
  const { t } = useTranslation();
  const { radiusKm, query } = filters;
  const isFiltered = query !== '' || countSheetFilters(filters) > 0;
  const clearAction = isFiltered
    ? {
        label: t('finder.empty.clear'),
        onPress: () => onChange({ ...NO_SHEET_FILTERS, query: '' }),
      }
    : undefined;

  if (radiusKm === undefined) {
    return (
      <EmptyState
        isCompact
        icon="magnify"
        title={isFiltered ? t('finder.empty.everywhereTitle') : t('finder.empty.noListingsTitle')}
        message={
          isFiltered ? t('finder.empty.everywhereMessage') : t('finder.empty.noListingsMessage')
        }
        action={clearAction}
      />
    );
  }
  return (
    <EmptyState
      isCompact
      icon="map-search-outline"
      title={isFiltered ? t('finder.empty.filteredTitle') : t('finder.empty.title')}
      message={t('finder.empty.message', { radiusKm })}
      action={{
        label: t('finder.empty.searchEverywhere'),
        icon: 'earth',
        onPress: () => onChange({ radiusKm: undefined }),
      }}
      secondaryAction={clearAction}
    />
  );
}
