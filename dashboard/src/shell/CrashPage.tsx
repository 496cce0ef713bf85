import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoConstructOutline } from 'react-icons/io5';

import { Button } from '../components/Button';
import { EmptyState } from '../components/states';

export function CrashPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={IoConstructOutline}
      hue="amber"
      title={t('common.crashTitle')}
      message={t('errors.unknown')}
    >
      <Button variant="primary" onClick={() => location.reload()}>
        {t('common.retry')}
      </Button>
    </EmptyState>
  );
}
