import { DAILY_TIMES, PRAYERS, type DailyTime } from '@riwaq/core';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { useIsCompact } from '../../../hooks/useIsCompact';

/** The columns overlap on a phone at a larger size. Prayer times shows any day at full size. */
export const MAX_FONT_SCALE = 1.2;

const SINGLE_LINE_MIN_WIDTH = 1240;

interface MonthTableLayout {
  dailyTimes: readonly DailyTime[];
  /** Whether an adhan and its iqamah fit side by side. */
  isSingleLine: boolean;
  dateCellStyle: ViewStyle;
}

export function useMonthTableLayout(): MonthTableLayout {
  const { width, fontScale } = useWindowDimensions();
  const isSingleLine = width / fontScale >= SINGLE_LINE_MIN_WIDTH;
  return {
    dailyTimes: useIsCompact() ? PRAYERS : DAILY_TIMES,
    isSingleLine,
    dateCellStyle: isSingleLine
      ? { width: 204, paddingStart: 20 }
      : { width: '22%', minWidth: 74, paddingStart: 10 },
  };
}
