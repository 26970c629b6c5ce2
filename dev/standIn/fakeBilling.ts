import { MILLISECONDS_PER_DAY, type Clock, type PremiumPlanId } from '@riwaq/core';
import type {
  Billing,
  BillingPlan,
  PurchaseResult,
  StorePurchase,
} from '../../src/platform/billing';
import { encodeFakeReference } from './fakePurchaseReference';

type FakeBillingStatus = 'active' | 'cancelled' | 'expired';

export interface FakeBilling extends Billing {
  /** Sets how every later `purchase` call ends. */
  setPurchaseResult(status: PurchaseResult['status']): void;
  /** Changes the subscription outside the app and reports it to the `onPurchase` handlers. */
  setStatus(status: FakeBillingStatus, userId: string): void;
  countFinishedTransactions(): number;
}

const PLANS: BillingPlan[] = [
  { id: 'premium_yearly', displayPrice: '£24.99', price: 24.99 },
  { id: 'premium_monthly', displayPrice: '£2.99', price: 2.99 },
];
const PLAN_DAY_COUNTS: Record<PremiumPlanId, number> = { premium_yearly: 365, premium_monthly: 31 };

export function createFakeBilling(clock: Clock): FakeBilling {
  const handlers = new Set<(purchase: StorePurchase) => void>();
  const finishedReferences = new Set<string>();
  let resultStatus: PurchaseResult['status'] = 'purchased';
  let activePurchase: StorePurchase | null = null;

  function recordPurchase(
    status: FakeBillingStatus,
    planId: PremiumPlanId,
    purchaserId: string,
  ): StorePurchase {
    const dayCount = status === 'expired' ? -1 : PLAN_DAY_COUNTS[planId];
    const expiresAt = new Date(
      clock.getNow().getTime() + dayCount * MILLISECONDS_PER_DAY,
    ).toISOString();
    const reference = encodeFakeReference({
      purchaserId,
      planId,
      expiresAt,
      willRenew: status === 'active',
    });
    const purchase: StorePurchase = {
      reference,
      finishTransaction: async () => void finishedReferences.add(reference),
    };
    activePurchase = status === 'expired' ? null : purchase;
    return purchase;
  }

  return {
    store: 'app_store',
    getPlans: async () => PLANS,
    purchase: async (planId, userId) =>
      resultStatus === 'purchased'
        ? { status: resultStatus, purchase: recordPurchase('active', planId, userId) }
        : { status: resultStatus },
    restore: async () => activePurchase,
    status: async () => activePurchase,
    onPurchase(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    setPurchaseResult(status) {
      resultStatus = status;
    },
    setStatus(status, userId) {
      const purchase = recordPurchase(status, 'premium_monthly', userId);
      handlers.forEach(handler => handler(purchase));
    },
    countFinishedTransactions: () => finishedReferences.size,
  };
}
