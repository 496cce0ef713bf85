import { Mutex } from 'async-mutex';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { translateError } from '@/i18n/messages';
import { attachInvoicePdf, listPrintableEmails } from '@/services/invoiceEmails';
import { shareInvoicePdf } from '@/services/invoiceShares';
import { subscribeToCompletedSyncs } from '@/services/session';

import { showToast } from './toast';
import { useAction } from './useAction';
import { usePendingShares } from './useInvoices';
import { useAccount, useSession } from './useSession';

/** Continues the sends that were waiting for an invoice number. */
export function useInvoiceDelivery(): void {
  useEmailPdfRendering();
  usePendingSharePrompt();
}

function useEmailPdfRendering(): void {
  const { t } = useTranslation();
  const session = useSession();
  const { isReadOnly } = useAccount();
  const reportError = useEffectEvent((error: unknown) =>
    showToast('error', translateError(t, error)),
  );

  useEffect(() => {
    if (isReadOnly) return;
    const mutex = new Mutex();
    const failedEmailIds = new Set<string>();

    async function attachPdfs(): Promise<void> {
      for (const email of await listPrintableEmails(session.database.db, session.memberId)) {
        await attachInvoicePdf(session, email).catch((error: unknown) => {
          // Each sync cycle retries, but only the first failure is reported.
          if (!failedEmailIds.has(email.id)) reportError(error);
          failedEmailIds.add(email.id);
        });
      }
    }

    return subscribeToCompletedSyncs(session, () => {
      mutex.runExclusive(attachPdfs).catch(reportError);
    });
  }, [session, isReadOnly]);
}

function usePendingSharePrompt(): void {
  const { t } = useTranslation();
  const sharePdf = useAction(shareInvoicePdf);
  const readyInvoice = usePendingShares().findLast((invoice) => invoice.number);
  const showPrompt = useEffectEvent((invoiceId: string) =>
    showToast('info', t('invoices.readyToShare', { number: readyInvoice?.number }), {
      label: t('invoices.sharePdf'),
      onPress: () => sharePdf.run(invoiceId),
    }),
  );

  useEffect(() => {
    if (readyInvoice?.id) showPrompt(readyInvoice.id);
  }, [readyInvoice?.id]);
}
