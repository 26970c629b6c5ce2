import type { BillingStore, PremiumSubscription, PurchaseKey } from '@riwaq/core';

/** Unlike the reference that the app sends, this `reference` is the same after each renewal. */
export interface StoreSubscription extends PremiumSubscription, PurchaseKey {
  /** The user id that the app attached to the latest purchase. */
  purchaserId?: string;
  /** The reference of an earlier subscription that this one supersedes. */
  replacedReference?: string;
}

export interface StoreClient {
  /**
   * Resolves to undefined unless `reference` names a Premium subscription that has been paid for.
   * Rejects when the store gives no usable response.
   */
  findSubscription(reference: string, now: Date): Promise<StoreSubscription | undefined>;
}

/** A store is absent while the server has no credentials for it. */
export type StoreClients = Partial<Record<BillingStore, StoreClient>>;

/** Two requests in sequence still end before the app's 15-second timeout. */
const STORE_REQUEST_TIMEOUT_MS = 7000;

export function sendStoreRequest(url: string, options: RequestInit): Promise<Response> {
  return fetch(url, { ...options, signal: AbortSignal.timeout(STORE_REQUEST_TIMEOUT_MS) });
}

export async function readStoreResponse(response: Response): Promise<unknown> {
  if (!response.ok) {
    // The URL's path is omitted because it holds a purchase reference.
    throw new Error(`${new URL(response.url).host} responded with status ${response.status}`);
  }
  return response.json();
}
