import { FINDER_RADII_KM } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChipGroup } from '../../components/common/ChipGroup';
import { IconButton } from '../../components/common/IconButton';
import { SearchField } from '../../components/common/SearchField';
import { Column } from '../../components/layout/Flex';
import { HorizontalScroll } from '../../components/layout/HorizontalScroll';
import { ChangeLocationSheet } from '../../components/location/ChangeLocationSheet';
import { SyncBanner } from '../../components/states/SyncBanner';
import { FLOATING_SHADOW, RADII } from '../../constants/theme';
import { useIsWide } from '../../hooks/useIsWide';
import type { UserPosition } from '../../store/locationSlice';
import { countSheetFilters, type FinderFilterProps } from './finderFilters';
import { FinderFilterSheet } from './FinderFilterSheet';

interface FinderToolbarProps extends FinderFilterProps {
  onSearchCenterChange: (center: UserPosition | null) => void;
}

export function FinderToolbar({
  filters,
  onChange,
  onSearchCenterChange,
}: FinderToolbarProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [openSheet, setOpenSheet] = useState<'filters' | 'location' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const filterCount = countSheetFilters(filters);

  return (
    <Column gap={8}>
      <View style={!isWide && styles.floatingField}>
        <SearchField
          value={filters.query}
          onChange={query => onChange({ query })}
          placeholder={t('finder.search')}
          trailing={
            <IconButton
              icon="tune-variant"
              variant={filterCount > 0 ? 'tinted' : 'plain'}
              label={t('finder.filters.title')}
              onPress={() => setOpenSheet('filters')}
            />
          }
        />
      </View>
      <HorizontalScroll>
        <ChipGroup
          accessibilityLabel={t('finder.radius')}
          options={FINDER_RADII_KM.map(distance => ({
            value: distance,
            label: t('common.kilometres', { distance }),
          }))}
          value={filters.radiusKm}
          onChange={radiusKm => onChange({ radiusKm })}
        />
        <IconButton
          icon="map-marker-radius-outline"
          label={t('finder.location.change')}
          onPress={() => setOpenSheet('location')}
        />
      </HorizontalScroll>
      <SyncBanner />
      {openSheet === 'filters' && (
        <FinderFilterSheet filters={filters} onChange={onChange} onClose={closeSheet} />
      )}
      {openSheet === 'location' && (
        <ChangeLocationSheet onSearchCenterChange={onSearchCenterChange} onClose={closeSheet} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  floatingField: { borderRadius: RADII.control, boxShadow: FLOATING_SHADOW },
});
