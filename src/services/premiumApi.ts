import {
  PREMIUM_PATHS,
  type PremiumPlanId,
  type PremiumStatus,
  type PurchaseKey,
} from '@riwaq/core';
import type { Billing, BillingPlan, PurchaseResult, StorePurchase } from '../platform/billing';
import type { AppThunk } from '../store/storeTypes';
import { isTransientError, toApiError, type ApiError } from './apiError';
import { currentUserApi } from './currentUserApi';

/** `unconfirmed` means that the store took the payment but the server has yet to confirm it. */
type SubscribeOutcome = PurchaseResult['status'] | 'unconfirmed';

const STORE_UNREACHABLE_ERROR: ApiError = { status: null, code: 'STORE_UNREACHABLE', details: {} };
const PREMIUM_UNAVAILABLE_ERROR: ApiError = {
  status: null,
  code: 'PREMIUM_UNAVAILABLE',
  details: {},
};

const premiumApi = currentUserApi.injectEndpoints({
  endpoints: build => ({
    getPremiumStatus: build.query<PremiumStatus, void>({
      query: () => PREMIUM_PATHS.status,
      providesTags: ['CurrentUser'],
    }),
    listPremiumPlans: build.query<BillingPlan[], void>({
      async queryFn(_argument, { extra }) {
        const { billing } = (extra as { services: { billing: Billing | null } }).services;
        try {
          return { data: (await billing?.getPlans()) ?? [] };
        } catch {
          return { error: STORE_UNREACHABLE_ERROR };
        }
      },
    }),
  }),
});

export const { useGetPremiumStatusQuery, useListPremiumPlansQuery } = premiumApi;

/** Rejects, leaving the transaction unfinished, unless the server confirms `purchase`. */
export function submitPurchase({ store }: Billing, purchase: StorePurchase): AppThunk {
  return async (dispatch, _getState, { httpClient }) => {
    const data: PurchaseKey = { store, reference: purchase.reference };
    await httpClient.sendRequest({ method: 'POST', url: PREMIUM_PATHS.purchases, data });
    dispatch(premiumApi.util.invalidateTags(['CurrentUser']));
    // Premium is already granted, and the next launch finishes the transaction after a failure.
    await purchase.finishTransaction().catch(console.warn);
  };
}

export function subscribeToPremium(
  billing: Billing,
  planId: PremiumPlanId,
  userId: string,
): AppThunk<Promise<SubscribeOutcome>> {
  return async (dispatch, _getState, { httpClient }) => {
    // No payment starts unless the server is reachable now and can confirm it.
    const { availableStores } = await httpClient.sendRequest<PremiumStatus>({
      url: PREMIUM_PATHS.status,
    });
    if (!availableStores.includes(billing.store)) {
      throw PREMIUM_UNAVAILABLE_ERROR;
    }
    // Google Play would sell the other plan as a second, concurrent subscription.
    const activePurchase = await billing.status();
    const result: PurchaseResult = activePurchase
      ? { status: 'purchased', purchase: activePurchase }
      : await billing.purchase(planId, userId);
    if (result.status !== 'purchased') {
      return result.status;
    }
    try {
      await dispatch(submitPurchase(billing, result.purchase));
      return 'purchased';
    } catch (error) {
      if (isTransientError(toApiError(error))) {
        return 'unconfirmed';
      }
      throw error;
    }
  };
}
