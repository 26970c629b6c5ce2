import type { BillingStore, PremiumPlanId } from '@riwaq/core';

export interface BillingPlan {
  id: PremiumPlanId;
  /** Formatted by the store, in the user's currency. */
  displayPrice: string;
  /** Only for comparing plans. Null when the store gives no number. */
  price: number | null;
}

export interface StorePurchase {
  /** Identifies the purchase to the store's server API. */
  reference: string;
  /** Call only after the server has confirmed the purchase. Calling it again is harmless. */
  finishTransaction(): Promise<void>;
}

export type PurchaseResult =
  { status: 'purchased'; purchase: StorePurchase } | { status: 'cancelled' | 'pending' | 'failed' };

/** The device's app store. It grants nothing: only the server sets `premiumUntil`. */
export interface Billing {
  store: BillingStore;
  getPlans(): Promise<BillingPlan[]>;
  /** The store records `userId` with the purchase and reports it to the server. */
  purchase(planId: PremiumPlanId, userId: string): Promise<PurchaseResult>;
  /** Like `status`, but first synchronizes with the store, which may ask the user to sign in. */
  restore(): Promise<StorePurchase | null>;
  /** The store account's active subscription. Never shows a prompt. */
  status(): Promise<StorePurchase | null>;
  /** Reports each completed purchase, including a renewal. Returns a function that unsubscribes. */
  onPurchase(handler: (purchase: StorePurchase) => void): () => void;
}
