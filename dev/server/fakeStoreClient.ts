import type { StoreClient } from '../../server/src/billing/storeClient';
import { decodeFakeReference } from '../standIn/fakePurchaseReference';

/** Confirms the purchases of the app's fake Billing. Each user has one subscription. */
export const fakeStoreClient: StoreClient = {
  async findSubscription(reference) {
    const subscription = decodeFakeReference(reference);
    return (
      subscription && { ...subscription, store: 'app_store', reference: subscription.purchaserId }
    );
  },
};
