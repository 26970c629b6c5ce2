import type { PremiumSubscription, PurchaseKey } from '@riwaq/core';
import type { StoreSubscription } from '../../billing/storeClient';
import { executeStatement, queryRow, queryRows, type Database } from '../../database/queries';

type OwnedSubscription = PremiumSubscription & PurchaseKey & { userId: string };

const CHECK_BATCH_SIZE = 100;
const SUBSCRIPTION_COLUMNS =
  'store, plan_id AS "planId", expires_at AS "expiresAt", will_renew AS "willRenew"';

/** The latest expiry comes first. */
export function listSubscriptionsByUser(
  database: Database,
  userId: string,
): Promise<PremiumSubscription[]> {
  return queryRows(
    database,
    `SELECT ${SUBSCRIPTION_COLUMNS} FROM premium_subscriptions
     WHERE user_id = $1 ORDER BY expires_at DESC`,
    [userId],
  );
}

/**
 * The owner is the purchaser if that account exists, or else the current owner, or else
 * `claimantId`. So a purchase can be restored to a new account once the old one is deleted.
 */
export function upsertSubscription(
  database: Database,
  { store, reference, purchaserId, planId, expiresAt, willRenew }: StoreSubscription,
  claimantId: string,
  nextCheckAt: Date | null,
): Promise<{ ownerId: string }> {
  return queryRow(
    database,
    `WITH purchaser AS (SELECT id FROM users WHERE id = $3)
     INSERT INTO premium_subscriptions AS stored
       (store, reference, user_id, plan_id, expires_at, will_renew, next_check_at)
     VALUES ($1, $2, coalesce((SELECT id FROM purchaser), $4), $5, $6, $7, $8)
     ON CONFLICT (store, reference) DO UPDATE
     SET user_id = coalesce((SELECT id FROM purchaser), stored.user_id),
       plan_id = $5, expires_at = $6, will_renew = $7, next_check_at = $8
     RETURNING user_id AS "ownerId"`,
    [store, reference, purchaserId, claimantId, planId, expiresAt, willRenew, nextCheckAt],
  );
}

export async function deleteSubscription(
  database: Database,
  { store, reference }: PurchaseKey,
): Promise<void> {
  await executeStatement(
    database,
    'DELETE FROM premium_subscriptions WHERE store = $1 AND reference = $2',
    [store, reference],
  );
}

/** Postpones a batch of due checks to `retryAt`, so that no other worker takes the same rows. */
export function claimDueSubscriptions(
  database: Database,
  now: Date,
  retryAt: Date,
): Promise<OwnedSubscription[]> {
  return queryRows(
    database,
    `UPDATE premium_subscriptions SET next_check_at = $2
     WHERE (store, reference) IN (
       SELECT store, reference FROM premium_subscriptions WHERE next_check_at <= $1
       ORDER BY next_check_at LIMIT ${CHECK_BATCH_SIZE} FOR UPDATE SKIP LOCKED
     )
     RETURNING ${SUBSCRIPTION_COLUMNS}, reference, user_id AS "userId"`,
    [now, retryAt],
  );
}
