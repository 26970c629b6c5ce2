import { getDateParts, listDates, type CalendarDate, type DateRange } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AnimatedPressable } from '../../components/animations/AnimatedPressable';
import { AppText } from '../../components/common/AppText';
import { IconButton } from '../../components/common/IconButton';
import { Row } from '../../components/layout/Flex';
import { HorizontalScroll } from '../../components/layout/HorizontalScroll';
import { DENSE_MAX_FONT_SCALE, RADII, type AppTheme } from '../../constants/theme';
import { useStyles } from '../../hooks/useAppTheme';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsWide } from '../../hooks/useIsWide';

const PAGE_DAY_COUNT = 8;

interface DaySelectionProps {
  selectedDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
}

function DayOptions({
  dates,
  selectedDate,
  onSelect,
}: DaySelectionProps & { dates: CalendarDate[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const styles = useStyles(createStyles);
  const isWide = useIsWide();

  return (
    <Row role="radiogroup" aria-label={t('prayer.date')} gap={4} isExpanded={isWide}>
      {dates.map(date => {
        const isSelected = date === selectedDate;
        return (
          <AnimatedPressable
            key={date}
            role="radio"
            aria-checked={isSelected}
            aria-label={formatDate(date, 'weekdayDayMonth')}
            onPress={() => onSelect(date)}
            style={[styles.day, isSelected && styles.selectedDay]}
          >
            <AppText
              variant="label"
              weight="semibold"
              color={isSelected ? 'onPrimary' : 'secondary'}
              maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}
            >
              {formatDate(date, 'weekdayShort')}
            </AppText>
            <AppText
              variant={isWide ? 'body' : 'heading'}
              weight="bold"
              color={isSelected ? 'onPrimary' : 'text'}
              maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}
            >
              {isWide ? formatDate(date, 'dayMonthShort') : getDateParts(date).day}
            </AppText>
          </AnimatedPressable>
        );
      })}
    </Row>
  );
}

/** Scrolls on a phone. When wide, it shows the page of days that holds `selectedDate`. */
export function DayStrip({
  range,
  ...selectionProps
}: DaySelectionProps & { range: DateRange }): ReactNode {
  const { t } = useTranslation();
  const { selectedDate, onSelect } = selectionProps;
  const dates = listDates(range);

  if (!useIsWide()) {
    return (
      <HorizontalScroll>
        <DayOptions {...selectionProps} dates={dates} />
      </HorizontalScroll>
    );
  }
  const startIndex = Math.floor(dates.indexOf(selectedDate) / PAGE_DAY_COUNT) * PAGE_DAY_COUNT;
  const endIndex = startIndex + PAGE_DAY_COUNT;
  const previousPageDate = dates[startIndex - PAGE_DAY_COUNT];
  const nextPageDate = dates[endIndex];
  return (
    <Row>
      <IconButton
        icon="chevron-left"
        label={t('common.previous')}
        isDisabled={!previousPageDate}
        onPress={() => previousPageDate && onSelect(previousPageDate)}
      />
      <DayOptions {...selectionProps} dates={dates.slice(startIndex, endIndex)} />
      <IconButton
        icon="chevron-right"
        label={t('common.next')}
        isDisabled={!nextPageDate}
        onPress={() => nextPageDate && onSelect(nextPageDate)}
      />
    </Row>
  );
}

function createStyles({ colors }: AppTheme) {
  return StyleSheet.create({
    day: {
      flexGrow: 1,
      flexShrink: 1,
      minWidth: 46,
      alignItems: 'center',
      paddingHorizontal: 2,
      paddingVertical: 5,
      borderRadius: RADII.tile,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      outlineOffset: -2,
    },
    selectedDay: { borderColor: colors.primary, backgroundColor: colors.primary },
  });
}
