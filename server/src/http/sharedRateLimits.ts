// Limits on requests that take far more CPU time than others. Routes that share a limit share
// its count.
import type { RateLimit } from './rateLimiter';

/** Keyed by user id, or by IP address on a public route. */
export const PDF_RATE_LIMIT: RateLimit = { name: 'pdf', maxCount: 120, windowMinutes: 10 };

/** Keyed by user id. Counts images and spreadsheets. */
export const UPLOAD_RATE_LIMIT: RateLimit = { name: 'upload', maxCount: 120, windowMinutes: 10 };
