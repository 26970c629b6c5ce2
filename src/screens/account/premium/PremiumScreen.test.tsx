import { PREMIUM_PATHS } from '@riwaq/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildUser } from '../../../../dev/standIn/accountFixtures';
import { addPremiumRoutes } from '../../../../dev/standIn/premiumFixtures';
import { StandInError } from '../../../../dev/standIn/standInServer';
import { createTestApp } from '../../../../dev/testing/app/createTestApp';

const SUBSCRIBE_LABEL = 'Subscribe for £24.99 a year';

function createPremiumApp(statusOverrides) {
  const user = buildUser();
  const app = createTestApp({ user });
  addPremiumRoutes(app.server, user, statusOverrides);
  return { ...app, user, billing: app.services.billing };
}

async function pressSubscribe(app) {
  await app.openPath('/premium');
  const button = await screen.findByText(SUBSCRIBE_LABEL);
  await act(() => fireEvent.press(button));
}

function refusePurchases(server, status, code) {
  server.addRoute('POST', PREMIUM_PATHS.purchases, () => {
    throw new StandInError(status, code);
  });
}

it('shows the renewal date of the chosen plan after a purchase', async () => {
  await createPremiumApp().openPath('/premium');

  fireEvent.press(await screen.findByText('Monthly'));
  fireEvent.press(screen.getByText('Subscribe for £2.99 a month'));

  expect(await screen.findByText(/Renews automatically on 7 February 2027/)).toBeOnTheScreen();
});

it('finishes the transaction once the server has confirmed it', async () => {
  const app = createPremiumApp();

  await pressSubscribe(app);

  expect(app.billing.countFinishedTransactions()).toBe(1);
});

it('leaves the transaction unfinished when the server cannot confirm it', async () => {
  const app = createPremiumApp();
  refusePurchases(app.server, 502, 'STORE_UNREACHABLE');

  await pressSubscribe(app);

  await screen.findByText(/The store has your payment/);
  expect(app.billing.countFinishedTransactions()).toBe(0);
});

it.each(['cancelled', 'pending', 'failed'])('sends nothing for a %s purchase', async status => {
  const app = createPremiumApp();
  app.billing.setPurchaseResult(status);

  await pressSubscribe(app);

  expect(app.server.listRequests('POST', PREMIUM_PATHS.purchases)).toEqual([]);
});

it('starts Premium when a pending purchase completes', async () => {
  const app = createPremiumApp();
  app.billing.setPurchaseResult('pending');
  await pressSubscribe(app);
  await screen.findByText(/waiting for approval/);

  app.billing.setStatus('active', app.user.id);

  expect(await screen.findByText('Active')).toBeOnTheScreen();
});

it('submits a purchase that completed while the app was closed', async () => {
  const { billing, user, openPath } = createPremiumApp();
  billing.setStatus('active', user.id);

  await openPath('/account');

  expect(await screen.findByText('Supporter')).toBeOnTheScreen();
});

it('restores a purchase from another device', async () => {
  const { billing, user, openPath } = createPremiumApp();
  await openPath('/premium');
  const restoreButton = await screen.findByText('Restore purchase');
  await billing.purchase('premium_yearly', user.id);

  fireEvent.press(restoreButton);

  expect(await screen.findByText('Yearly · App Store')).toBeOnTheScreen();
});

it('says when there is nothing to restore', async () => {
  await createPremiumApp().openPath('/premium');

  fireEvent.press(await screen.findByText('Restore purchase'));

  expect(await screen.findByText(/has no active subscription/)).toBeOnTheScreen();
});

it('says when the purchase belongs to another account', async () => {
  const app = createPremiumApp();
  refusePurchases(app.server, 409, 'PURCHASE_OWNED_BY_OTHER_ACCOUNT');

  await pressSubscribe(app);

  expect(await screen.findByText(/belongs to another Riwaq account/)).toBeOnTheScreen();
});

it('offers no plan when the server has no credentials for the store', async () => {
  await createPremiumApp({ availableStores: ['google_play'] }).openPath('/premium');

  await screen.findByText('Premium is unavailable');

  expect(screen.queryByText(SUBSCRIBE_LABEL)).toBeNull();
});

it('starts no payment while the server is unreachable', async () => {
  const { billing, services, openPath } = createPremiumApp();
  await openPath('/premium');
  const button = await screen.findByText(SUBSCRIBE_LABEL);
  act(() => services.connectivity.setConnected(false));

  await act(() => fireEvent.press(button));

  expect(await billing.status()).toBeNull();
});

it('explains where to subscribe when the platform has no billing', async () => {
  const { services, openPath } = createPremiumApp();
  services.billing = null;

  await openPath('/premium');

  expect(await screen.findByText('Subscribe in the phone app')).toBeOnTheScreen();
});

it('opens the management page of the store that sold the subscription', async () => {
  const subscription = {
    store: 'google_play',
    planId: 'premium_yearly',
    expiresAt: '2028-01-01T12:00:00Z',
    willRenew: true,
  };
  await createPremiumApp({ subscription }).openPath('/premium');
  const button = await screen.findByText('Manage subscription');

  await act(() => fireEvent.press(button));

  expect(Linking.openURL).toHaveBeenCalledWith(
    'https://play.google.com/store/account/subscriptions',
  );
});

describe('a Premium theme', () => {
  async function chooseOasisTheme() {
    const app = createPremiumApp();
    app.billing.setStatus('active', app.user.id);
    await app.openPath('/account');
    await screen.findByText('Supporter');
    fireEvent.press(screen.getByText('Oasis'));
    return app;
  }

  async function expireSubscription({ billing, user }) {
    billing.setStatus('expired', user.id);
    await screen.findByLabelText('Oasis, with Premium');
  }

  it('colours the app for a supporter', async () => {
    await chooseOasisTheme();

    expect(screen.getByText('Appearance')).toHaveStyle({ color: '#0E2421' });
  });

  it('falls back to the default when Premium lapses', async () => {
    await expireSubscription(await chooseOasisTheme());

    expect(screen.getByText('Appearance')).toHaveStyle({ color: '#17142E' });
  });

  it('applies again after a renewal', async () => {
    const app = await chooseOasisTheme();
    await expireSubscription(app);

    app.billing.setStatus('active', app.user.id);

    await screen.findByText('Supporter');
    expect(screen.getByText('Appearance')).toHaveStyle({ color: '#0E2421' });
  });

  it('leads other users to the plans', async () => {
    await createPremiumApp().openPath('/account');

    fireEvent.press(await screen.findByLabelText('Oasis, with Premium'));

    expect(await screen.findByText(SUBSCRIBE_LABEL)).toBeOnTheScreen();
  });
});
