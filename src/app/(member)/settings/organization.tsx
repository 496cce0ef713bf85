import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Header, Screen, ScreenScroll } from '@/components/common';
import { OrganizationForm } from '@/components/settings/OrganizationForm';
import { useAccount } from '@/hooks/useSession';

export default function OrganizationScreen(): ReactNode {
  const { t } = useTranslation();
  if (useAccount().isManager) return <OrganizationForm />;
  return (
    <Screen header={<Header title={t('settings.companyDetails')} />}>
      <ScreenScroll>
        <EmptyState
          icon="lock-closed-outline"
          hue="slate"
          title={t('organization.managersOnlyTitle')}
          message={t('organization.managersOnlyMessage')}
          actions={[{ label: t('common.goBack'), onPress: router.back }]}
        />
      </ScreenScroll>
    </Screen>
  );
}
