import {
  formatWeekday,
  getMonthRange,
  getWeekday,
  ISO_WEEKDAYS,
  listDates,
  type CalendarDate,
} from '@riwaq/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Grid } from '../../../components/layout/Grid';
import { useLanguage } from '../../../hooks/useLanguage';

interface MonthCalendarProps {
  /** Any date of the month. */
  date: CalendarDate;
  renderDay: (date: CalendarDate) => ReactNode;
}

export function MonthCalendar({ date, renderDay }: MonthCalendarProps): ReactNode {
  const language = useLanguage();
  const month = getMonthRange(date);
  const blankWeekdays = ISO_WEEKDAYS.slice(0, getWeekday(month.startDate) - 1);
  return (
    <Grid columnCount={7} gap={4}>
      {ISO_WEEKDAYS.map(weekday => (
        <AppText
          key={weekday}
          variant="label"
          color="secondary"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          weight="medium"
        >
          {formatWeekday(weekday, 'weekdayShort', language)}
        </AppText>
      ))}
      {blankWeekdays.map(weekday => (
        <View key={weekday} />
      ))}
      {listDates(month).map(dayDate => (
        <View key={dayDate}>{renderDay(dayDate)}</View>
      ))}
    </Grid>
  );
}
