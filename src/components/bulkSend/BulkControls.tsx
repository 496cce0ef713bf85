import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/useAction';
import type { BulkTextRunner } from '@/hooks/useBulkTextRunner';
import { useCountdown } from '@/hooks/useCountdown';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { BulkProgress } from '@/services/messages/bulkQueries';
import { setBulkSendStatus } from '@/services/messages/bulkSends';

import { Button, ConfirmDialog, Row } from '../common';

const COUNTDOWN_SECONDS = 3;

export function BulkControls({
  bulkSend,
  runner,
}: {
  bulkSend: BulkProgress;
  runner: BulkTextRunner;
}): ReactNode {
  const { t } = useTranslation();
  const cancelDialog = useDisclosure();
  const setStatus = useAction(setBulkSendStatus);
  const isEmail = bulkSend.channel === 'email';

  if (bulkSend.status === 'canceled' || bulkSend.counts.queued === 0) {
    return <Button label={t('common.done')} onPress={router.back} />;
  }
  if (runner.isCountingDown) return <CountdownControls runner={runner} />;
  return (
    <Row gap={8}>
      <Button variant="outline" label={t('common.cancel')} onPress={cancelDialog.open} />
      {isEmail && bulkSend.status === 'active' ? (
        <Button
          fill
          icon="pause"
          label={t('bulkSend.pause')}
          onPress={() => setStatus.run({ bulkSend, status: 'paused' })}
        />
      ) : (
        <Button
          fill
          icon="play"
          label={t('bulkSend.resume')}
          isLoading={runner.isComposing}
          onPress={isEmail ? () => setStatus.run({ bulkSend, status: 'active' }) : runner.sendNow}
        />
      )}
      <ConfirmDialog
        isOpen={cancelDialog.isOpen}
        title={t('bulkSend.cancelTitle')}
        message={t('bulkSend.cancelMessage', { count: bulkSend.counts.queued })}
        confirmLabel={t('bulkSend.cancelConfirm')}
        cancelLabel={t('common.goBack')}
        onConfirm={() => setStatus.run({ bulkSend, status: 'canceled' })}
        onClose={cancelDialog.close}
      />
    </Row>
  );
}

function CountdownControls({ runner }: { runner: BulkTextRunner }): ReactNode {
  const { t } = useTranslation();
  const seconds = useCountdown(COUNTDOWN_SECONDS, runner.sendNow);
  return (
    <Row gap={8}>
      <Button variant="outline" icon="pause" label={t('bulkSend.pause')} onPress={runner.pause} />
      <Button fill label={t('bulkSend.countdown', { seconds })} onPress={runner.sendNow} />
    </Row>
  );
}
