import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, Section } from '../common';

export function SyncRules(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('salesforce.rules')}>
      <RowGroup>
        <ListRow
          icon="swap-horizontal-outline"
          title={t('salesforce.editsTitle')}
          detail={t('salesforce.editsMessage')}
        />
        <ListRow
          icon="ban-outline"
          hue="red"
          title={t('salesforce.optOutsTitle')}
          detail={t('salesforce.optOutsMessage')}
        />
        <ListRow
          icon="shield-checkmark-outline"
          hue="green"
          title={t('salesforce.deletionsTitle')}
          detail={t('salesforce.deletionsMessage')}
        />
      </RowGroup>
    </Section>
  );
}
