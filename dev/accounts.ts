// Creates accounts on a running dev backend, for end-to-end tests and benchmarks.
import { randomUUID } from 'node:crypto';

import type { ApiSchemas } from '@/domain/apiTypes';
import { type ApiClient, createApiClient } from '@/services/api/client';

import { fetchSignInCode } from './mailbox';
import { getUrl } from './urls';

export type ApiAccount = ApiSchemas['VerifyResponse'] & { api: ApiClient };

export function createUniqueEmail(): string {
  return `${randomUUID()}@acme.example`;
}

export async function signInThroughApi(portBase: number, email: string): Promise<ApiAccount> {
  const httpConfig = { baseURL: getUrl('api', portBase) };
  const anonymousApi = createApiClient(httpConfig);
  await anonymousApi.request('post', '/auth/request-code', { body: { email } });
  const code = await fetchSignInCode(getUrl('standIns', portBase), email);
  const account = await anonymousApi.request('post', '/auth/verify', { body: { email, code } });
  return { ...account, api: createApiClient(httpConfig, account.token) };
}

/** Creates an onboarded, empty organization and returns its manager. */
export async function createManagerAccount(
  portBase: number,
  profile: Partial<ApiSchemas['OnboardingRequest']> = {},
): Promise<ApiAccount> {
  const manager = await signInThroughApi(portBase, createUniqueEmail());
  const account = await manager.api.request('post', '/onboarding', {
    body: {
      memberName: 'Dana Whitfield',
      name: 'Acme Sales',
      country: 'US',
      currency: 'USD',
      timeZone: 'America/Chicago',
      industry: 'other',
      ...profile,
    },
  });
  return { ...manager, ...account };
}
