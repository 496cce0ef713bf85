import { memberEntity } from '@/db/schema';
import type { OpPayload } from '@/domain/apiTypes';

import type { ServiceContext } from './context';
import { commitAction } from './sync/action';

export function updateProfile(context: ServiceContext, fields: OpPayload<'member'>): Promise<void> {
  return commitAction(
    context,
    (action) => {
      action.updateRecord(memberEntity, action.account.member, fields);
    },
    { isAllowedWhenReadOnly: true },
  );
}
