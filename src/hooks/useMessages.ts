import { useTranslation } from 'react-i18next';

import { translateError } from '@/i18n/messages';
import { type SendResult, sendTemplate, type TemplateRequest } from '@/services/messages';
import type { Session } from '@/services/session';

import { showToast } from './toast';
import { type ActionHandle, useAction } from './useAction';
import { useGateways } from './useGateways';
import { useIsOffline } from './useSync';

export interface SendOptions {
  /** Called once for each run, after the composer has closed or the send has failed. */
  onFinish?(result: SendResult | 'failed'): void;
}

/** Binds a service that sends one message, and reports its result as a toast. */
export function useSendAction<Request>(
  send: (session: Session, request: Request) => Promise<SendResult>,
  { onFinish }: SendOptions = {},
): ActionHandle<Request> {
  const { t } = useTranslation();
  const { system } = useGateways();
  const isOffline = useIsOffline();
  return useAction(send, {
    onSuccess(result) {
      if (result !== 'canceled') {
        const isWaiting = result === 'queued' && isOffline;
        system.playSuccessHaptic();
        showToast('success', isWaiting ? t('sync.willSendWhenOnline') : t(`sendResults.${result}`));
      }
      onFinish?.(result);
    },
    onError(error) {
      showToast('error', translateError(t, error));
      onFinish?.('failed');
    },
  });
}

export function useSendTemplate(options?: SendOptions): ActionHandle<TemplateRequest> {
  return useSendAction(sendTemplate, options);
}
