import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/hooks/toast';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useGateways } from '@/hooks/useGateways';
import { createFormatters } from '@/i18n/formatters';
import { translateError } from '@/i18n/messages';
import type { UnsentRecord } from '@/services/unsentRecords';
import { clearUnsentRecords, useFormerSessionsStore } from '@/stores/formerSessions';

import { Button, Column, ConfirmDialog, ListRow, Notice, RowGroup, Text } from '../common';

const MAX_VISIBLE_RECORDS = 3;

/** The payments and opt-outs that a former member's phone could not send. */
export function UnsentRecordsNotice(): ReactNode {
  const { t, i18n } = useTranslation();
  const { system } = useGateways();
  const deleteDialog = useDisclosure();
  const records = useFormerSessionsStore((state) => state.unsentRecords);
  const hiddenCount = records.length - MAX_VISIBLE_RECORDS;

  function describeRecord({ at, details, payment, country, currency }: UnsentRecord): {
    title: string;
    detail: string;
  } {
    const formatters = createFormatters(t, i18n.language, country, currency);
    return {
      title: payment
        ? `${formatters.formatMoney(payment.amountMinor)} · ${t(`paymentMethods.${payment.method}`)}`
        : t('contacts.doNotCall'),
      detail: [...details, formatters.formatDateWithYear(at)].filter(Boolean).join(' · '),
    };
  }

  function shareRecords(): void {
    const entries = records.map(describeRecord).map(({ title, detail }) => `${title}\n${detail}`);
    system
      .shareText([t('unsentRecords.shareHeading'), ...entries].join('\n\n'))
      .catch((error: unknown) => showToast('error', translateError(t, error)));
  }

  if (records.length === 0) return null;
  return (
    <Notice tone="warning" title={t('unsentRecords.title')} message={t('unsentRecords.message')}>
      <RowGroup>
        {records.slice(0, MAX_VISIBLE_RECORDS).map((record) => (
          <ListRow key={record.id} {...describeRecord(record)} />
        ))}
      </RowGroup>
      {hiddenCount > 0 && (
        <Text variant="secondary" color="textSecondary" align="center">
          {t('unsentRecords.more', { count: hiddenCount })}
        </Text>
      )}
      <Column>
        <Button icon="share-outline" label={t('unsentRecords.share')} onPress={shareRecords} />
        <Button
          variant="dangerLink"
          label={t('unsentRecords.delete')}
          onPress={deleteDialog.open}
        />
      </Column>
      <ConfirmDialog
        isOpen={deleteDialog.isOpen}
        title={t('unsentRecords.deleteTitle')}
        message={t('unsentRecords.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={clearUnsentRecords}
        onClose={deleteDialog.close}
      />
    </Notice>
  );
}
