import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BillingOverview } from '@/domain/billing';
import { useFormat } from '@/hooks/useFormat';
import { useAccount } from '@/hooks/useSession';
import { useQueueCounts } from '@/hooks/useSync';
import { useCurrentMembers } from '@/hooks/useTeam';
import { useTrialDaysLeft } from '@/hooks/useTrialDaysLeft';
import { useTheme } from '@/theme/useTheme';

import { Card, Column, Icon, type IconName, Notice, Row, Text } from '../common';

/** Everything but the renewal date comes from synced records, so the card works offline. */
export function BillingStatusCard({
  subscription,
}: Partial<Pick<BillingOverview, 'subscription'>>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormat();
  const { organization, isReadOnly, isManager } = useAccount();
  const { billingStatus, seatCount, trialEndsAt } = organization;
  const trialDaysLeft = useTrialDaysLeft();
  const usedCount = useCurrentMembers().length;
  const { pending } = useQueueCounts();
  const isActive = billingStatus === 'active';

  function getHeadline(): string {
    if (trialDaysLeft !== null) return t('billing.daysLeft', { count: trialDaysLeft });
    if (isActive) return t('billing.seats', { count: seatCount });
    if (billingStatus === 'canceled') return t('billing.subscriptionEnded');
    return t(seatCount === 0 ? 'billing.trialEnded' : 'billing.paymentFailed');
  }

  return (
    <>
      <Card padding={20} style={{ backgroundColor: colors.primary, borderColor: colors.primary }}>
        <Column>
          <Text variant="secondary" weight="semibold" color="onFill">
            {t(isReadOnly ? 'billing.readOnly' : isActive ? 'billing.active' : 'billing.trial')}
          </Text>
          <Text role="heading" variant="display" color="onFill" maxFontSizeMultiplier={1.4}>
            {getHeadline()}
          </Text>
        </Column>
        <Column gap={4}>
          {usedCount > 0 && (
            <StatusLine
              icon="people-outline"
              text={
                isActive
                  ? t('billing.seatsUsed', { usedCount, count: seatCount })
                  : t('billing.seatsNeeded', { count: usedCount })
              }
            />
          )}
          {trialDaysLeft !== null && (
            <StatusLine
              icon="calendar-outline"
              text={t('billing.endsOn', { date: formatDate(trialEndsAt) })}
            />
          )}
          {isActive && subscription && (
            <StatusLine
              icon="calendar-outline"
              text={t(subscription.willRenew ? 'billing.renewsOn' : 'billing.endsOn', {
                date: formatDate(subscription.expiresAt),
              })}
            />
          )}
        </Column>
      </Card>
      {isReadOnly && (
        <Notice
          tone="warning"
          title={pending > 0 ? t('sync.unsynced', { count: pending }) : undefined}
          message={t('billing.readOnlyMessage')}
        />
      )}
      {isManager && isActive && usedCount > seatCount && (
        <Notice tone="warning" message={t('billing.overSeatLimit')} />
      )}
    </>
  );
}

function StatusLine({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <Row gap={8}>
      <Icon name={icon} size={18} color="onFill" />
      <Text color="onFill">{text}</Text>
    </Row>
  );
}
