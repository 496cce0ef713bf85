import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, EmptyState } from '../common';
import { AppProviders } from './AppProviders';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <AppProviders>
      <Column fill justify="center">
        <EmptyState
          icon="construct-outline"
          hue="amber"
          title={t('common.crashTitle')}
          message={t('common.crashMessage')}
          actions={[{ label: t('common.retry'), onPress: retry }]}
        />
      </Column>
    </AppProviders>
  );
}
