import type { BillingGateway } from '@/gateways/billing';

export const fakeBilling: BillingGateway = {};

export function FakeStoreSheet(): null {
  return null;
}
