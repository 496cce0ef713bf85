// Client of the store stand-ins, for the fake BillingGateway, the dev panel and end-to-end tests.
import { AppError } from '@/domain/errors';

export async function postToStores(
  standInsUrl: string,
  path: string,
  body: object = {},
): Promise<Response> {
  const response = await fetch(`${standInsUrl}/stores${path}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new AppError('store_failed', `path=${path} status=${response.status}`);
  return response;
}

export async function endTrial(standInsUrl: string, organizationId: string): Promise<void> {
  await postToStores(standInsUrl, `/trials/${organizationId}/end`);
}

export async function expirePurchase(standInsUrl: string, purchaseId: string): Promise<void> {
  await postToStores(standInsUrl, '/purchases', { id: purchaseId, state: 'expired' });
  await postToStores(standInsUrl, `/purchases/${purchaseId}/notify`);
}
