import type { SmsGateway } from '@/gateways/sms';

export const fakeSms: SmsGateway = {};

export function FakeSmsComposer(): null {
  return null;
}
