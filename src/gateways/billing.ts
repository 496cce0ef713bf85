import type { Store } from '@/domain/billing';

export interface SeatProduct {
  productId: string;
  /** The monthly price, formatted by the store. */
  displayPrice: string;
}

export interface SubscriptionRequest {
  productId: string;
  organizationId: string;
  isDowngrade: boolean;
}

export interface StorePurchase {
  /** Apple's transaction id or Google's purchase token. */
  purchaseId: string;
  organizationId: string | null;
  /** Call this after the server has verified the purchase. */
  finishPurchase(): Promise<void>;
}

/** A failure is an AppError whose code is `purchase_pending` or `store_failed`. */
export interface BillingGateway {
  store: Store;
  /** Returns those of `productIds` that the store sells. */
  getSeats(productIds: string[]): Promise<SeatProduct[]>;
  /** Subscribes, or changes the tier. Resolves to null if the user cancels. */
  startSubscription(request: SubscriptionRequest): Promise<StorePurchase | null>;
  /** Returns the active purchases of the phone's store account. */
  listPurchases(): Promise<StorePurchase[]>;
  /** Refreshes the result of `listPurchases`. The store can ask the user to sign in. */
  restorePurchases(): Promise<void>;
  openSubscriptionSettings(productId: string): Promise<void>;
}
