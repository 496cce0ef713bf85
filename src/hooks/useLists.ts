import type { UseQueryResult } from '@tanstack/react-query';

import { type ContactListWithCount, listContactLists } from '@/services/lists';

import { useLocalQuery } from './useLocalQuery';

export function useContactLists(): UseQueryResult<ContactListWithCount[]> {
  return useLocalQuery(['contactLists'], listContactLists);
}
