import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/hooks/toast';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { removeDncNumber } from '@/services/dncList';

import { ConfirmDialog } from '../common';

export function RemoveDncDialog({ phone, onClose }: { phone: string; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { formatPhone } = useFormat();
  const removeNumber = useAction(removeDncNumber, {
    onSuccess(isUnlisted) {
      if (isUnlisted) showToast('success', t('activityEvents.dncRemoved'));
      else showToast('info', t('dnc.stillListed'));
    },
  });
  return (
    <ConfirmDialog
      isOpen
      title={t('contacts.allowCallsTitle', { name: formatPhone(phone) })}
      message={t('dnc.removeMessage')}
      confirmLabel={t('contacts.allowCalls')}
      onConfirm={() => removeNumber.run(phone)}
      onClose={onClose}
    />
  );
}
