import { useTranslation } from 'react-i18next';

import type { Member } from '@/db/schema';
import { isCurrentMember, type TeamMember } from '@/domain/team';
import { assignContacts, type Assignment } from '@/services/assignment';
import { fetchTeamMembers } from '@/services/team';

import { showToast } from './toast';
import { type ActionHandle, useAction } from './useAction';
import { type ReportQuery, useCachedReport } from './useCachedReport';
import { useMembers } from './useMembers';
import { useSession } from './useSession';

/** Every member with their figures for the last 30 days. Only a manager can request it. */
export function useTeamOverview(): ReportQuery<TeamMember[]> {
  return useCachedReport(['team'], 'month', fetchTeamMembers);
}

export function useCurrentMembers(): Member[] {
  return useMembers().filter(isCurrentMember);
}

export function useManagers(): Member[] {
  return useCurrentMembers().filter((member) => member.role === 'manager');
}

export function useAssignment(onAssigned: () => void): ActionHandle<Assignment> {
  const { t } = useTranslation();
  const { gateways } = useSession();
  return useAction(assignContacts, {
    onSuccess({ assignedCount, skippedCount }) {
      if (skippedCount > 0) {
        showToast('info', t('assignment.partial', { assignedCount, count: skippedCount }));
      } else {
        gateways.system.playSuccessHaptic();
        showToast('success', t('assignment.assigned', { count: assignedCount }));
      }
      onAssigned();
    },
  });
}
