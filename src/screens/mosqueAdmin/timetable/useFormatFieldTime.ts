import {
  formatTimeText,
  getDailyTimeName,
  type DayTimeField,
  type WallClockTime,
} from '@riwaq/core';
import { useFormatters } from '../../../hooks/useFormatters';

/** Formats a time as the editable text of `field`, on the user's clock. Null gives empty text. */
export function useFormatFieldTime(): (time: WallClockTime | null, field: DayTimeField) => string {
  const { timeFormat, language } = useFormatters();
  return (time, field) =>
    time ? formatTimeText(time, getDailyTimeName(field), timeFormat, language) : '';
}
