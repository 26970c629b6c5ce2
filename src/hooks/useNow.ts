import { getZonedDate, MILLISECONDS_PER_MINUTE, type CalendarDate } from '@riwaq/core';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useAppServices } from '../platform/appServices';

/** Re-renders at each multiple of `intervalMs`. Pauses in the background and updates on resume. */
export function useNow(intervalMs = MILLISECONDS_PER_MINUTE): Date {
  const { clock } = useAppServices();
  const [now, setNow] = useState(() => clock.getNow());

  useEffect(() => {
    const updateNow = (): void => setNow(clock.getNow());
    const nextTickTime = (Math.floor(now.getTime() / intervalMs) + 1) * intervalMs;
    const timer =
      AppState.currentState === 'background'
        ? undefined
        : setTimeout(updateNow, nextTickTime - clock.getNow().getTime());
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [clock, intervalMs, now]);

  return now;
}

export function useToday(timeZone: string): CalendarDate {
  return getZonedDate(useNow(), timeZone);
}
