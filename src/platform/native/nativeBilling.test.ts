jest.mock('react-native-iap', () => ({
  ErrorCode: { DeferredPayment: 'deferred-payment', Pending: 'pending' },
  isUserCancelledError: error => error.code === 'user-cancelled',
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  requestPurchase: jest.fn(),
  purchaseUpdatedListener: jest.fn(() => ({ remove: jest.fn() })),
  purchaseErrorListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const PURCHASE = {
  id: '2000001',
  purchaseToken: 'token',
  productId: 'premium_monthly',
  purchaseState: 'purchased',
};

function loadBilling(operatingSystem) {
  jest.resetModules();
  jest.doMock('react-native', () => ({ Platform: { OS: operatingSystem } }));
  return {
    library: jest.requireMock('react-native-iap'),
    billing: jest.requireActual('./nativeBilling').nativeBilling,
  };
}

function emitOnRequest(library, listenerName, event) {
  library.requestPurchase.mockImplementation(async () =>
    library[listenerName].mock.lastCall[0](event),
  );
}

function buildOffer(offerTokenAndroid, phaseCount) {
  return {
    offerTokenAndroid,
    pricingPhasesAndroid: { pricingPhaseList: Array(phaseCount).fill({}) },
  };
}

it.each([
  ['ios', '2000001'],
  ['android', 'token'],
])('identifies a purchase on %s by %s', async (operatingSystem, reference) => {
  const { library, billing } = loadBilling(operatingSystem);
  emitOnRequest(library, 'purchaseUpdatedListener', PURCHASE);

  const result = await billing.purchase('premium_monthly', 'user-id');

  expect(result).toMatchObject({ status: 'purchased', purchase: { reference } });
});

it.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['service-error', 'failed'],
])('reports the error %s as %s', async (code, status) => {
  const { library, billing } = loadBilling('ios');
  emitOnRequest(library, 'purchaseErrorListener', { code });

  expect(await billing.purchase('premium_monthly', 'user-id')).toEqual({ status });
});

it('buys the Google Play base plan for userId', async () => {
  const { library, billing } = loadBilling('android');
  const subscriptionOffers = [buildOffer('trial', 2), buildOffer('base', 1)];
  library.fetchProducts.mockResolvedValue([{ id: 'premium_monthly', subscriptionOffers }]);
  emitOnRequest(library, 'purchaseUpdatedListener', PURCHASE);

  await billing.purchase('premium_monthly', 'user-id');

  expect(library.requestPurchase.mock.lastCall[0].request.google).toEqual({
    skus: ['premium_monthly'],
    obfuscatedAccountId: 'user-id',
    subscriptionOffers: [{ sku: 'premium_monthly', offerToken: 'base' }],
  });
});

it('does not report a pending purchase as active', async () => {
  const { library, billing } = loadBilling('android');
  library.getAvailablePurchases.mockResolvedValue([{ ...PURCHASE, purchaseState: 'pending' }]);

  expect(await billing.status()).toBeNull();
});
