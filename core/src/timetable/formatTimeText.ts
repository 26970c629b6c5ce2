import { formatWallClockTime, type TimeFormat } from '../locale/formatDates';
import type { Language } from '../locale/language';
import type { DailyTime } from '../prayer/prayerTypes';
import type { WallClockTime } from '../time/wallClockTime';
import { parseTimeText } from './parseTimeText';

/** The inverse of parseTimeText. On a 12-hour clock, omits the "am" or "pm" that `name` implies. */
export function formatTimeText(
  time: WallClockTime,
  name: DailyTime,
  timeFormat: TimeFormat,
  language: Language,
): string {
  const text = formatWallClockTime(time, timeFormat, language);
  const digits = text.replace(/\s.*/, '');
  return parseTimeText(digits, name) === time ? digits : text;
}
