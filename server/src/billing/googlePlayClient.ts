import { isPremiumPlanId, MILLISECONDS_PER_MINUTE } from '@riwaq/core';
import { SignJWT } from 'jose';
import type { KeyObject } from 'node:crypto';
import * as z from 'zod';
import {
  readStoreResponse,
  sendStoreRequest,
  type StoreClient,
  type StoreSubscription,
} from './storeClient';

export interface GooglePlayOptions {
  apiUrl: string;
  tokenUrl: string;
  packageName: string;
  clientEmail: string;
  privateKey: KeyObject;
}

interface AccessToken {
  value: string;
  refreshTime: number;
}

const API_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const ASSERTION_LIFETIME_MS = 5 * MILLISECONDS_PER_MINUTE;
const UNKNOWN_PURCHASE_STATUSES = [400, 404, 410];

/** A cancelled subscription gives access until its expiry. One on hold or paused does not. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];
const UNPAID_STATES = [
  'SUBSCRIPTION_STATE_PENDING',
  'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED',
];

const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.number() });

const purchaseSchema = z.object({
  subscriptionState: z.string(),
  linkedPurchaseToken: z.string().nullish(),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.guid() })
    .optional()
    .catch(undefined),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.string().nullish(),
      autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).nullish(),
    }),
  ),
});

function toSubscription(
  purchaseToken: string,
  purchase: z.output<typeof purchaseSchema>,
  now: Date,
): StoreSubscription | undefined {
  const { subscriptionState, lineItems } = purchase;
  const [item] = lineItems;
  if (
    !item?.expiryTime ||
    !isPremiumPlanId(item.productId) ||
    UNPAID_STATES.includes(subscriptionState)
  ) {
    return undefined;
  }
  const periodEndTime = Date.parse(item.expiryTime);
  const expiryTime = ENTITLED_STATES.includes(subscriptionState)
    ? periodEndTime
    : Math.min(periodEndTime, now.getTime());
  return {
    store: 'google_play',
    reference: purchaseToken,
    planId: item.productId,
    expiresAt: new Date(expiryTime).toISOString(),
    willRenew: item.autoRenewingPlan?.autoRenewEnabled ?? false,
    purchaserId: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId,
    replacedReference: purchase.linkedPurchaseToken ?? undefined,
  };
}

async function requestAccessToken(options: GooglePlayOptions, now: Date): Promise<AccessToken> {
  const assertion = await new SignJWT({ scope: API_SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(options.clientEmail)
    .setAudience(options.tokenUrl)
    .setIssuedAt(now)
    .setExpirationTime(new Date(now.getTime() + ASSERTION_LIFETIME_MS))
    .sign(options.privateKey);
  const response = await sendStoreRequest(options.tokenUrl, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
  });
  const token = tokenResponseSchema.parse(await readStoreResponse(response));
  return {
    value: token.access_token,
    refreshTime: now.getTime() + token.expires_in * 1000 - MILLISECONDS_PER_MINUTE,
  };
}

/** Calls `purchases.subscriptionsv2.get` of the Google Play Developer API as a service account. */
export function createGooglePlayClient(options: GooglePlayOptions): StoreClient {
  const applicationUrl = `${options.apiUrl}/androidpublisher/v3/applications/${options.packageName}`;
  let accessToken: AccessToken | undefined;

  return {
    async findSubscription(purchaseToken, now) {
      if (!accessToken || accessToken.refreshTime <= now.getTime()) {
        accessToken = await requestAccessToken(options, now);
      }
      const response = await sendStoreRequest(
        `${applicationUrl}/purchases/subscriptionsv2/tokens/${purchaseToken}`,
        { headers: { authorization: `Bearer ${accessToken.value}` } },
      );
      if (UNKNOWN_PURCHASE_STATUSES.includes(response.status)) {
        return undefined;
      }
      const purchase = purchaseSchema.parse(await readStoreResponse(response));
      return toSubscription(purchaseToken, purchase, now);
    },
  };
}
