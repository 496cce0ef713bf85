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

/** Invites a rep to the organization of `manager`, signs them in and sets their name. */
export async function createRepAccount(
  portBase: number,
  manager: ApiAccount,
  name: string,
): Promise<ApiAccount> {
  const email = createUniqueEmail();
  await manager.api.request('post', '/team/invitations', { body: { email } });
  const rep = await signInThroughApi(portBase, email);
  const op = {
    id: randomUUID(),
    entity: 'member',
    recordId: rep.member.id,
    op: 'upsert',
    payload: { name },
    updatedAt: new Date().toISOString(),
  } as const;
  await rep.api.request('post', '/sync/ops', { body: { ops: [op] } });
  return { ...rep, member: { ...rep.member, name } };
}
