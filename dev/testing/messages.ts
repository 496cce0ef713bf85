import type { ApiRecord, PullResponse } from '@/domain/apiTypes';
import type { BulkSelection } from '@/services/messages/bulkPreview';

import { buildSyncedFields, MEMBER_ID, PAST_TIMESTAMP } from './records';

export function buildTemplate(fields: Partial<ApiRecord<'template'>> = {}): ApiRecord<'template'> {
  return {
    ...buildSyncedFields(),
    name: 'Intro',
    channel: 'sms',
    body: 'Hi {{firstName}}',
    createdBy: MEMBER_ID,
    ...fields,
  };
}

/** Builds a template and a static list that holds `contacts`. */
export function buildBulkFixture(
  contacts: ApiRecord<'contact'>[],
  templateFields?: Partial<ApiRecord<'template'>>,
): { selection: BulkSelection; records: PullResponse['records'] } {
  const template = buildTemplate(templateFields);
  const list = {
    ...buildSyncedFields(),
    name: 'Renewals',
    createdBy: MEMBER_ID,
    createdAt: PAST_TIMESTAMP,
  };
  return {
    selection: { listId: list.id, templateId: template.id },
    records: {
      contact: contacts,
      template: [template],
      contactList: [{ ...list, kind: 'static' }],
      listMembership: contacts.map(({ id }) => ({
        ...buildSyncedFields(),
        listId: list.id,
        contactId: id,
      })),
    },
  };
}
