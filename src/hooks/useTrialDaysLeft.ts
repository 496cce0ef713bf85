import { countTrialDaysLeft } from '@/domain/billing';

import { useCurrentTime } from './useCurrentTime';
import { useAccount } from './useSession';
import { useSyncState } from './useSync';

/** Returns null unless the organization's trial is running. */
export function useTrialDaysLeft(): number | null {
  const { organization, isReadOnly } = useAccount();
  const nowMs = useCurrentTime().getTime() + (useSyncState()?.clockOffsetMs ?? 0);
  if (organization.billingStatus !== 'trial' || isReadOnly) return null;
  return countTrialDaysLeft(organization.trialEndsAt, nowMs);
}
