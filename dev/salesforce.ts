// Drives the Salesforce stand-in from Node.
import type { ApiAccount } from './accounts';
import { getUrl } from './urls';

/** The stand-in gives each username its own org. */
export function getSalesforceOrgUrl(portBase: number, { member }: ApiAccount): string {
  return `${getUrl('standIns', portBase)}/salesforce/orgs/${member.email}`;
}

/** Allows access in the stand-in. Submitting the returned URL connects and starts a sync. */
export async function authorizeSalesforce({ api, member }: ApiAccount): Promise<string> {
  const { url } = await api.request('post', '/salesforce/authorizations', {
    body: { environment: 'production' },
  });
  return submitForm(url, { username: member.email, decision: 'allow' });
}

/** Submits a form, and returns the address that it redirects to. */
export async function submitForm(
  url: string,
  fields: Record<string, string> = {},
): Promise<string> {
  const body = new URLSearchParams(fields);
  const response = await fetch(url, { method: 'POST', body, redirect: 'manual' });
  if (response.status >= 400) throw new Error(`url=${url} returned status=${response.status}`);
  return response.headers.get('Location') ?? url;
}
