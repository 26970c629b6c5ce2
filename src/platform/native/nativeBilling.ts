import { isPremiumPlanId, PREMIUM_PLAN_IDS } from '@riwaq/core';
import { Platform } from 'react-native';
import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  isUserCancelledError,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
  type RequestSubscriptionPropsByPlatforms,
} from 'react-native-iap';
import type { Billing, BillingPlan, PurchaseResult, StorePurchase } from '../billing';

const IS_APP_STORE = Platform.OS === 'ios';

function isCompletedPurchase({ productId, purchaseState }: Purchase): boolean {
  return isPremiumPlanId(productId) && purchaseState === 'purchased';
}

function toStorePurchase(purchase: Purchase): StorePurchase {
  const isAcknowledged = 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid;
  return {
    reference: IS_APP_STORE ? purchase.id : (purchase.purchaseToken ?? ''),
    async finishTransaction() {
      if (!isAcknowledged) {
        await finishTransaction({ purchase, isConsumable: false });
      }
    },
  };
}

function toIncompleteResult(error: { code?: ErrorCode }): PurchaseResult {
  if (isUserCancelledError(error)) {
    return { status: 'cancelled' };
  }
  const isPending = error.code === ErrorCode.DeferredPayment || error.code === ErrorCode.Pending;
  return { status: isPending ? 'pending' : 'failed' };
}

async function fetchPlans(): Promise<(BillingPlan & { offerToken?: string | null })[]> {
  // initConnection reuses an open connection, and reopens one that Google Play has dropped.
  await initConnection();
  const products = (await fetchProducts({ skus: [...PREMIUM_PLAN_IDS], type: 'subs' })) ?? [];
  return PREMIUM_PLAN_IDS.flatMap(id => {
    const product = products.find(candidate => candidate.id === id);
    // Google Play lists the base plan as the offer that has no introductory pricing phase.
    const basePlan = product?.subscriptionOffers?.find(
      offer => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
    );
    const pricing = IS_APP_STORE ? product : basePlan;
    if (!pricing) {
      return [];
    }
    const { displayPrice, price = null } = pricing;
    return { id, displayPrice, price, offerToken: basePlan?.offerTokenAndroid };
  });
}

/** The library reports the outcome through its listeners, not through the returned promise. */
function requestSubscription(
  request: RequestSubscriptionPropsByPlatforms,
): Promise<PurchaseResult> {
  return new Promise(resolve => {
    const listeners = [
      purchaseUpdatedListener(purchase =>
        reportResult(
          isCompletedPurchase(purchase)
            ? { status: 'purchased', purchase: toStorePurchase(purchase) }
            : { status: 'pending' },
        ),
      ),
      purchaseErrorListener(error => reportResult(toIncompleteResult(error))),
    ];

    function reportResult(result: PurchaseResult): void {
      listeners.forEach(listener => listener.remove());
      resolve(result);
    }

    requestPurchase({ type: 'subs', request }).catch(error =>
      reportResult(toIncompleteResult(error)),
    );
  });
}

async function findActivePurchase(): Promise<StorePurchase | null> {
  await initConnection();
  const purchase = (await getAvailablePurchases()).find(isCompletedPurchase);
  return purchase ? toStorePurchase(purchase) : null;
}

export const nativeBilling: Billing = {
  store: IS_APP_STORE ? 'app_store' : 'google_play',
  getPlans: fetchPlans,
  status: findActivePurchase,

  async purchase(planId, userId) {
    const offerToken = (await fetchPlans()).find(plan => plan.id === planId)?.offerToken;
    return requestSubscription({
      apple: { sku: planId, appAccountToken: userId },
      google: {
        skus: [planId],
        obfuscatedAccountId: userId,
        subscriptionOffers: offerToken ? [{ sku: planId, offerToken }] : [],
      },
    });
  },

  async restore() {
    await initConnection();
    try {
      await restorePurchases();
    } catch (error) {
      // Dismissing the App Store's sign-in prompt still leaves the device's own purchases readable.
      if (!isUserCancelledError(error)) {
        throw error;
      }
    }
    return findActivePurchase();
  },

  onPurchase(handler) {
    const listener = purchaseUpdatedListener(purchase => {
      if (isCompletedPurchase(purchase)) {
        handler(toStorePurchase(purchase));
      }
    });
    return () => listener.remove();
  },
};
