import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useFormat } from '@/hooks/useFormat';
import { getActivityTitle } from '@/i18n/activityText';
import { translateErrorCode } from '@/i18n/messages';
import {
  discardFailedAction,
  type FailedAction,
  retryFailedAction,
} from '@/services/sync/failedOps';

import { Button, Card, Column, ConfirmDialog, Notice, Row, Text } from '../common';

// Payload fields that hold text the user typed, which Discard would otherwise remove unseen.
const TYPED_TEXT_FIELDS = [
  'name',
  'title',
  'firstName',
  'lastName',
  'company',
  'phones',
  'email',
  'address',
  'city',
  'notes',
  'note',
  'body',
];

export function FailedActionCard({ failedAction }: { failedAction: FailedAction }): ReactNode {
  const { t } = useTranslation();
  const { formatContactName, formatDateTime } = useFormat();
  const retryAction = useAction(retryFailedAction);
  const discardAction = useAction(discardFailedAction);
  const discardDialog = useDisclosure();
  const { id, op, activity, contact } = failedAction;

  const record = t(`entities.${op.entity}`, { defaultValue: t('sync.record') });
  const title = activity
    ? getActivityTitle(t, activity)
    : t(`sync.${op.isCreate ? 'create' : op.op}Op`, { record });
  const detail = [contact && formatContactName(contact), formatDateTime(op.updatedAt)]
    .filter(Boolean)
    .join(' · ');
  const typedText = [activity?.meta?.note, ...TYPED_TEXT_FIELDS.map((name) => op.payload[name])]
    .flat()
    .filter(Boolean)
    .join('\n');
  return (
    <Card>
      <Column>
        <Text weight="semibold">{title}</Text>
        <Text variant="secondary" color="textSecondary">
          {detail}
        </Text>
      </Column>
      {typedText !== '' && <Text selectable>{typedText}</Text>}
      <Notice tone="error" message={translateErrorCode(t, op.errorCode ?? 'unknown')} />
      <Row gap={8}>
        <Button variant="outline" label={t('common.discard')} fill onPress={discardDialog.open} />
        <Button label={t('common.retry')} fill onPress={() => retryAction.run(id)} />
      </Row>
      <ConfirmDialog
        isOpen={discardDialog.isOpen}
        title={t('sync.discardTitle')}
        message={t('sync.discardMessage')}
        confirmLabel={t('common.discard')}
        onConfirm={() => discardAction.run(id)}
        onClose={discardDialog.close}
      />
    </Card>
  );
}
