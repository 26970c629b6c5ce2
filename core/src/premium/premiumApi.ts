export const PREMIUM_PATHS = {
  status: '/me/premium',
  purchases: '/me/premium/purchases',
} as const;

export const BILLING_STORES = ['app_store', 'google_play'] as const;
export type BillingStore = (typeof BILLING_STORES)[number];

/** These are also the product ids in both stores. */
export const PREMIUM_PLAN_IDS = ['premium_yearly', 'premium_monthly'] as const;
export type PremiumPlanId = (typeof PREMIUM_PLAN_IDS)[number];

export interface PremiumSubscription {
  store: BillingStore;
  planId: PremiumPlanId;
  /** When access ends. A grace period postpones it and a refund brings it forward. */
  expiresAt: string;
  willRenew: boolean;
}

export interface PremiumStatus {
  /** The stores for which the server has credentials. */
  availableStores: BillingStore[];
  /** The user's subscription with the latest expiry, which may have passed. */
  subscription: PremiumSubscription | null;
}
