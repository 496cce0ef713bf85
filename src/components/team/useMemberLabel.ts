import { useTranslation } from 'react-i18next';

import type { Member } from '@/db/schema';
import { getMemberName } from '@/domain/names';
import { useSession } from '@/hooks/useSession';

/** Returns a function that names a member, and marks the signed-in one. */
export function useMemberLabel(): (member: Pick<Member, 'id' | 'name' | 'email'>) => string {
  const { t } = useTranslation();
  const { memberId } = useSession();
  return (member) =>
    member.id === memberId ? t('team.you', { name: member.name }) : getMemberName(member);
}
