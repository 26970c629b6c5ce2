import { MILLISECONDS_PER_MINUTE, type Clock } from '@riwaq/core';

/** Thursday 7 January 2027, between Dhuhr and Asr in London. */
export const TEST_START_TIME = '2027-01-07T13:09:00Z';

export interface FakeClock extends Clock {
  setTime(isoTime: string): void;
  advanceMinutes(minuteCount: number): void;
}

/** Moves only when it is told to. */
export function createFakeClock(startTime = TEST_START_TIME): FakeClock {
  let timestamp = Date.parse(startTime);
  return {
    getNow: () => new Date(timestamp),
    setTime(isoTime) {
      timestamp = Date.parse(isoTime);
    },
    advanceMinutes(minuteCount) {
      timestamp += minuteCount * MILLISECONDS_PER_MINUTE;
    },
  };
}
