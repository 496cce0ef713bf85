import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/hooks/useSession';
import { useTrialDaysLeft } from '@/hooks/useTrialDaysLeft';

import { ListRow, RowGroup } from '../common';

const WARNING_DAY_COUNT = 2;

/** A manager sees it throughout the trial, and a rep only near its end. */
export function TrialNotice(): ReactNode {
  const { t } = useTranslation();
  const { isManager } = useAccount();
  const daysLeft = useTrialDaysLeft();
  if (daysLeft === null) return null;
  const isEnding = daysLeft <= WARNING_DAY_COUNT;
  return (
    (isManager || isEnding) && (
      <RowGroup>
        <ListRow
          icon="hourglass-outline"
          hue={isEnding ? 'amber' : 'blue'}
          title={t('billing.trialDaysLeft', { count: daysLeft })}
          detail={t(isManager ? 'billing.trialManagerHint' : 'billing.trialRepHint')}
          onPress={() => router.push('/billing')}
        />
      </RowGroup>
    )
  );
}
