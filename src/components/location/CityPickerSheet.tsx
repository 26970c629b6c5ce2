import { skipToken } from '@reduxjs/toolkit/query';
import type { City } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useLanguage } from '../../hooks/useLanguage';
import { useSearchCitiesQuery } from '../../services/citiesApi';
import { joinDetails } from '../../utils/joinDetails';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SearchField } from '../common/SearchField';
import { ScrollArea } from '../layout/ScrollArea';
import { Sheet } from '../overlays/Sheet';
import { EmptyState } from '../states/EmptyState';
import { NoMatchesState } from '../states/NoMatchesState';
import { QueryView } from '../states/QueryView';

interface CityPickerSheetProps {
  onSelect: (city: City) => void;
  onClose: () => void;
  footer?: ReactNode;
}

export function CityPickerSheet({ onSelect, onClose, footer }: CityPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  const citiesQuery = useSearchCitiesQuery(query ? { query, language } : skipToken);

  function renderCity(city: City): ReactNode {
    const selectCity = (): void => {
      onClose();
      onSelect(city);
    };
    return (
      <ListRow
        key={city.id}
        icon="map-marker-outline"
        title={city.name}
        subtitle={joinDetails(city.regionCode, city.countryName)}
        onPress={selectCity}
      />
    );
  }

  return (
    <Sheet title={t('location.chooseCity')} isScrollable={false} onClose={onClose} footer={footer}>
      <SearchField
        autoFocus
        value={searchText}
        onChange={setSearchText}
        placeholder={t('location.searchCities')}
      />
      <ScrollArea>
        {query ? (
          <QueryView isCompact query={citiesQuery}>
            {cities =>
              cities.length > 0 ? <RowGroup>{cities.map(renderCity)}</RowGroup> : <NoMatchesState />
            }
          </QueryView>
        ) : (
          <EmptyState
            isCompact
            icon="earth"
            title={t('location.cityHint.title')}
            message={t('location.cityHint.message')}
          />
        )}
      </ScrollArea>
    </Sheet>
  );
}
