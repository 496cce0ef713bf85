import { type BillingOverview, buildSeatPlans, type SeatPlan } from '@/domain/billing';
import { AppError, getErrorCode } from '@/domain/errors';
import type { StorePurchase } from '@/gateways/billing';

import { getAccount } from './account';
import type { Session } from './session';

const TRANSIENT_ERROR_CODES = ['network', 'server_error', 'store_unavailable'];

export interface BillingDetails {
  overview: BillingOverview;
  plans: SeatPlan[];
}

/** `scheduled` means that the store applies the change at the next renewal. */
export type PurchaseOutcome = 'activated' | 'scheduled' | 'canceled';

export async function fetchBillingDetails({ api, gateways }: Session): Promise<BillingDetails> {
  const overview = await api.request('get', '/billing');
  const products = await gateways.billing.getSeats(overview.tiers.map((tier) => tier.productId));
  return { overview, plans: buildSeatPlans(overview, products) };
}

export async function purchasePlan(session: Session, plan: SeatPlan): Promise<PurchaseOutcome> {
  const { organization } = await getAccount(session.database.db, session.memberId);
  const { status, subscription, seatCount } = await session.api.request('get', '/billing');
  if (status === 'active' && subscription?.willRenew) {
    // A purchase from another store account would bill the organization twice.
    const purchases = await session.gateways.billing.listPurchases();
    if (!purchases.some(({ organizationId }) => organizationId === organization.id)) {
      throw new AppError('subscription_on_other_account', `store=${subscription.store}`);
    }
  }
  const purchase = await session.gateways.billing.startSubscription({
    productId: plan.productId,
    organizationId: organization.id,
    isDowngrade: status === 'active' && plan.seatCount < seatCount,
  });
  if (!purchase) return 'canceled';
  const overview = await verifyPurchase(session, purchase);
  return overview.subscription?.productId === plan.productId ? 'activated' : 'scheduled';
}

export async function restorePurchases(session: Session): Promise<void> {
  const { organization } = await getAccount(session.database.db, session.memberId);
  await session.gateways.billing.restorePurchases();
  const purchases = await session.gateways.billing.listPurchases();
  const purchase = purchases.find(({ organizationId }) => organizationId === organization.id);
  if (!purchase) {
    const code = purchases.length > 0 ? 'purchase_of_other_organization' : 'no_active_purchase';
    throw new AppError(code, `no purchase has organizationId=${organization.id}`);
  }
  await verifyPurchase(session, purchase);
}

async function verifyPurchase(session: Session, purchase: StorePurchase): Promise<BillingOverview> {
  const body = { store: session.gateways.billing.store, purchaseId: purchase.purchaseId };
  const overview = await session.api
    .request('post', '/billing/purchases', { body })
    .catch((error: unknown) => {
      const code = getErrorCode(error);
      if (!TRANSIENT_ERROR_CODES.includes(code)) throw error;
      throw new AppError('purchase_unconfirmed', `verification failed with code=${code}`);
    });
  await purchase.finishPurchase();
  await session.syncEngine.syncNow();
  if (overview.status !== 'active') {
    throw new AppError('no_active_purchase', `status=${overview.status} after verification`);
  }
  return overview;
}
