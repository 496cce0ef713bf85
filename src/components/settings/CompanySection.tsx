import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCallingHoursText } from '@/hooks/useCallingHoursText';
import { useAccount } from '@/hooks/useSession';

import { ListRow, RowGroup, Section } from '../common';
import { CardPaymentsRow } from '../invoices/CardPaymentsRow';

export function CompanySection(): ReactNode {
  const { t } = useTranslation();
  const { name, salesforceConnected } = useAccount().organization;
  const callingHoursText = useCallingHoursText();
  return (
    <Section title={t('entities.organization')}>
      <RowGroup>
        <ListRow
          icon="business-outline"
          title={t('settings.companyDetails')}
          detail={name}
          onPress={() => router.push('/settings/organization')}
        />
        <ListRow
          icon="time-outline"
          hue="amber"
          title={t('settings.callingHours')}
          detail={callingHoursText}
          onPress={() => router.push('/settings/calling-hours')}
        />
        <ListRow
          icon="cloud-outline"
          hue="cyan"
          title={t('settings.salesforce')}
          detail={t(salesforceConnected ? 'settings.connected' : 'settings.notConnected')}
          onPress={() => router.push('/settings/salesforce')}
        />
        <CardPaymentsRow />
      </RowGroup>
    </Section>
  );
}
