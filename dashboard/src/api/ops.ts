// The dashboard edits synced records with the same ops as a phone.
import type { EntityName, OpBody, OpPayload } from '@/domain/apiTypes';
import type { ActivityDraft } from '@/domain/contactActivities';
import { AppError } from '@/domain/errors';

import { api } from './client';

// The server clamps updatedAt to its own time, so this makes the browser's clock irrelevant.
const SERVER_TIME = '2199-01-01T00:00:00.000Z';

export function buildOp<Name extends EntityName>(
  entity: Name,
  recordId: string,
  payload: OpPayload<Name>,
): OpBody {
  return {
    id: crypto.randomUUID(),
    entity,
    recordId,
    op: 'upsert',
    payload,
    updatedAt: SERVER_TIME,
  } as OpBody;
}

export function buildActivityOp(activity: ActivityDraft): OpBody {
  return buildOp('activity', crypto.randomUUID(), { ...activity, at: new Date().toISOString() });
}

export async function pushOps(ops: OpBody[]): Promise<void> {
  const { results } = await api.request('post', '/sync/ops', { body: { ops } });
  const rejection = results.find((result) => result.status >= 400);
  if (rejection)
    throw new AppError(rejection.code, rejection.message ?? `status=${rejection.status}`);
}
