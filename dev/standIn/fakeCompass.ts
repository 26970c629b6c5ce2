import type { Compass, CompassReading } from '../../src/platform/compass';

export interface FakeCompass extends Compass {
  emitReading(reading: CompassReading): void;
  isRunning(): boolean;
}

const ABSENT_COMPASS: Compass = {
  requestAccess: async () => 'granted',
  subscribe: () => () => undefined,
  InterferenceMonitor: null,
};

/** Delivers emitted readings as well as those of `realCompass`. */
export function createFakeCompass(realCompass = ABSENT_COMPASS): FakeCompass {
  let activeListener: ((reading: CompassReading) => void) | null = null;
  return {
    ...realCompass,
    subscribe(listener) {
      const unsubscribe = realCompass.subscribe(listener);
      activeListener = listener;
      return () => {
        activeListener = null;
        unsubscribe();
      };
    },
    emitReading: reading => activeListener?.(reading),
    isRunning: () => activeListener !== null,
  };
}
