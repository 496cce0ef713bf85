import type { UseQueryResult } from '@tanstack/react-query';

import type { ContactList } from '@/db/schema';
import { listTags } from '@/services/listCriteria';
import { findContactList, listContactLists } from '@/services/lists';

import { useLocalQuery } from './useLocalQuery';

export function useContactLists(): UseQueryResult<ContactList[]> {
  return useLocalQuery(['contactLists'], listContactLists);
}

export function useContactList(listId: string | null): UseQueryResult<ContactList | null> {
  return useLocalQuery(['contactList', listId], async (db) =>
    listId ? findContactList(db, listId) : null,
  );
}

/** The tags in use, most frequent first. */
export function useTags(): string[] {
  return useLocalQuery(['tags'], listTags).data ?? [];
}
