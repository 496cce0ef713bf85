import type { ApiSchemas } from '@/domain/apiTypes';

import type { ServiceContext } from './context';
import type { Session } from './session';

export type CardPaymentStatus = ApiSchemas['CardPaymentSetup']['status'];

export async function fetchCardPaymentStatus({ api }: ServiceContext): Promise<CardPaymentStatus> {
  return (await api.request('get', '/card-payments')).status;
}

export async function openProcessorOnboarding({ api, gateways }: Session): Promise<void> {
  const { url } = await api.request('post', '/card-payments/onboarding-link');
  await gateways.system.openUrl(url);
}

export async function setCardPaymentsPaused(
  { api }: ServiceContext,
  isPaused: boolean,
): Promise<void> {
  await api.request('put', '/card-payments', { body: { isPaused } });
}
