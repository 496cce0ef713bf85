import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  EmptyState,
  Header,
  ListRow,
  Notice,
  QueryView,
  RowGroup,
  Screen,
  ScreenScroll,
  SkeletonRows,
} from '@/components/common';
import { SwitchRow } from '@/components/form';
import { useAction } from '@/hooks/useAction';
import { useServerQuery } from '@/hooks/useServerQuery';
import { useAccount } from '@/hooks/useSession';
import {
  type CardPaymentStatus,
  fetchCardPaymentStatus,
  openProcessorOnboarding,
  setCardPaymentsPaused,
} from '@/services/cardPayments';

export default function CardPaymentsScreen(): ReactNode {
  const { t } = useTranslation();
  const { cardPaymentsEnabled } = useAccount().organization;
  // The synced flag changes when the processor approves the account, which reloads the status.
  const query = useServerQuery(['cardPayments', cardPaymentsEnabled], fetchCardPaymentStatus);
  return (
    <Screen header={<Header title={t('cardPayments.title')} />}>
      <ScreenScroll refresh={{ refreshing: false, onRefresh: query.refetch }}>
        <QueryView query={query} skeleton={<SkeletonRows rowCount={3} />}>
          {(status) => <CardPaymentSetup status={status} />}
        </QueryView>
      </ScreenScroll>
    </Screen>
  );
}

function CardPaymentSetup({ status }: { status: CardPaymentStatus }): ReactNode {
  const { t } = useTranslation();
  const isAvailable = status !== 'unavailable' && status !== 'unsupported_currency';
  return (
    <>
      <Card padding={0}>
        <EmptyState
          icon={status === 'active' ? 'checkmark-circle-outline' : 'card-outline'}
          hue={status === 'active' ? 'green' : 'blue'}
          title={t(`cardPaymentTitles.${status}`)}
          message={t(`cardPaymentMessages.${status}`)}
        />
      </Card>
      {isAvailable && <AccountControls status={status} />}
      {isAvailable && (
        <RowGroup>
          <ListRow
            icon="link"
            title={t('cardPayments.linkTitle')}
            detail={t('cardPayments.linkDetail')}
          />
          <ListRow
            icon="business-outline"
            hue="green"
            title={t('cardPayments.payoutTitle')}
            detail={t('cardPayments.payoutDetail')}
          />
          <ListRow
            icon="arrow-undo-outline"
            hue="violet"
            title={t('cardPayments.refundTitle')}
            detail={t('cardPayments.refundDetail')}
          />
        </RowGroup>
      )}
    </>
  );
}

function AccountControls({ status }: { status: CardPaymentStatus }): ReactNode {
  const { t } = useTranslation();
  const { isManager, isReadOnly } = useAccount();
  const connect = useAction(openProcessorOnboarding, { refetchesServerQueries: true });
  const setPaused = useAction(setCardPaymentsPaused, { refetchesServerQueries: true });
  if (!isManager)
    return status !== 'active' && <Notice tone="info" message={t('cardPayments.askManager')} />;
  if (status === 'active' || status === 'paused') {
    return (
      <Card>
        <SwitchRow
          label={t('cardPayments.accept')}
          value={status === 'active'}
          onChange={(isOn) => setPaused.run(!isOn)}
        />
      </Card>
    );
  }
  return (
    <Button
      icon="open-outline"
      label={t(status === 'pending' ? 'cardPayments.continue' : 'cardPayments.connect')}
      isLoading={connect.isPending}
      isDisabled={isReadOnly}
      onPress={connect.run}
    />
  );
}
