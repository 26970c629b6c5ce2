import { formatWallClockTime } from '../locale/formatDates';
import type { WallClockTime } from '../time/wallClockTime';
import type { OutletOptions } from './outletApi';

/** A time in a prayer's column or tile, where the prayer's name makes "am" or "pm" redundant. */
export function formatOutletTime(
  time: WallClockTime | undefined,
  { timeFormat, language }: OutletOptions,
): string {
  return time ? formatWallClockTime(time, timeFormat, language).replace(/\s.+/, '') : '–';
}
