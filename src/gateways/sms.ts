export type SmsGateway = object;
