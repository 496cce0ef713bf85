import Constants from 'expo-constants';
import * as Iap from 'expo-iap';
import { Platform } from 'react-native';

import { AppError } from '@/domain/errors';

import type { BillingGateway, StorePurchase, SubscriptionRequest } from '../billing';

const PENDING_ERROR_CODES: unknown[] = [Iap.ErrorCode.DeferredPayment, Iap.ErrorCode.Pending];

export const storeBilling: BillingGateway = {
  store: Platform.OS === 'ios' ? 'app_store' : 'play_store',
  getSeats: (productIds) =>
    callStore(async () =>
      (await fetchSubscriptionProducts(productIds)).map((product) => ({
        productId: product.id,
        displayPrice: findBasePlan(product)?.displayPrice ?? product.displayPrice,
      })),
    ),
  startSubscription: (request) => callStore(() => purchaseSubscription(request)),
  listPurchases: () =>
    callStore(async () => (await Iap.getAvailablePurchases()).map(convertPurchase)),
  restorePurchases: () => callStore(() => Iap.restorePurchases()),
  openSubscriptionSettings: (productId) =>
    callStore(() =>
      Iap.deepLinkToSubscriptions({
        skuAndroid: productId,
        packageNameAndroid: Constants.expoConfig?.android?.package,
      }),
    ),
};

async function callStore<Result>(operation: () => Promise<Result>): Promise<Result> {
  try {
    await Iap.initConnection();
    return await operation();
  } catch (error) {
    const code = getStoreErrorCode(error);
    const appCode = PENDING_ERROR_CODES.includes(code) ? 'purchase_pending' : 'store_failed';
    throw new AppError(appCode, `expo-iap failed with code=${code}`);
  }
}

function getStoreErrorCode(error: unknown): unknown {
  return typeof error === 'object' && error !== null && 'code' in error ? error.code : undefined;
}

async function fetchSubscriptionProducts(skus: string[]): Promise<Iap.ProductSubscription[]> {
  return ((await Iap.fetchProducts({ skus, type: 'subs' })) ?? []) as Iap.ProductSubscription[];
}

/** Returns the Google Play offer that has no trial or introductory phase. */
function findBasePlan(product: Iap.ProductSubscription): Iap.SubscriptionOffer | undefined {
  return product.subscriptionOffers?.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
}

async function purchaseSubscription(request: SubscriptionRequest): Promise<StorePurchase | null> {
  const storeRequest =
    Platform.OS === 'ios'
      ? { apple: { sku: request.productId, appAccountToken: request.organizationId } }
      : { google: await buildPlayRequest(request) };
  const listeners: { remove(): void }[] = [];
  try {
    const purchase = await new Promise<Iap.Purchase | null | undefined>((resolve, reject) => {
      listeners.push(
        Iap.purchaseErrorListener(reject),
        Iap.purchaseUpdatedListener((update) => {
          if (update.productId === request.productId) resolve(update);
        }),
      );
      Iap.requestPurchase({ type: 'subs', request: storeRequest }).then((result) => {
        // A downgrade keeps the current product until renewal, so no event has `productId`.
        const [returnedPurchase] = [result].flat();
        if (returnedPurchase || request.isDowngrade) resolve(returnedPurchase);
      }, reject);
    });
    return purchase ? convertPurchase(purchase) : null;
  } catch (error) {
    if (getStoreErrorCode(error) === Iap.ErrorCode.UserCancelled) return null;
    throw error;
  } finally {
    listeners.forEach((listener) => listener.remove());
  }
}

async function buildPlayRequest({
  productId,
  organizationId,
  isDowngrade,
}: SubscriptionRequest): Promise<Iap.RequestSubscriptionAndroidProps> {
  const [product] = await fetchSubscriptionProducts([productId]);
  const offerToken = product && findBasePlan(product)?.offerTokenAndroid;
  const currentPurchase = (await Iap.getAvailablePurchases()).find(
    (purchase) => convertPurchase(purchase).organizationId === organizationId,
  );
  return {
    skus: [productId],
    obfuscatedAccountId: organizationId,
    subscriptionOffers: offerToken ? [{ sku: productId, offerToken }] : undefined,
    // Without these two fields, Google Play bills both tiers.
    purchaseToken: currentPurchase?.purchaseToken,
    subscriptionProductReplacementParams: currentPurchase && {
      oldProductId: currentPurchase.productId,
      replacementMode: isDowngrade ? 'deferred' : 'charge-prorated-price',
    },
  };
}

function convertPurchase(purchase: Iap.Purchase): StorePurchase {
  if (Platform.OS === 'ios') {
    return {
      purchaseId: purchase.id,
      // Swift prints a UUID in upper case.
      organizationId: (purchase as Iap.PurchaseIOS).appAccountToken?.toLowerCase() ?? null,
      finishPurchase: () => Iap.finishTransaction({ purchase, isConsumable: false }),
    };
  }
  return {
    purchaseId: purchase.purchaseToken ?? purchase.id,
    organizationId: (purchase as Iap.PurchaseAndroid).obfuscatedAccountIdAndroid ?? null,
    // The server acknowledges a Google Play purchase when it verifies it.
    finishPurchase: async () => undefined,
  };
}
