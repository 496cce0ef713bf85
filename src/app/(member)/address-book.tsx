import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AddressBookBrowser } from '@/components/addressBook/AddressBookBrowser';
import { EmptyState, Header, QueryView, Screen, ScreenScroll } from '@/components/common';
import { hasAccess } from '@/gateways/permissionGateway';
import { useGatewayPermission } from '@/hooks/useGatewayPermission';
import { useGateways } from '@/hooks/useGateways';

export default function AddressBookScreen(): ReactNode {
  const { t } = useTranslation();
  const { system } = useGateways();
  const { query, status, requestPermission } = useGatewayPermission('addressBook');
  if (hasAccess(status)) return <AddressBookBrowser isLimited={status === 'limited'} />;
  return (
    <Screen header={<Header title={t('settings.addressBook')} />}>
      <ScreenScroll>
        <QueryView query={query}>
          {() =>
            status === 'denied' ? (
              <EmptyState
                icon="lock-closed-outline"
                hue="amber"
                title={t('addressBook.deniedTitle')}
                message={t('addressBook.deniedMessage')}
                actions={[{ label: t('common.openSettings'), onPress: system.openSettings }]}
              />
            ) : (
              <EmptyState
                icon="book-outline"
                hue="cyan"
                title={t('addressBook.introTitle')}
                message={t('addressBook.introMessage')}
                actions={[{ label: t('addressBook.continue'), onPress: requestPermission }]}
              />
            )
          }
        </QueryView>
      </ScreenScroll>
    </Screen>
  );
}
