import { BILLING_STORES, PREMIUM_PATHS, purchaseKeySchema, type PremiumStatus } from '@riwaq/core';
import type { Router } from 'express';
import { requireUser } from '../../http/authorization';
import { createRateLimiter } from '../../http/rateLimiter';
import type { ServerContext } from '../../serverContext';
import { confirmPurchase } from './premiumService';
import { listSubscriptionsByUser } from './subscriptionQueries';

// Each confirmation uses the store's API quota.
const PURCHASE_LIMIT = { name: 'purchase_by_account', maxCount: 30, windowMinutes: 15 };

export function registerPremiumRoutes(router: Router, context: ServerContext): void {
  const purchaseLimiter = createRateLimiter(context.pool, PURCHASE_LIMIT);

  router.get(PREMIUM_PATHS.status, async (request, response) => {
    const { userId } = await requireUser(context, request);
    const [subscription = null] = await listSubscriptionsByUser(context.pool, userId);
    const availableStores = BILLING_STORES.filter(store => context.storeClients[store]);
    response.json({ availableStores, subscription } satisfies PremiumStatus);
  });

  router.post(PREMIUM_PATHS.purchases, async (request, response) => {
    const { userId } = await requireUser(context, request);
    const purchase = purchaseKeySchema.parse(request.body);
    await purchaseLimiter.consumeAttempt(userId);
    await confirmPurchase(context, userId, purchase);
    response.sendStatus(204);
  });
}
