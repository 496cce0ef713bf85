import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getFullName } from '@/domain/contacts';
import { showToast } from '@/hooks/toast';
import { useFormat } from '@/hooks/useFormat';
import { useAccount } from '@/hooks/useSession';
import { canRemoveDncEntry } from '@/services/dnc';
import type { DncListRow } from '@/services/dncList';

import { Card, Column, IconButton, IconTile, Row, Text } from '../common';

interface DncEntryRowProps {
  entry: DncListRow;
  onRemove(phone: string): void;
}

export function DncEntryRow({ entry, onRemove }: DncEntryRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatPhone } = useFormat();
  const account = useAccount();
  const phone = formatPhone(entry.phone);
  return (
    <Card padding={12} style={{ paddingEnd: 4 }}>
      <Row gap={12}>
        <IconTile icon="ban-outline" hue="red" />
        <Column fill>
          <Row wrap align="baseline" style={{ columnGap: 8 }}>
            <Text weight="semibold" selectable>
              {phone}
            </Text>
            {entry.contact && (
              <Text variant="secondary" numberOfLines={1}>
                {getFullName(entry.contact)}
              </Text>
            )}
          </Row>
          {entry.reason !== '' && (
            <Text variant="secondary" color="textSecondary">
              {entry.reason}
            </Text>
          )}
          <Text variant="caption" color="textMuted" style={{ marginTop: 2 }}>
            {t('dnc.authorAndDate', { name: entry.authorName, date: formatDate(entry.addedAt) })}
          </Text>
        </Column>
        {canRemoveDncEntry(account, entry) ? (
          <IconButton
            icon="trash-outline"
            label={t('dnc.remove', { phone })}
            isDisabled={account.isReadOnly}
            onPress={() => onRemove(entry.phone)}
          />
        ) : (
          <IconButton
            icon="lock-closed-outline"
            color="textMuted"
            label={t('dnc.locked', { phone })}
            onPress={() => showToast('info', t('errors.dnc_entry_locked'))}
          />
        )}
      </Row>
    </Card>
  );
}
