import type { SeatPlan } from '@/domain/billing';
import type { StorePurchase } from '@/gateways/billing';
import { fakeBilling } from '@dev/gateways/billing';
import { createSignedInDevice } from '@dev/testing/device';
import { HttpError } from '@dev/testing/inMemoryApi';

import { purchasePlan, restorePurchases } from '../billing';

const ORGANIZATION_ID = 'organization-1';
const PLAN: SeatPlan = {
  productId: 'seats_5',
  seatCount: 5,
  displayPrice: '$74.99',
  availability: 'available',
};

function buildOverview(seatCount: number) {
  const subscription = { productId: `seats_${seatCount}`, willRenew: true };
  return { status: 'active', seatCount, subscription };
}

function buildPurchase(organizationId: string) {
  return { purchaseId: 'token-1', organizationId, finishPurchase: jest.fn() };
}

async function createBillingDevice(ownedPurchases: StorePurchase[] = []) {
  const purchase = buildPurchase(ORGANIZATION_ID);
  const billing = {
    ...fakeBilling,
    startSubscription: jest.fn(async () => purchase),
    listPurchases: async () => ownedPurchases,
  };
  const device = await createSignedInDevice({
    organization: { id: ORGANIZATION_ID },
    gateways: { billing },
  });
  device.api.setRoute('GET /billing', () => ({ status: 'trial', seatCount: 0 }));
  device.api.setRoute('POST /billing/purchases', () => buildOverview(5));
  return { ...device, billing, purchase };
}

test('a verified purchase is finished', async () => {
  const { session, purchase } = await createBillingDevice();

  expect(await purchasePlan(session, PLAN)).toBe('activated');
  expect(purchase.finishPurchase).toHaveBeenCalled();
});

test.each([
  [503, 'store_unavailable', 'purchase_unconfirmed'],
  [422, 'purchase_invalid', 'purchase_invalid'],
])('a purchase stays unfinished after %d %s', async (status, serverCode, code) => {
  const { api, session, purchase } = await createBillingDevice();
  api.setRoute('POST /billing/purchases', () => Promise.reject(new HttpError(status, serverCode)));

  await expect(purchasePlan(session, PLAN)).rejects.toMatchObject({ code });
  expect(purchase.finishPurchase).not.toHaveBeenCalled();
});

test('a second store account cannot subscribe for the same organization', async () => {
  const { api, session, billing } = await createBillingDevice();
  api.setRoute('GET /billing', () => buildOverview(3));

  await expect(purchasePlan(session, PLAN)).rejects.toMatchObject({
    code: 'subscription_on_other_account',
  });
  expect(billing.startSubscription).not.toHaveBeenCalled();
});

test('a downgrade is reported as scheduled', async () => {
  const { api, session } = await createBillingDevice([buildPurchase(ORGANIZATION_ID)]);
  api.setRoute('GET /billing', () => buildOverview(10));
  api.setRoute('POST /billing/purchases', () => buildOverview(10));

  expect(await purchasePlan(session, PLAN)).toBe('scheduled');
});

test("restoring verifies and finishes the organization's purchase", async () => {
  const ownedPurchase = buildPurchase(ORGANIZATION_ID);
  const { session } = await createBillingDevice([buildPurchase('organization-2'), ownedPurchase]);

  await restorePurchases(session);

  expect(ownedPurchase.finishPurchase).toHaveBeenCalled();
});

test.each([
  ['no_active_purchase', []],
  ['purchase_of_other_organization', [buildPurchase('organization-2')]],
])('restoring without a matching purchase fails with %s', async (code, ownedPurchases) => {
  const { session } = await createBillingDevice(ownedPurchases);

  await expect(restorePurchases(session)).rejects.toMatchObject({ code });
});
