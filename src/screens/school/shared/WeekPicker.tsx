import {
  addCalendarDays,
  formatWeekday,
  getDateParts,
  getEarlierDate,
  getLaterDate,
  getWeekday,
  getWeekRange,
  listDates,
  type CalendarDate,
} from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AnimatedPressable } from '../../../components/animations/AnimatedPressable';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { IconButton } from '../../../components/common/IconButton';
import { Row } from '../../../components/layout/Flex';
import { DENSE_MAX_FONT_SCALE, RADII, type AppTheme } from '../../../constants/theme';
import { useStyles } from '../../../hooks/useAppTheme';
import { useFormatters } from '../../../hooks/useFormatters';

interface WeekPickerProps {
  date: CalendarDate;
  today: CalendarDate;
  minDate?: CalendarDate;
  maxDate: CalendarDate;
  /** A date with classes gets a dot. */
  hasClasses: (date: CalendarDate) => boolean;
  /** A control between the week's dates and its arrows. */
  accessory?: ReactNode;
  onChange: (date: CalendarDate) => void;
}

/** The dates of the week that contains `date`, with arrows to the weeks around it. */
export function WeekStepper({
  date,
  minDate,
  maxDate,
  accessory,
  onChange,
}: Omit<WeekPickerProps, 'today' | 'hasClasses'>): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const week = getWeekRange(date);
  const previousDate = addCalendarDays(date, -7);
  return (
    <Row gap={0} style={{ paddingStart: 8 }}>
      <Row isExpanded isWrapping gap={12} style={{ rowGap: 0 }}>
        <AppText weight="bold" aria-live="polite">
          {t('schedule.range', {
            start: formatDate(week.startDate, 'dayMonthShort'),
            end: formatDate(week.endDate, 'dayMonthShort'),
          })}
        </AppText>
        {accessory}
      </Row>
      <IconButton
        variant="plain"
        color="text"
        icon="chevron-left"
        label={t('common.previous')}
        isDisabled={minDate !== undefined && week.startDate <= minDate}
        onPress={() => onChange(getLaterDate(previousDate, minDate ?? previousDate))}
      />
      <IconButton
        variant="plain"
        color="text"
        icon="chevron-right"
        label={t('common.next')}
        isDisabled={week.endDate >= maxDate}
        onPress={() => onChange(getEarlierDate(addCalendarDays(date, 7), maxDate))}
      />
    </Row>
  );
}

/** Chooses one date, a week at a time. */
export function WeekPicker({ today, hasClasses, ...stepperProps }: WeekPickerProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, language } = useFormatters();
  const styles = useStyles(createStyles);
  const { date: selectedDate, minDate, maxDate, onChange } = stepperProps;

  function renderDay(date: CalendarDate): ReactNode {
    const isSelected = date === selectedDate;
    const isDisabled = date > maxDate || (minDate !== undefined && date < minDate);
    const unselectedColor = hasClasses(date) ? 'text' : 'secondary';
    return (
      <AnimatedPressable
        key={date}
        role="radio"
        aria-checked={isSelected}
        aria-label={formatDate(date, 'weekdayDayMonth')}
        disabled={isDisabled}
        onPress={() => onChange(date)}
        style={[
          styles.day,
          date === today && styles.today,
          isSelected && styles.selectedDay,
          isDisabled && styles.disabledDay,
        ]}
      >
        <AppText
          variant="label"
          weight="semibold"
          color={isSelected ? 'onPrimary' : 'secondary'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
        >
          {formatWeekday(getWeekday(date), 'weekdayShort', language)}
        </AppText>
        <AppText
          isNumeric
          variant="heading"
          color={isSelected ? 'onPrimary' : unselectedColor}
          maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}
        >
          {getDateParts(date).day}
        </AppText>
        <View
          style={[
            styles.dot,
            hasClasses(date) && (isSelected ? styles.selectedDot : styles.visibleDot),
          ]}
        />
      </AnimatedPressable>
    );
  }

  return (
    <Card padding={8} gap={0} style={styles.card}>
      <WeekStepper {...stepperProps} />
      <Row role="radiogroup" aria-label={t('schedule.day')} gap={0}>
        {listDates(getWeekRange(selectedDate)).map(renderDay)}
      </Row>
    </Card>
  );
}

function createStyles({ colors }: AppTheme) {
  return StyleSheet.create({
    card: { paddingTop: 2 },
    day: { flex: 1, alignItems: 'center', paddingVertical: 7, borderRadius: RADII.tile },
    today: { backgroundColor: colors.primaryTint },
    selectedDay: { backgroundColor: colors.primary },
    disabledDay: { opacity: 0.4 },
    dot: { width: 5, height: 5, borderRadius: RADII.pill },
    visibleDot: { backgroundColor: colors.primary },
    selectedDot: { backgroundColor: colors.onPrimary },
  });
}
