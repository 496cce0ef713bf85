import { createApiClient } from '@/services/api/client';

import { type ApiAccount, signInThroughApi } from '../../dev/accounts';
import { TEST_LOGINS } from '../../dev/testLogins';
import { API_URL, PORT_BASE } from '../support/environment';

/** Signs in once for all workers, because requests for a sign-in code are rate-limited. */
export default async function signInDemoAccounts() {
  process.env.DEMO_ACCOUNTS ??= JSON.stringify({
    manager: await signInThroughApi(PORT_BASE, TEST_LOGINS.manager.email),
    rep: await signInThroughApi(PORT_BASE, TEST_LOGINS.rep.email),
  });
}

export function getDemoAccount(role: 'manager' | 'rep'): ApiAccount {
  const account = JSON.parse(process.env.DEMO_ACCOUNTS)[role];
  return { ...account, api: createApiClient({ baseURL: API_URL }, account.token) };
}
