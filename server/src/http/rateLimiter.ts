import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { HttpError } from './httpErrors';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMinutes: number;
}

interface RateLimiter {
  /** Counts one attempt for `key`, and throws a 429 once the limit is exceeded. */
  consumeAttempt(key: string): Promise<void>;
  resetAttempts(key: string): Promise<void>;
}

/** Counts in PostgreSQL, so the limit holds across API processes. */
export function createRateLimiter(
  pool: Pool,
  { name, maxCount, windowMinutes }: RateLimit,
): RateLimiter {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: maxCount,
    duration: windowMinutes * 60,
  });

  return {
    async consumeAttempt(key) {
      try {
        await limiter.consume(key);
      } catch (rejection) {
        if (rejection instanceof RateLimiterRes) {
          throw new HttpError(
            429,
            'RATE_LIMITED',
            `${name} allows ${maxCount} requests in ${windowMinutes} minutes`,
            {
              retryAfterMinutes: Math.ceil(rejection.msBeforeNext / 60_000),
            },
          );
        }
        throw rejection;
      }
    },
    async resetAttempts(key) {
      await limiter.delete(key);
    },
  };
}
