import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGatewayPermission } from '@/hooks/useGatewayPermission';
import { useGateways } from '@/hooks/useGateways';

import { Button, Notice } from '../common';

export function NotificationNotice(): ReactNode {
  const { t } = useTranslation();
  const { system } = useGateways();
  const { status, requestPermission } = useGatewayPermission('notifications');
  const action =
    status === 'denied'
      ? { label: t('common.openSettings'), onPress: system.openSettings }
      : { label: t('reminders.turnOn'), onPress: requestPermission };
  return (
    <Notice tone="warning" title={t('reminders.offTitle')} message={t('reminders.offMessage')}>
      <Button variant="outline" {...action} />
    </Notice>
  );
}
