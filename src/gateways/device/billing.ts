import type { BillingGateway } from '../billing';

export const storeBilling: BillingGateway = {};
