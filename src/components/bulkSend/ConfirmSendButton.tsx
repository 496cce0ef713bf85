import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useServerQuery } from '@/hooks/useServerQuery';
import { useAccount } from '@/hooks/useSession';
import type { BulkPreview, BulkSelection } from '@/services/messages/bulkPreview';
import { startBulkSend } from '@/services/messages/bulkSends';
import { fetchEmailQuota } from '@/services/messages/emails';

import { Button, Notice, Sheet, Text } from '../common';
import { ChannelIcon } from '../messages/ChannelIcon';

interface ConfirmSendButtonProps {
  selection: BulkSelection | null;
  preview: BulkPreview | null;
}

export function ConfirmSendButton({ selection, preview }: ConfirmSendButtonProps): ReactNode {
  const { t } = useTranslation();
  const { organization, isReadOnly } = useAccount();
  const sheet = useDisclosure();
  // The sheet accepts taps while it closes, and a second one would repeat the whole send.
  const [isStarted, setIsStarted] = useState(false);
  const startSend = useAction(startBulkSend, {
    onSuccess(bulkSendId) {
      setIsStarted(true);
      sheet.close();
      router.replace(`/bulk-send/${bulkSendId}?start=true`);
    },
  });
  if (!selection || !preview?.recipientCount) {
    return <Button icon="send" label={t('bulkSend.send')} isDisabled onPress={sheet.open} />;
  }

  const { channel } = preview.template;
  const isEmail = channel === 'email';
  const count = preview.recipientCount;
  return (
    <>
      <Button
        icon="send"
        label={t(isEmail ? 'bulkSend.sendEmails' : 'bulkSend.sendTexts', { count })}
        isDisabled={isReadOnly || (isEmail && !organization.postalAddress)}
        onPress={sheet.open}
      />
      <Sheet
        title={t('bulkSend.confirmTitle', { count })}
        subtitle={preview.template.templateName}
        leading={<ChannelIcon channel={channel} />}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      >
        <Text color="textSecondary">
          {t(isEmail ? 'bulkSend.confirmEmails' : 'bulkSend.confirmTexts')}
        </Text>
        {isEmail && <QuotaNotice recipientCount={count} />}
        <Button
          label={t('bulkSend.confirm')}
          isLoading={startSend.isPending}
          isDisabled={isStarted}
          onPress={() => startSend.run(selection)}
        />
      </Sheet>
    </>
  );
}

function QuotaNotice({ recipientCount }: { recipientCount: number }): ReactNode {
  const { t } = useTranslation();
  const quota = useServerQuery(['emailQuota'], fetchEmailQuota).data;
  if (!quota) return <Notice tone="info" message={t('bulkSend.quotaUnknown')} />;
  return (
    <Notice
      tone={recipientCount > quota.remainingCount ? 'warning' : 'info'}
      message={t('bulkSend.quota', quota)}
    />
  );
}
