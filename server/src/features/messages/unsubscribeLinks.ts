import { buildPath } from '@riwaq/core';
import { createHmac, timingSafeEqual } from 'node:crypto';
import type { ServerContext } from '../../serverContext';

export const UNSUBSCRIBE_PATH = '/unsubscribe/:organizationId/:userId/:signature';

export interface Subscription {
  organizationId: string;
  userId: string;
}

function signSubscription(tokenSecret: string, { organizationId, userId }: Subscription): string {
  return createHmac('sha256', tokenSecret)
    .update(`unsubscribe:${organizationId}:${userId}`)
    .digest('base64url');
}

/** The link needs no sign-in and never expires. */
export function buildUnsubscribeUrl(
  { publicUrl, tokenSecret }: ServerContext,
  subscription: Subscription,
): string {
  const signature = signSubscription(tokenSecret, subscription);
  return publicUrl + buildPath(UNSUBSCRIBE_PATH, { ...subscription, signature });
}

export function isValidUnsubscribeSignature(
  { tokenSecret }: ServerContext,
  subscription: Subscription,
  signature: string,
): boolean {
  const expected = Buffer.from(signSubscription(tokenSecret, subscription));
  const actual = Buffer.from(signature);
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}
