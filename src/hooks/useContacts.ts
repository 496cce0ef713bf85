import type { UseQueryResult } from '@tanstack/react-query';

import type { Stage } from '@/domain/apiTypes';
import {
  type ContactFilter,
  type ContactWithStatus,
  countContactsByStage,
  findContact,
  searchContacts,
} from '@/services/contactQueries';

import { type PagedQuery, useLocalQuery, usePagedLocalQuery } from './useLocalQuery';

export function useContact(contactId: string | null): UseQueryResult<ContactWithStatus | null> {
  return useLocalQuery(['contact', contactId], async (db) =>
    contactId ? findContact(db, contactId) : null,
  );
}

export function useContactSearch(filter: ContactFilter): PagedQuery<ContactWithStatus> {
  return usePagedLocalQuery(['contacts', filter], (db, limit) => searchContacts(db, filter, limit));
}

export function useStageCounts(
  filter: Omit<ContactFilter, 'stage'>,
): Record<Stage, number> | undefined {
  return useLocalQuery(['stageCounts', filter], (db) => countContactsByStage(db, filter), {
    keepsPreviousData: true,
  }).data;
}
