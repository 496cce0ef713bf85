import type { ApiSchemas } from '@/domain/apiTypes';

import type { ServiceContext } from './context';
import type { Session } from './session';

export type SalesforceStatus = ApiSchemas['SalesforceStatus'];
export type SalesforceConnection = NonNullable<SalesforceStatus['connection']>;
export type SalesforceEnvironment = SalesforceConnection['environment'];

export function fetchSalesforceStatus({ api }: ServiceContext): Promise<SalesforceStatus> {
  return api.request('get', '/salesforce/connection');
}

/** Opens Salesforce's sign-in page in the browser, which completes the connection on the server. */
export async function openSalesforceSignIn(
  { api, gateways }: Session,
  environment: SalesforceEnvironment,
): Promise<void> {
  const { url } = await api.request('post', '/salesforce/authorizations', {
    body: { environment },
  });
  await gateways.system.openUrl(url);
}

export async function requestSalesforceSync({ api, syncEngine }: Session): Promise<void> {
  // The server can forward only the edits that this phone has already sent.
  await syncEngine.syncNow();
  await api.request('post', '/salesforce/sync');
}

export async function disconnectSalesforce({ api }: ServiceContext): Promise<void> {
  await api.request('delete', '/salesforce/connection');
}
