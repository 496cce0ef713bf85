import type { ApiRecord } from '@/domain/apiTypes';

import { buildSyncedFields, MEMBER_ID } from './records';

export function buildTask(fields: Partial<ApiRecord<'task'>> = {}): ApiRecord<'task'> {
  return {
    ...buildSyncedFields(),
    ownerId: MEMBER_ID,
    title: 'Send the quote',
    dueAt: '2100-01-04T15:00:00.000Z',
    ...fields,
  };
}
