import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { EntityName, OpPayload } from '@/domain/apiTypes';

import type { ApiAccount } from '../../dev/accounts';

/** Creates or edits a record on the server, as another device would. Returns its id. */
export async function pushRecord<Name extends EntityName>(
  account: ApiAccount,
  entity: Name,
  payload: OpPayload<Name>,
  recordId: string = randomUUID(),
) {
  const op = {
    id: randomUUID(),
    entity,
    recordId,
    op: 'upsert',
    payload,
    updatedAt: new Date().toISOString(),
  };
  const { results } = await account.api.request('post', '/sync/ops', { body: { ops: [op] } });
  expect(results[0]).toMatchObject({ code: 'applied', message: null });
  return recordId;
}

export function pushContact(account: ApiAccount, fields: OpPayload<'contact'> = {}) {
  const defaults = { firstName: 'Maya', lastName: 'Alvarez', phones: ['+15125550142'] };
  return pushRecord(account, 'contact', {
    ...defaults,
    createdAt: new Date().toISOString(),
    ...fields,
  });
}

export async function pushStaticList(account: ApiAccount, name: string, contactIds: string[]) {
  const listId = await pushRecord(account, 'contactList', {
    name,
    kind: 'static',
    createdAt: new Date().toISOString(),
  });
  for (const contactId of contactIds)
    await pushRecord(account, 'listMembership', { listId, contactId });
  return listId;
}

export async function pullRecords<Name extends EntityName>(account: ApiAccount, entity: Name) {
  const page = await account.api.request('get', '/sync', { query: { limit: 5000 } });
  return page.records[entity] ?? [];
}
