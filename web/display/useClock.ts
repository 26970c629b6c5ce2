import { systemClock } from '@riwaq/core';
import { useSyncExternalStore } from 'react';

const SAMPLE_INTERVAL_MS = 250;

// Sampling, unlike one long timeout, also follows a clock that is corrected after a power cut.
function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, SAMPLE_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** The current time rounded down to a multiple of `stepMs`. Re-renders when that changes. */
export function useClock(stepMs: number): Date {
  const stepCount = useSyncExternalStore(subscribeToClock, () =>
    Math.floor(systemClock.getNow().getTime() / stepMs),
  );
  return new Date(stepCount * stepMs);
}
