import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getMemberName } from '@/domain/names';
import { useAction } from '@/hooks/useAction';
import { useAccount } from '@/hooks/useSession';
import { usePullToRefresh } from '@/hooks/useSync';
import { useManagers } from '@/hooks/useTeam';

import {
  Avatar,
  Header,
  IconButton,
  ListRow,
  RowGroup,
  Screen,
  ScreenScroll,
  Section,
  Text,
} from '../common';
import { BillingStatusCard } from './BillingStatusCard';

export function RepBilling(): ReactNode {
  const { t } = useTranslation();
  const { organization, isReadOnly } = useAccount();
  const managers = useManagers();
  const refresh = usePullToRefresh();
  const composeEmail = useAction(({ gateways }, email: string) =>
    gateways.system.openUrl(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`),
  );
  return (
    <Screen
      header={<Header title={t('modules.billing')} subtitle={organization.name} />}
      hasStatusBanner={false}
    >
      <ScreenScroll refresh={refresh}>
        <BillingStatusCard />
        <Section title={t('billing.managersTitle')}>
          <Text color="textSecondary">
            {t(isReadOnly ? 'billing.askManager' : 'billing.managerPays')}
          </Text>
          <RowGroup>
            {managers.map((manager) => (
              <ListRow
                key={manager.id}
                leading={<Avatar recordId={manager.id} name={manager.name} />}
                title={getMemberName(manager)}
                detail={t('roles.manager')}
                trailing={
                  <IconButton
                    icon="mail-outline"
                    hue="blue"
                    label={t('billing.emailManager', { name: getMemberName(manager) })}
                    onPress={() => composeEmail.run(manager.email)}
                  />
                }
              />
            ))}
          </RowGroup>
        </Section>
      </ScreenScroll>
    </Screen>
  );
}
