import {
  PREMIUM_PATHS,
  purchaseKeySchema,
  type CurrentUser,
  type PremiumStatus,
} from '@riwaq/core';
import { decodeFakeReference } from './fakePurchaseReference';
import { StandInError, type StandInServer } from './standInServer';

/** A purchase from the fake Billing updates `user.premiumUntil`. */
export function addPremiumRoutes(
  server: StandInServer,
  user: CurrentUser,
  overrides: Partial<PremiumStatus> = {},
): void {
  const status: PremiumStatus = {
    availableStores: ['app_store'],
    subscription: null,
    ...overrides,
  };

  server.addRoute('GET', PREMIUM_PATHS.status, () => status);
  server.addRoute('POST', PREMIUM_PATHS.purchases, ({ body }) => {
    const { store, reference } = purchaseKeySchema.parse(body);
    const subscription = decodeFakeReference(reference);
    if (!subscription) {
      throw new StandInError(400, 'PURCHASE_NOT_CONFIRMED');
    }
    status.subscription = { ...subscription, store };
    user.premiumUntil = subscription.expiresAt;
  });
}
