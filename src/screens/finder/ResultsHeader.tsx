import { FINDER_SORT_ORDERS } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { TextButton } from '../../components/common/TextButton';
import { Column, Row } from '../../components/layout/Flex';
import { OptionSheet } from '../../components/overlays/OptionSheet';
import { GUTTER, MIN_TOUCH_SIZE } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/joinDetails';
import type { FinderFilterProps } from './finderFilters';

const SORT_ICONS = { distance: 'map-marker-outline', iqamah: 'clock-outline' } as const;

interface ResultsHeaderProps extends FinderFilterProps {
  totalCount: number | undefined;
  cityName: string | null;
}

export function ResultsHeader({
  filters,
  onChange,
  totalCount,
  cityName,
}: ResultsHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [isChoosingSort, setIsChoosingSort] = useState(false);
  const { radiusKm, sort, type, facilities } = filters;
  const sortLabel = t(`finder.sort.${sort}.label`);
  const subtitle = joinDetails(
    cityName && t('finder.nearCity', { cityName }),
    type && t(`finder.filters.types.${type}`),
    ...facilities.map(kind => t(`common.facilities.${kind}`)),
  );

  function getTitle(): string {
    if (radiusKm === undefined) {
      return t('finder.everywhere');
    }
    return totalCount
      ? t('finder.totalWithinRadius', { radiusKm, total: formatNumber(totalCount) })
      : t('finder.withinRadius', { radiusKm });
  }

  return (
    <Row style={styles.header}>
      <Column isExpanded gap={0}>
        <AppText
          role="heading"
          aria-level={2}
          aria-live="polite"
          variant="heading"
          selectable={false}
        >
          {getTitle()}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="secondary" numberOfLines={1} selectable={false}>
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {radiusKm !== undefined && (
        <TextButton
          label={sortLabel}
          accessibilityLabel={t('finder.sort.current', { order: sortLabel })}
          trailingIcon="menu-down"
          onPress={() => setIsChoosingSort(true)}
        />
      )}
      {isChoosingSort && (
        <OptionSheet
          title={t('finder.sort.title')}
          options={FINDER_SORT_ORDERS.map(order => ({
            value: order,
            icon: SORT_ICONS[order],
            label: t(`finder.sort.${order}.label`),
            description: t(`finder.sort.${order}.description`),
          }))}
          value={sort}
          onSelect={order => onChange({ sort: order })}
          onClose={() => setIsChoosingSort(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: GUTTER, paddingVertical: 2 },
});
