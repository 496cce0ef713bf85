import { millisecondsInDay } from 'date-fns/constants';

import type { ApiSchemas } from './apiTypes';

export type BillingOverview = ApiSchemas['BillingOverview'];
export type Store = ApiSchemas['PurchaseRequest']['store'];

export interface SeatPlan {
  productId: string;
  seatCount: number;
  displayPrice: string;
  /** `tooSmall` means that the team uses more seats than the plan has. */
  availability: 'available' | 'current' | 'tooSmall';
}

/** Rounds up, so the result is 1 during the last 24 hours. */
export function countTrialDaysLeft(trialEndsAt: string, nowMs: number): number {
  return Math.max(0, Math.ceil((Date.parse(trialEndsAt) - nowMs) / millisecondsInDay));
}

/** Joins the server's tiers with the store's prices. A tier without a price is omitted. */
export function buildSeatPlans(
  { tiers, status, seatCount, usedSeatCount }: BillingOverview,
  products: Pick<SeatPlan, 'productId' | 'displayPrice'>[],
): SeatPlan[] {
  function getAvailability(tier: (typeof tiers)[number]): SeatPlan['availability'] {
    if (status === 'active' && tier.seatCount === seatCount) return 'current';
    return tier.seatCount < usedSeatCount ? 'tooSmall' : 'available';
  }

  return tiers.flatMap((tier) => {
    const product = products.find(({ productId }) => productId === tier.productId);
    return product ? [{ ...tier, ...product, availability: getAvailability(tier) }] : [];
  });
}

/** Returns the smallest plan that fits the team, unless the team already has a plan. */
export function findDefaultPlan(plans: SeatPlan[]): SeatPlan | undefined {
  if (plans.some((plan) => plan.availability === 'current')) return undefined;
  return plans.find((plan) => plan.availability === 'available');
}
