import { isPremiumPlanId, MILLISECONDS_PER_MINUTE } from '@riwaq/core';
import { decodeJwt, SignJWT } from 'jose';
import type { KeyObject } from 'node:crypto';
import * as z from 'zod';
import {
  readStoreResponse,
  sendStoreRequest,
  type StoreClient,
  type StoreSubscription,
} from './storeClient';

export interface AppStoreOptions {
  productionUrl: string;
  sandboxUrl: string;
  bundleId: string;
  issuerId: string;
  keyId: string;
  privateKey: KeyObject;
}

const TOKEN_LIFETIME_MS = 5 * MILLISECONDS_PER_MINUTE;
const GRACE_PERIOD_STATUS = 4;
const AUTO_RENEW_ON_STATUS = 1;

// The signatures are not verified, because these payloads come straight from Apple over TLS.
const signedPayloadSchema = z.string().transform((jws): unknown => decodeJwt(jws));

const lastTransactionSchema = z.object({
  status: z.number(),
  originalTransactionId: z.string(),
  signedTransactionInfo: signedPayloadSchema.pipe(
    z.object({
      productId: z.string(),
      expiresDate: z.number(),
      revocationDate: z.number().optional(),
      appAccountToken: z.guid().optional().catch(undefined),
    }),
  ),
  signedRenewalInfo: signedPayloadSchema.pipe(
    z.object({ autoRenewStatus: z.number(), gracePeriodExpiresDate: z.number().optional() }),
  ),
});

const statusResponseSchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(lastTransactionSchema) })),
});

function toSubscription({
  status,
  originalTransactionId,
  signedTransactionInfo: transaction,
  signedRenewalInfo: renewal,
}: z.output<typeof lastTransactionSchema>): StoreSubscription | undefined {
  if (!isPremiumPlanId(transaction.productId)) {
    return undefined;
  }
  const graceEndTime = status === GRACE_PERIOD_STATUS ? renewal.gracePeriodExpiresDate : undefined;
  const expiryTime = transaction.revocationDate ?? graceEndTime ?? transaction.expiresDate;
  return {
    store: 'app_store',
    reference: originalTransactionId,
    planId: transaction.productId,
    expiresAt: new Date(expiryTime).toISOString(),
    willRenew: renewal.autoRenewStatus === AUTO_RENEW_ON_STATUS,
    purchaserId: transaction.appAccountToken,
  };
}

function signApiToken(options: AppStoreOptions, now: Date): Promise<string> {
  return new SignJWT({ bid: options.bundleId })
    .setProtectedHeader({ alg: 'ES256', kid: options.keyId, typ: 'JWT' })
    .setIssuer(options.issuerId)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt(now)
    .setExpirationTime(new Date(now.getTime() + TOKEN_LIFETIME_MS))
    .sign(options.privateKey);
}

/** Calls "Get All Subscription Statuses" of the App Store Server API. */
export function createAppStoreClient(options: AppStoreOptions): StoreClient {
  return {
    async findSubscription(transactionId, now) {
      const path = `/inApps/v1/subscriptions/${transactionId}`;
      const headers = { authorization: `Bearer ${await signApiToken(options, now)}` };

      let response = await sendStoreRequest(options.productionUrl + path, { headers });
      // App Review and TestFlight buy in the sandbox. Production responds 401 until the first release.
      if (response.status === 404 || response.status === 401) {
        response = await sendStoreRequest(options.sandboxUrl + path, { headers });
      }
      if (response.status === 400 || response.status === 404) {
        return undefined;
      }
      const { data } = statusResponseSchema.parse(await readStoreResponse(response));
      return data
        .flatMap(group => group.lastTransactions)
        .flatMap(lastTransaction => toSubscription(lastTransaction) ?? [])
        .sort((first, second) => first.expiresAt.localeCompare(second.expiresAt))
        .at(-1);
    },
  };
}
