import type { Member } from '@/db/schema';
import { listMembers } from '@/services/account';

import { useLocalQuery } from './useLocalQuery';

const NO_MEMBERS: Member[] = [];

/** Every member of the organization, including invited and removed ones. */
export function useMembers(): Member[] {
  return useLocalQuery(['members'], listMembers).data ?? NO_MEMBERS;
}
