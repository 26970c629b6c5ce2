import { calculateNextStoreCheck, MILLISECONDS_PER_MINUTE, type PurchaseKey } from '@riwaq/core';
import type { StoreSubscription } from '../../billing/storeClient';
import { runInTransaction } from '../../database/queries';
import { BadRequestError, ConflictError, HttpError } from '../../http/httpErrors';
import type { ServerContext } from '../../serverContext';
import {
  claimDueSubscriptions,
  deleteSubscription,
  upsertSubscription,
} from './subscriptionQueries';

const FAILED_CHECK_RETRY_MS = 15 * MILLISECONDS_PER_MINUTE;

async function queryStore(
  { storeClients, clock, logger }: ServerContext,
  { store, reference }: PurchaseKey,
): Promise<StoreSubscription | undefined> {
  const storeClient = storeClients[store];
  if (!storeClient) {
    throw new HttpError(503, 'PREMIUM_UNAVAILABLE', `The server has no credentials for ${store}`);
  }
  try {
    return await storeClient.findSubscription(reference, clock.getNow());
  } catch (error) {
    logger.warn({ error, store }, 'Store request failed');
    throw new HttpError(502, 'STORE_UNREACHABLE', `The request to ${store} failed`);
  }
}

function saveSubscription(
  { pool, clock }: ServerContext,
  subscription: StoreSubscription,
  claimantId: string,
): Promise<{ ownerId: string }> {
  const { store, replacedReference, expiresAt } = subscription;
  const nextCheckAt = calculateNextStoreCheck(expiresAt, clock.getNow());
  return runInTransaction(pool, async client => {
    if (replacedReference) {
      await deleteSubscription(client, { store, reference: replacedReference });
    }
    return upsertSubscription(client, subscription, claimantId, nextCheckAt);
  });
}

/** Only `purchase`'s key comes from the app. The plan and the expiry come from the store. */
export async function confirmPurchase(
  context: ServerContext,
  userId: string,
  purchase: PurchaseKey,
): Promise<void> {
  const subscription = await queryStore(context, purchase);
  if (!subscription) {
    throw new BadRequestError('PURCHASE_NOT_CONFIRMED');
  }
  const { ownerId } = await saveSubscription(context, subscription, userId);
  if (ownerId !== userId) {
    throw new ConflictError('PURCHASE_OWNED_BY_OTHER_ACCOUNT');
  }
}

export async function recheckDueSubscriptions(context: ServerContext): Promise<void> {
  const now = context.clock.getNow();
  const retryAt = new Date(now.getTime() + FAILED_CHECK_RETRY_MS);
  for (const stored of await claimDueSubscriptions(context.pool, now, retryAt)) {
    try {
      // A subscription that the store no longer finds keeps the period that was already confirmed.
      const current = (await queryStore(context, stored)) ?? stored;
      await saveSubscription(context, current, stored.userId);
    } catch (error) {
      context.logger.warn({ error, retryAt }, 'Subscription check failed');
    }
  }
}
