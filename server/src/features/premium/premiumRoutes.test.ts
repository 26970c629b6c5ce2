import { randomUUID } from 'node:crypto';
import { createUser } from '../../../../dev/testing/server/builders';
import {
  FIRST_EXPIRY,
  setApplePurchase,
  setGooglePurchase,
} from '../../../../dev/testing/server/purchaseBuilders';
import { startStoreApiMock } from '../../../../dev/testing/server/storeApiMock';
import { setUpTestServer } from '../../../../dev/testing/server/testServer';
import { recheckSubscriptionsJob } from './premiumJobs';

const PURCHASES_PATH = '/me/premium/purchases';
const SECOND_EXPIRY = '2027-03-07T12:00:00.000Z';

const server = setUpTestServer();
let storeApi;

beforeAll(async () => {
  storeApi = await startStoreApiMock(server.clock);
  // Some tests expect a 5xx response, which the server logs.
  server.context.logger.level = 'silent';
});
beforeEach(async () => {
  server.context.storeClients = storeApi.storeClients;
  storeApi.state.isUnavailable = false;
  await server.pool.query('DELETE FROM premium_subscriptions');
});
afterAll(() => storeApi.stop());

async function createSubscriber(purchase) {
  const user = await createUser(server);
  await user.post(PURCHASES_PATH, purchase).expect(204);
  return user;
}

async function getPremiumUntil(user) {
  return (await user.get('/me')).body.premiumUntil;
}

function runRecheckAt(isoTime) {
  server.clock.setTime(isoTime);
  return recheckSubscriptionsJob.run(server.context);
}

describe.each([
  ['app_store', setApplePurchase],
  ['google_play', setGooglePurchase],
])('a purchase in %s', (store, setPurchase) => {
  it('sets premiumUntil to the expiry that the store reports', async () => {
    const user = await createSubscriber(setPurchase(storeApi));

    expect(await getPremiumUntil(user)).toBe(FIRST_EXPIRY);
  });

  it('keeps a cancelled subscription until its expiry', async () => {
    const user = await createSubscriber(setPurchase(storeApi, { willRenew: false }));

    const { body } = await user.get('/me/premium');

    expect(body.subscription).toEqual({
      store,
      planId: 'premium_monthly',
      expiresAt: FIRST_EXPIRY,
      willRenew: false,
    });
  });

  it('can be confirmed again by its owner', async () => {
    const purchase = setPurchase(storeApi);
    const user = await createSubscriber(purchase);

    await user.post(PURCHASES_PATH, purchase).expect(204);
  });

  it('is refused when the store does not find it', async () => {
    const user = await createUser(server);

    const { body } = await user.post(PURCHASES_PATH, { store, reference: '123' });

    expect(body.error.code).toBe('PURCHASE_NOT_CONFIRMED');
  });

  it('is refused when it is for another product', async () => {
    const user = await createUser(server);

    await user.post(PURCHASES_PATH, setPurchase(storeApi, { productId: 'other' })).expect(400);
  });

  it('changes nothing while the store is unavailable', async () => {
    const user = await createUser(server);
    storeApi.state.isUnavailable = true;

    await user.post(PURCHASES_PATH, setPurchase(storeApi)).expect(502);

    expect(await getPremiumUntil(user)).toBeNull();
  });

  it('goes to exactly one of two accounts that send it concurrently', async () => {
    const purchase = setPurchase(storeApi);
    const users = [await createUser(server), await createUser(server)];

    const responses = await Promise.all(users.map(user => user.post(PURCHASES_PATH, purchase)));

    expect(responses.map(response => response.status).sort()).toEqual([204, 409]);
  });

  it('goes to its purchaser even when another account sends it first', async () => {
    const [purchaser, otherUser] = [await createUser(server), await createUser(server)];

    await otherUser
      .post(PURCHASES_PATH, setPurchase(storeApi, { purchaserId: purchaser.id }))
      .expect(409);

    expect(await getPremiumUntil(purchaser)).toBe(FIRST_EXPIRY);
  });

  it('can be restored to a new account when its purchaser no longer exists', async () => {
    const user = await createSubscriber(setPurchase(storeApi, { purchaserId: randomUUID() }));

    expect(await getPremiumUntil(user)).toBe(FIRST_EXPIRY);
  });

  it('is extended at expiry when the store has renewed it', async () => {
    const purchase = setPurchase(storeApi);
    const user = await createSubscriber(purchase);
    await runRecheckAt('2027-02-07T11:00Z');
    setPurchase(storeApi, { reference: purchase.reference, expiresAt: SECOND_EXPIRY });

    await runRecheckAt(FIRST_EXPIRY);

    expect(await getPremiumUntil(user)).toBe(SECOND_EXPIRY);
  });

  it('is checked again 15 minutes after a failed check', async () => {
    const purchase = setPurchase(storeApi);
    const user = await createSubscriber(purchase);
    setPurchase(storeApi, { reference: purchase.reference, expiresAt: SECOND_EXPIRY });
    storeApi.state.isUnavailable = true;
    await runRecheckAt(FIRST_EXPIRY);
    storeApi.state.isUnavailable = false;

    await runRecheckAt('2027-02-07T12:15Z');

    expect(await getPremiumUntil(user)).toBe(SECOND_EXPIRY);
  });
});

describe('the App Store', () => {
  it('confirms a sandbox purchase', async () => {
    const user = await createSubscriber(setApplePurchase(storeApi, { environment: 'Sandbox' }));

    expect(await getPremiumUntil(user)).toBe(FIRST_EXPIRY);
  });

  it('refuses a renewal transaction of another account’s subscription', async () => {
    const purchase = setApplePurchase(storeApi);
    await createSubscriber(purchase);
    const otherUser = await createUser(server);
    const renewal = setApplePurchase(storeApi, { originalTransactionId: purchase.reference });

    const { body } = await otherUser.post(PURCHASES_PATH, renewal);

    expect(body.error.code).toBe('PURCHASE_OWNED_BY_OTHER_ACCOUNT');
  });

  it('moves a subscription to the account that bought it again', async () => {
    const purchase = setApplePurchase(storeApi);
    const previousOwner = await createSubscriber(purchase);
    const purchaser = await createUser(server);
    setApplePurchase(storeApi, { reference: purchase.reference, purchaserId: purchaser.id });

    await purchaser.post(PURCHASES_PATH, purchase).expect(204);

    expect(await getPremiumUntil(previousOwner)).toBeNull();
  });

  it('keeps Premium through a billing grace period', async () => {
    const renewal = { gracePeriodExpiresDate: Date.parse('2027-02-23T12:00Z') };

    const user = await createSubscriber(setApplePurchase(storeApi, { status: 4, renewal }));

    expect(await getPremiumUntil(user)).toBe('2027-02-23T12:00:00.000Z');
  });

  it('ends Premium at the daily check after a refund', async () => {
    const purchase = setApplePurchase(storeApi);
    const user = await createSubscriber(purchase);
    const transaction = { revocationDate: Date.parse('2027-01-08T09:00Z') };
    setApplePurchase(storeApi, { reference: purchase.reference, status: 5, transaction });

    await runRecheckAt('2027-01-09T00:00Z');

    expect(await getPremiumUntil(user)).toBe('2027-01-08T09:00:00.000Z');
  });
});

describe('Google Play', () => {
  it('changes nothing for a pending purchase', async () => {
    const user = await createUser(server);
    const purchase = setGooglePurchase(storeApi, {
      subscriptionState: 'SUBSCRIPTION_STATE_PENDING',
    });

    await user.post(PURCHASES_PATH, purchase).expect(400);

    expect(await getPremiumUntil(user)).toBeNull();
  });

  it('ends Premium when the subscription is revoked before its expiry', async () => {
    const purchase = setGooglePurchase(storeApi);
    const user = await createSubscriber(purchase);
    setGooglePurchase(storeApi, {
      reference: purchase.reference,
      subscriptionState: 'SUBSCRIPTION_STATE_EXPIRED',
    });

    await runRecheckAt('2027-01-09T00:00Z');

    expect(await getPremiumUntil(user)).toBe('2027-01-09T00:00:00.000Z');
  });

  it('deletes the subscription that linkedPurchaseToken names', async () => {
    const purchase = setGooglePurchase(storeApi);
    const previousOwner = await createSubscriber(purchase);

    await createSubscriber(
      setGooglePurchase(storeApi, { linkedPurchaseToken: purchase.reference }),
    );

    expect(await getPremiumUntil(previousOwner)).toBeNull();
  });
});

describe('without credentials for a store', () => {
  beforeEach(() => {
    server.context.storeClients = { google_play: storeApi.storeClients.google_play };
  });

  it('omits it from availableStores', async () => {
    const user = await createUser(server);

    await user.get('/me/premium').expect({ availableStores: ['google_play'], subscription: null });
  });

  it('refuses its purchases', async () => {
    const user = await createUser(server);

    const { body } = await user.post(PURCHASES_PATH, setApplePurchase(storeApi));

    expect(body.error.code).toBe('PREMIUM_UNAVAILABLE');
  });
});

it('refuses a purchase from a guest', async () => {
  await server.guest.post(PURCHASES_PATH, setApplePurchase(storeApi)).expect(401);
});

it.each(['', '..', 'a/b', 'a?b'])('refuses the reference "%s"', async reference => {
  const user = await createUser(server);

  const { body } = await user.post(PURCHASES_PATH, { store: 'app_store', reference });

  expect(body.error.code).toBe('VALIDATION_FAILED');
});
