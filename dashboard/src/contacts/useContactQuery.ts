import type { paths } from '@/domain/apiSchema.generated';
import type { ApiSchemas } from '@/domain/apiTypes';
import { STAGES } from '@/domain/contacts';
import { parseSearchTerms } from '@/domain/search';

import { useUrlParams } from '../hooks/useUrlParams';

export const PAGE_SIZE = 50;
const SORT_KEYS = ['name', 'company', 'stage', 'lastCalledAt', 'createdAt'] as const;

export type ContactFilter = NonNullable<paths['/contacts/ids']['get']['parameters']['query']>;
// A response includes the fields that are optional in a request.
export type ContactRow = Required<ApiSchemas['ContactRow']>;

export interface ContactOrder {
  sort: (typeof SORT_KEYS)[number];
  isDescending: boolean;
}

/** Reads the contact table's state from the URL. */
export function useContactQuery(): {
  filter: ContactFilter;
  order: ContactOrder;
  pageIndex: number;
} {
  const [params] = useUrlParams();
  return {
    filter: {
      terms: parseSearchTerms(params.q ?? '').join(' '),
      stage: STAGES.find((stage) => stage === params.stage),
      ownerId: params.rep,
      tag: params.tag,
      importId: params.import,
    },
    order: {
      sort: SORT_KEYS.find((key) => key === params.sort) ?? 'name',
      isDescending: params.order === 'desc',
    },
    pageIndex: Math.max((Number.parseInt(params.page ?? '') || 1) - 1, 0),
  };
}
