import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/hooks/useSession';

import { ListRow } from '../common';

export function CardPaymentsRow(): ReactNode {
  const { t } = useTranslation();
  const { cardPaymentsEnabled } = useAccount().organization;
  return (
    <ListRow
      icon="card-outline"
      hue="green"
      title={t('cardPayments.title')}
      detail={t(cardPaymentsEnabled ? 'cardPayments.on' : 'cardPayments.off')}
      onPress={() => router.push('/settings/card-payments')}
    />
  );
}
