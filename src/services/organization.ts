import { organizationEntity } from '@/db/schema';
import type { ApiSchemas, Language, OpPayload } from '@/domain/apiTypes';

import type { ServiceContext } from './context';
import { commitAction } from './sync/action';

export function updateOrganization(
  context: ServiceContext,
  fields: OpPayload<'organization'>,
): Promise<void> {
  return commitAction(context, (action) => {
    const changedFields = action.updateRecord(
      organizationEntity,
      action.account.organization,
      fields,
    );
    if (changedFields.length > 0) {
      action.logActivity({ type: 'edit', meta: { event: 'organizationEdited' } });
    }
  });
}

export function fetchTimeZones(
  { api }: ServiceContext,
  locale: Language,
): Promise<ApiSchemas['TimeZoneList']> {
  return api.request('get', '/time-zones', { query: { locale } });
}
