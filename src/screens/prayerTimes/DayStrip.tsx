import { getDateParts, listDates, type CalendarDate, type DateRange } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AnimatedPressable } from '../../components/animations/AnimatedPressable';
import { AppText } from '../../components/common/AppText';
import { Row } from '../../components/layout/Flex';
import { HorizontalScroll } from '../../components/layout/HorizontalScroll';
import { RADII, type AppTheme } from '../../constants/theme';
import { useStyles } from '../../hooks/useAppTheme';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsWide } from '../../hooks/useIsWide';

interface DayStripProps {
  range: DateRange;
  selectedDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
}

export function DayStrip({ range, selectedDate, onSelect }: DayStripProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const styles = useStyles(createStyles);
  const isWide = useIsWide();

  return (
    <HorizontalScroll>
      <Row
        role="radiogroup"
        aria-label={t('prayer.date')}
        gap={4}
        isWrapping={isWide}
        isExpanded={isWide}
      >
        {listDates(range).map(date => {
          const isSelected = date === selectedDate;
          return (
            <AnimatedPressable
              key={date}
              role="radio"
              aria-checked={isSelected}
              aria-label={formatDate(date, 'weekdayDayMonth')}
              onPress={() => onSelect(date)}
              style={[styles.day, isWide && styles.wideDay, isSelected && styles.selectedDay]}
            >
              <AppText
                variant="label"
                weight="semibold"
                color={isSelected ? 'onPrimary' : 'secondary'}
              >
                {formatDate(date, 'weekdayShort')}
              </AppText>
              <AppText variant="heading" color={isSelected ? 'onPrimary' : 'text'}>
                {getDateParts(date).day}
              </AppText>
            </AnimatedPressable>
          );
        })}
      </Row>
    </HorizontalScroll>
  );
}

function createStyles({ colors }: AppTheme) {
  return StyleSheet.create({
    day: {
      minWidth: 46,
      alignItems: 'center',
      padding: 5,
      borderRadius: RADII.tile,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      outlineOffset: -2,
    },
    wideDay: { minWidth: 61 },
    selectedDay: { borderColor: colors.primary, backgroundColor: colors.primary },
  });
}
