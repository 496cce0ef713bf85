import {
  type BillingOverview,
  buildSeatPlans,
  countTrialDaysLeft,
  findDefaultPlan,
} from '../billing';

const TRIAL_END = '2027-03-08T12:00:00Z';
const TIERS = [1, 3, 5].map((seatCount) => ({ productId: `seats_${seatCount}`, seatCount }));
const PRODUCTS = TIERS.map(({ productId }) => ({ productId, displayPrice: '$1' }));
const TRIAL_OVERVIEW: BillingOverview = {
  status: 'trial',
  trialEndsAt: TRIAL_END,
  seatCount: 0,
  usedSeatCount: 3,
  subscription: null,
  tiers: TIERS,
};

test.each([
  ['2027-03-01T12:00:01Z', 7],
  ['2027-03-08T11:59:00Z', 1],
  ['2027-03-10T12:00:00Z', 0],
])('at %s the trial has %d days left', (now, expectedDayCount) => {
  expect(countTrialDaysLeft(TRIAL_END, Date.parse(now))).toBe(expectedDayCount);
});

test('the default plan is the smallest that fits the team', () => {
  expect(findDefaultPlan(buildSeatPlans(TRIAL_OVERVIEW, PRODUCTS))?.seatCount).toBe(3);
});

test('a tier that the store does not sell is omitted', () => {
  const plans = buildSeatPlans(TRIAL_OVERVIEW, PRODUCTS.slice(1));

  expect(plans.map((plan) => plan.seatCount)).toEqual([3, 5]);
});

test.each([
  ['active', 'current'],
  ['canceled', 'available'],
] as const)('the plan of a subscription with status=%s is %s', (status, expectedAvailability) => {
  const plans = buildSeatPlans({ ...TRIAL_OVERVIEW, status, seatCount: 5 }, PRODUCTS);

  expect(plans[2]?.availability).toBe(expectedAvailability);
});
