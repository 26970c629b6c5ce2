export interface Clock {
  getNow(): Date;
}

// eslint-disable-next-line no-restricted-syntax -- The only reader of the system time.
export const systemClock: Clock = { getNow: () => new Date() };

export const MILLISECONDS_PER_MINUTE = 60_000;
export const MILLISECONDS_PER_HOUR = 3_600_000;
export const MILLISECONDS_PER_DAY = 86_400_000;
