import type { AppStore } from '../../src/store/storeTypes';
import type { FakeBilling } from '../standIn/fakeBilling';
import type { DeveloperCommand } from './developerCommands';

const BILLING_STATUSES = {
  Active: 'active',
  'Not renewing': 'cancelled',
  Expired: 'expired',
} as const;
const PURCHASE_RESULTS = {
  Succeed: 'purchased',
  Cancel: 'cancelled',
  'Stay pending': 'pending',
  Fail: 'failed',
} as const;

export function listBillingCommands(
  billing: FakeBilling,
  store: AppStore,
): Record<string, DeveloperCommand[]> {
  return {
    Premium: Object.entries(BILLING_STATUSES).map(([label, status]) => ({
      label,
      run() {
        const { userId } = store.getState().session;
        if (userId) {
          billing.setStatus(status, userId);
        }
      },
    })),
    Purchases: Object.entries(PURCHASE_RESULTS).map(([label, status]) => ({
      label,
      run: () => billing.setPurchaseResult(status),
    })),
  };
}
