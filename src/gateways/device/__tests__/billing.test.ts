import * as Iap from 'expo-iap';
import { Platform } from 'react-native';

import { storeBilling } from '../billing';

jest.mock('expo-iap', () => ({
  ErrorCode: {
    DeferredPayment: 'deferred-payment',
    Pending: 'pending',
    UserCancelled: 'user-cancelled',
  },
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  getAvailablePurchases: jest.fn(),
  requestPurchase: jest.fn(),
  finishTransaction: jest.fn(),
  purchaseUpdatedListener: jest.fn(() => ({ remove: jest.fn() })),
  purchaseErrorListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const iap = jest.mocked(Iap);
const IS_IOS = Platform.OS === 'ios';
const ORGANIZATION_ID = 'a0000000-0000-4000-8000-00000000000b';
const REQUEST = { productId: 'seats_5', organizationId: ORGANIZATION_ID, isDowngrade: false };

function buildPurchase(productId: string) {
  return {
    id: 'transaction-1',
    productId,
    purchaseToken: 'token-1',
    appAccountToken: ORGANIZATION_ID.toUpperCase(),
    obfuscatedAccountIdAndroid: ORGANIZATION_ID,
  } as unknown as Iap.Purchase;
}

function buildPlayOffer(offerTokenAndroid: string, displayPrice: string, phaseCount: number) {
  const pricingPhasesAndroid = { pricingPhaseList: Array(phaseCount).fill({}) };
  return { offerTokenAndroid, displayPrice, pricingPhasesAndroid };
}

beforeEach(() => {
  const playOffers = [buildPlayOffer('trial', 'Free', 2), buildPlayOffer('base', '$74.99', 1)];
  const product = IS_IOS
    ? { id: 'seats_5', displayPrice: '$74.99' }
    : { id: 'seats_5', displayPrice: 'Free', subscriptionOffers: playOffers };
  jest.clearAllMocks();
  iap.fetchProducts.mockResolvedValue([product as Iap.ProductSubscription]);
  iap.getAvailablePurchases.mockResolvedValue([]);
  iap.requestPurchase.mockImplementation(async () => {
    iap.purchaseUpdatedListener.mock.lastCall?.[0](buildPurchase('seats_5'));
    return [];
  });
});

test('getSeats returns the recurring price', async () => {
  expect(await storeBilling.getSeats(['seats_5'])).toEqual([
    { productId: 'seats_5', displayPrice: '$74.99' },
  ]);
});

test('a purchase request carries the organization id', async () => {
  const google = {
    skus: ['seats_5'],
    obfuscatedAccountId: ORGANIZATION_ID,
    subscriptionOffers: [{ sku: 'seats_5', offerToken: 'base' }],
  };
  const apple = { sku: 'seats_5', appAccountToken: ORGANIZATION_ID };

  await storeBilling.startSubscription(REQUEST);

  expect(iap.requestPurchase).toHaveBeenCalledWith({
    type: 'subs',
    request: IS_IOS ? { apple } : { google },
  });
});

test("a purchase has the id that the store's API accepts", async () => {
  expect(await storeBilling.startSubscription(REQUEST)).toMatchObject({
    purchaseId: IS_IOS ? 'transaction-1' : 'token-1',
    organizationId: ORGANIZATION_ID,
  });
});

test('only an App Store transaction is finished on the phone', async () => {
  const purchase = await storeBilling.startSubscription(REQUEST);

  await purchase?.finishPurchase();

  expect(iap.finishTransaction).toHaveBeenCalledTimes(IS_IOS ? 1 : 0);
});

test.each([
  [false, 'charge-prorated-price'],
  [true, 'deferred'],
])('a tier change with isDowngrade=%s replaces the current tier', async (isDowngrade, mode) => {
  iap.getAvailablePurchases.mockResolvedValue([buildPurchase('seats_3')]);
  const google = {
    purchaseToken: 'token-1',
    subscriptionProductReplacementParams: { oldProductId: 'seats_3', replacementMode: mode },
  };

  await storeBilling.startSubscription({ ...REQUEST, isDowngrade });

  expect(iap.requestPurchase.mock.lastCall?.[0].request).toMatchObject(
    IS_IOS ? { apple: { sku: 'seats_5' } } : { google },
  );
});

test('a downgrade resolves without a purchase event', async () => {
  iap.requestPurchase.mockResolvedValue(buildPurchase('seats_10'));

  const purchase = await storeBilling.startSubscription({ ...REQUEST, isDowngrade: true });

  expect(purchase?.organizationId).toBe(ORGANIZATION_ID);
});

test('a canceled purchase resolves to null', async () => {
  iap.requestPurchase.mockRejectedValue({ code: 'user-cancelled' });

  expect(await storeBilling.startSubscription(REQUEST)).toBeNull();
});

test.each([
  ['deferred-payment', 'purchase_pending'],
  ['network-error', 'store_failed'],
])('the store error %s becomes %s', async (storeCode, code) => {
  iap.requestPurchase.mockRejectedValue({ code: storeCode });

  await expect(storeBilling.startSubscription(REQUEST)).rejects.toMatchObject({ code });
});
