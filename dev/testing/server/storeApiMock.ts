import type { Clock } from '@riwaq/core';
import express, { Router, type Request } from 'express';
import { jwtVerify, SignJWT, type JWTPayload } from 'jose';
import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { createAppStoreClient } from '../../../server/src/billing/appStoreClient';
import { createGooglePlayClient } from '../../../server/src/billing/googlePlayClient';
import type { StoreClients } from '../../../server/src/billing/storeClient';
import { LOOPBACK_ADDRESS } from '../../server/findFreePort';

export interface AppleSubscription {
  environment: 'Production' | 'Sandbox';
  status: number;
  originalTransactionId: string;
  transaction: JWTPayload;
  renewal: JWTPayload;
}

interface MockState {
  /** Keyed by transaction id. */
  appleSubscriptions: Map<string, AppleSubscription>;
  /** SubscriptionPurchaseV2 resources, keyed by purchase token. */
  googlePurchases: Map<string, object>;
  /** While true, every request gets a 503. */
  isUnavailable: boolean;
}

export interface StoreApiMock {
  state: MockState;
  /** The production clients, with every URL set to the mock. */
  storeClients: StoreClients;
  stop(): void;
}

const APP_ID = 'app.riwaq';
const APPLE_ISSUER_ID = 'test-issuer';
const APPLE_KEY_ID = 'test-key';
const APPLE_KEYS = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const GOOGLE_CLIENT_EMAIL = 'billing@riwaq.test';
const GOOGLE_ACCESS_TOKEN = 'test-access-token';
const GOOGLE_KEYS = generateKeyPairSync('rsa', { modulusLength: 2048 });

function readBearerToken(request: Request): string {
  return request.get('authorization')?.replace('Bearer ', '') ?? '';
}

function signApplePayload(payload: JWTPayload): Promise<string> {
  return new SignJWT(payload).setProtectedHeader({ alg: 'ES256' }).sign(APPLE_KEYS.privateKey);
}

function createAppleRouter(state: MockState, clock: Clock): Router {
  return Router().get('/:environment/inApps/v1/subscriptions/:id', async (request, response) => {
    const { payload, protectedHeader } = await jwtVerify(
      readBearerToken(request),
      APPLE_KEYS.publicKey,
      {
        typ: 'JWT',
        issuer: APPLE_ISSUER_ID,
        audience: 'appstoreconnect-v1',
        requiredClaims: ['iat', 'exp'],
        currentDate: clock.getNow(),
      },
    );
    if (payload.bid !== APP_ID || protectedHeader.kid !== APPLE_KEY_ID) {
      return response.sendStatus(401);
    }
    const subscription = state.appleSubscriptions.get(request.params.id);
    if (subscription?.environment !== request.params.environment) {
      return response.status(404).json({ errorCode: 4040010 });
    }
    const lastTransaction = {
      status: subscription.status,
      originalTransactionId: subscription.originalTransactionId,
      signedTransactionInfo: await signApplePayload(subscription.transaction),
      signedRenewalInfo: await signApplePayload(subscription.renewal),
    };
    return response.json({
      environment: subscription.environment,
      bundleId: APP_ID,
      data: [{ subscriptionGroupIdentifier: '1', lastTransactions: [lastTransaction] }],
    });
  });
}

function createGoogleRouter(state: MockState, clock: Clock): Router {
  const router = Router();
  router.post('/token', express.urlencoded(), async (request, response) => {
    const { payload } = await jwtVerify(request.body.assertion, GOOGLE_KEYS.publicKey, {
      algorithms: ['RS256'],
      issuer: GOOGLE_CLIENT_EMAIL,
      audience: `http://${request.host}/token`,
      requiredClaims: ['iat', 'exp'],
      currentDate: clock.getNow(),
    });
    const isValidGrant =
      request.body.grant_type === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      payload.scope === 'https://www.googleapis.com/auth/androidpublisher';
    return isValidGrant
      ? response.json({ access_token: GOOGLE_ACCESS_TOKEN, token_type: 'Bearer', expires_in: 3600 })
      : response.status(400).json({ error: 'invalid_grant' });
  });
  router.get(
    `/androidpublisher/v3/applications/${APP_ID}/purchases/subscriptionsv2/tokens/:token`,
    (request, response) => {
      if (readBearerToken(request) !== GOOGLE_ACCESS_TOKEN) {
        return response.sendStatus(401);
      }
      const purchase = state.googlePurchases.get(request.params.token);
      return purchase ? response.json(purchase) : response.sendStatus(400);
    },
  );
  return router;
}

/** Both stores' server APIs on loopback, written from their documentation. */
export async function startStoreApiMock(clock: Clock): Promise<StoreApiMock> {
  const state: MockState = {
    appleSubscriptions: new Map(),
    googlePurchases: new Map(),
    isUnavailable: false,
  };
  const server = express()
    .use((_request, response, next) => (state.isUnavailable ? response.sendStatus(503) : next()))
    .use(createAppleRouter(state, clock), createGoogleRouter(state, clock))
    .listen(0, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  const url = `http://${LOOPBACK_ADDRESS}:${(server.address() as AddressInfo).port}`;

  return {
    state,
    stop: () => server.close().closeAllConnections(),
    storeClients: {
      app_store: createAppStoreClient({
        productionUrl: `${url}/Production`,
        sandboxUrl: `${url}/Sandbox`,
        bundleId: APP_ID,
        issuerId: APPLE_ISSUER_ID,
        keyId: APPLE_KEY_ID,
        privateKey: APPLE_KEYS.privateKey,
      }),
      google_play: createGooglePlayClient({
        apiUrl: url,
        tokenUrl: `${url}/token`,
        packageName: APP_ID,
        clientEmail: GOOGLE_CLIENT_EMAIL,
        privateKey: GOOGLE_KEYS.privateKey,
      }),
    },
  };
}
