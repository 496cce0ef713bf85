import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getFullName } from '@/domain/contacts';
import { useFormat } from '@/hooks/useFormat';
import type { SalesforceConnection } from '@/services/salesforce';

import { Avatar, ListRow, RowGroup, Section, Text } from '../common';

export function RecordErrors({ connection }: { connection: SalesforceConnection }): ReactNode {
  const { t } = useTranslation();
  const { formatContactName } = useFormat();
  return (
    <Section title={t('salesforce.refusedTitle', { count: connection.recordErrorCount })}>
      <Text variant="secondary" color="textSecondary">
        {t('salesforce.refusedMessage')}
      </Text>
      <RowGroup>
        {connection.recordErrors.map((recordError) => (
          <ListRow
            key={recordError.contactId}
            leading={
              <Avatar recordId={recordError.contactId} name={getFullName(recordError)} size={40} />
            }
            title={formatContactName(recordError)}
            detail={recordError.errorMessage}
            onPress={() => router.push(`/contacts/${recordError.contactId}`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
