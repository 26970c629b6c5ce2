import { isPremiumPlanId, type PremiumSubscription } from '@riwaq/core';

// A fake reference holds the whole subscription, so the app's fake and the server's share no state.

type FakeSubscription = Omit<PremiumSubscription, 'store'> & { purchaserId: string };

export function encodeFakeReference({
  purchaserId,
  planId,
  expiresAt,
  willRenew,
}: FakeSubscription): string {
  return [purchaserId, planId, Date.parse(expiresAt), willRenew].join('.');
}

export function decodeFakeReference(reference: string): FakeSubscription | undefined {
  const [purchaserId = '', planId = '', expiryTime, willRenew] = reference.split('.');
  if (!isPremiumPlanId(planId)) {
    return undefined;
  }
  const expiresAt = new Date(Number(expiryTime)).toISOString();
  return { purchaserId, planId, expiresAt, willRenew: willRenew === 'true' };
}
