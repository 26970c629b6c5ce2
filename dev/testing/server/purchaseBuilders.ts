import { randomUUID } from 'node:crypto';
import type { AppleSubscription, StoreApiMock } from './storeApiMock';

interface PurchaseOptions {
  reference?: string;
  productId?: string;
  expiresAt?: string;
  willRenew?: boolean;
  purchaserId?: string;
}

interface GoogleOverrides {
  subscriptionState?: string;
  linkedPurchaseToken?: string;
}

/** The body that the app sends to confirm a purchase. */
interface TestPurchase {
  store: string;
  reference: string;
}

export const FIRST_EXPIRY = '2027-02-07T12:00:00.000Z';

export function setApplePurchase(
  storeApi: StoreApiMock,
  {
    reference = randomUUID(),
    productId = 'premium_monthly',
    expiresAt = FIRST_EXPIRY,
    willRenew = true,
    purchaserId,
    transaction,
    renewal,
    ...overrides
  }: PurchaseOptions & Partial<AppleSubscription> = {},
): TestPurchase {
  storeApi.state.appleSubscriptions.set(reference, {
    environment: 'Production',
    status: 1,
    originalTransactionId: reference,
    transaction: {
      productId,
      expiresDate: Date.parse(expiresAt),
      appAccountToken: purchaserId,
      ...transaction,
    },
    renewal: { autoRenewStatus: willRenew ? 1 : 0, ...renewal },
    ...overrides,
  });
  return { store: 'app_store', reference };
}

export function setGooglePurchase(
  storeApi: StoreApiMock,
  {
    reference = randomUUID(),
    productId = 'premium_monthly',
    expiresAt = FIRST_EXPIRY,
    willRenew = true,
    purchaserId,
    ...overrides
  }: PurchaseOptions & GoogleOverrides = {},
): TestPurchase {
  storeApi.state.googlePurchases.set(reference, {
    subscriptionState: willRenew ? 'SUBSCRIPTION_STATE_ACTIVE' : 'SUBSCRIPTION_STATE_CANCELED',
    externalAccountIdentifiers: purchaserId && { obfuscatedExternalAccountId: purchaserId },
    lineItems: [
      {
        productId,
        expiryTime: expiresAt,
        autoRenewingPlan: willRenew ? { autoRenewEnabled: true } : {},
      },
    ],
    ...overrides,
  });
  return { store: 'google_play', reference };
}
