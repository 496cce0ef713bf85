import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/domain/errors';
import { useGateways } from '@/hooks/useGateways';
import { translateError } from '@/i18n/messages';

import { EmptyState } from '../common';

export function PositionError({ error, onRetry }: { error: Error; onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  const { system } = useGateways();
  const retry = { label: t('common.retry'), onPress: onRetry };
  const openSettings = { label: t('common.openSettings'), onPress: system.openSettings };
  return (
    <EmptyState
      icon="navigate-circle-outline"
      hue="amber"
      title={t('location.unavailableTitle')}
      message={translateError(t, error)}
      actions={getErrorCode(error) === 'location_denied' ? [openSettings, retry] : [retry]}
    />
  );
}
