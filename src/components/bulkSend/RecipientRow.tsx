import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';
import type { BulkRecipient } from '@/services/messages/bulkQueries';

import { Avatar, Card, Column, Pill, Row, Text } from '../common';
import { RECIPIENT_HUES, translateReason } from './statusText';

export function RecipientRow({ recipient }: { recipient: BulkRecipient }): ReactNode {
  const { t } = useTranslation();
  const { id, name, status, reason } = recipient;
  const address = useFormat().formatPhone(recipient.address);
  const hue = RECIPIENT_HUES[status];
  return (
    <Card padding={12} onPress={() => router.push(`/contacts/${id}`)}>
      <Row gap={12}>
        <Avatar recordId={id} name={name ?? ''} size={40} />
        <Column fill gap={2}>
          <Row justify="space-between" wrap style={{ columnGap: 8 }}>
            <Text weight="semibold" numberOfLines={1}>
              {name || address}
            </Text>
            <Pill hue={hue} label={t(`recipientStatuses.${status}`)} />
          </Row>
          {name ? (
            <Text variant="secondary" color="textSecondary" numberOfLines={1}>
              {address}
            </Text>
          ) : null}
          {reason ? (
            <Text variant="secondary" color={hue}>
              {translateReason(t, reason)}
            </Text>
          ) : null}
        </Column>
      </Row>
    </Card>
  );
}
