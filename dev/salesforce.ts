// Drives the Salesforce stand-in from Node.
import type { ApiAccount } from './accounts';
import { getUrl } from './urls';

/** The stand-in gives each username its own org. */
export function getSalesforceOrgUrl(portBase: number, { member }: ApiAccount): string {
  return `${getUrl('standIns', portBase)}/salesforce/orgs/${member.email}`;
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
