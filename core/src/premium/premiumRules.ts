import { MILLISECONDS_PER_DAY, MILLISECONDS_PER_MINUTE } from '../time/clock';
import { PREMIUM_PLAN_IDS, type PremiumPlanId } from './premiumApi';

const LATE_RENEWAL_CHECK_INTERVAL_MS = 15 * MILLISECONDS_PER_MINUTE;
/** The longest that either store retries a failed renewal payment. */
const BILLING_RETRY_PERIOD_MS = 60 * MILLISECONDS_PER_DAY;

export function isPremiumPlanId(productId: string): productId is PremiumPlanId {
  return PREMIUM_PLAN_IDS.some(planId => planId === productId);
}

/** Rounded down, so that the saving is never overstated. */
export function calculateYearlySavingPercent(monthlyPrice: number, yearlyPrice: number): number {
  const twelveMonthPrice = 12 * monthlyPrice;
  return twelveMonthPrice > yearlyPrice
    ? Math.floor((100 * (twelveMonthPrice - yearlyPrice)) / twelveMonthPrice)
    : 0;
}

/**
 * When to query the store again: daily and at `expiresAt`, then often for a day, then daily until
 * the store stops retrying the payment. Null means never.
 */
export function calculateNextStoreCheck(expiresAt: string, now: Date): Date | null {
  const overdueMs = now.getTime() - Date.parse(expiresAt);
  if (overdueMs < 0) {
    return new Date(now.getTime() + Math.min(-overdueMs, MILLISECONDS_PER_DAY));
  }
  if (overdueMs < MILLISECONDS_PER_DAY) {
    return new Date(now.getTime() + LATE_RENEWAL_CHECK_INTERVAL_MS);
  }
  return overdueMs < BILLING_RETRY_PERIOD_MS
    ? new Date(now.getTime() + MILLISECONDS_PER_DAY)
    : null;
}
