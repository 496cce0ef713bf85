import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/useAction';
import { useAccount } from '@/hooks/useSession';
import { openSalesforceSignIn } from '@/services/salesforce';

import { type ButtonProps, Card, EmptyState, Notice } from '../common';
import { SyncRules } from './SyncRules';

export function ConnectPrompt({ isConfigured }: { isConfigured: boolean }): ReactNode {
  const { t } = useTranslation();
  const { isReadOnly } = useAccount();
  const signIn = useAction(openSalesforceSignIn);
  const actions: ButtonProps[] = [
    {
      label: t('salesforce.connect'),
      isLoading: signIn.isPending,
      isDisabled: isReadOnly,
      onPress: () => signIn.run('production'),
    },
    {
      label: t('salesforce.connectSandbox'),
      isDisabled: isReadOnly,
      onPress: () => signIn.run('sandbox'),
    },
  ];
  return (
    <>
      {!isConfigured && <Notice tone="info" message={t('errors.salesforce_not_configured')} />}
      <Card padding={0}>
        <EmptyState
          icon="cloud-outline"
          hue="cyan"
          title={t('salesforce.introTitle')}
          message={t('salesforce.introMessage')}
          actions={isConfigured ? actions : []}
        />
      </Card>
      <SyncRules />
    </>
  );
}
