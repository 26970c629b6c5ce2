import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAppServices } from '../platform/appServices';
import type { Billing, StorePurchase } from '../platform/billing';
import { submitPurchase } from '../services/premiumApi';
import { selectIsOffline } from '../store/connectionSlice';
import { useAppDispatch, useAppSelector } from '../store/storeHooks';
import type { AppDispatch } from '../store/storeTypes';

function watchPurchases(billing: Billing, dispatch: AppDispatch): () => void {
  let confirmedReference: string | undefined;

  async function submitIfNew(purchase: StorePurchase | null): Promise<void> {
    if (purchase && purchase.reference !== confirmedReference) {
      await dispatch(submitPurchase(billing, purchase));
      confirmedReference = purchase.reference;
    }
  }

  function submitActivePurchase(): void {
    billing.status().then(submitIfNew).catch(console.warn);
  }

  const unsubscribe = billing.onPurchase(purchase => submitIfNew(purchase).catch(console.warn));
  const appStateSubscription = AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      submitActivePurchase();
    }
  });
  submitActivePurchase();
  return () => {
    unsubscribe();
    appStateSubscription.remove();
  };
}

/**
 * Submits purchases that complete outside the Premium screen: an approved pending payment, a
 * renewal, or one whose confirmation failed. It retries at launch, on resume and on reconnection.
 */
export function usePurchaseSync(): void {
  const { billing } = useAppServices();
  const dispatch = useAppDispatch();
  const userId = useAppSelector(state => state.session.userId);
  const isOffline = useAppSelector(selectIsOffline);

  useEffect(
    () => (billing && userId && !isOffline ? watchPurchases(billing, dispatch) : undefined),
    [billing, dispatch, userId, isOffline],
  );
}
