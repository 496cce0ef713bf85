export type BillingGateway = object;
