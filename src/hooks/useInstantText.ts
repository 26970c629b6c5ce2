import { useFormatters } from './useFormatters';
import { useNow } from './useNow';

/** "Tomorrow, 19:30", for a screen that stays open: it becomes "Today, 19:30" at midnight. */
export function useInstantText(instant: string, timeZone: string): string {
  // formatInstant reads the clock, so it needs only the re-render.
  useNow();
  return useFormatters().formatInstant(instant, timeZone);
}
