import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { usePendingShares } from '@/hooks/useInvoices';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { listInvoiceEmails } from '@/services/invoiceEmails';
import { shareInvoicePdf } from '@/services/invoiceShares';

import type { InvoicePartProps } from './InvoiceOverview';
import { Button, ListRow, Notice, RowGroup } from '../../common';

export function PendingShareNotice({ invoice: { id, number } }: InvoicePartProps): ReactNode {
  const { t } = useTranslation();
  const sharePdf = useAction(shareInvoicePdf);
  const isPending = usePendingShares().some((invoice) => invoice.id === id);
  if (!isPending) return null;
  if (!number) return <Notice tone="info" message={t('invoices.shareWaiting')} />;
  return (
    <Notice tone="info" message={t('invoices.readyToShare', { number })}>
      <Button
        icon="share-outline"
        label={t('invoices.sharePdf')}
        isLoading={sharePdf.isPending}
        onPress={() => sharePdf.run(id)}
      />
    </Notice>
  );
}

export function InvoiceEmails({ invoice }: InvoicePartProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { data: emails = [] } = useLocalQuery(['invoiceEmails', invoice.id], (db) =>
    listInvoiceEmails(db, invoice.id),
  );
  const isCanceled = invoice.voidedAt !== null || invoice.contact === null;
  const unsentTitle = t(isCanceled ? 'invoices.emailCanceled' : 'invoices.emailWaiting');
  if (emails.length === 0) return null;
  return (
    <RowGroup>
      {emails.map(({ id, recipient, sentAt }) => (
        <ListRow
          key={id}
          icon={sentAt ? 'mail-outline' : 'time-outline'}
          hue={sentAt ? 'violet' : 'amber'}
          title={sentAt ? t('invoices.emailedAt', { time: formatDateTime(sentAt) }) : unsentTitle}
          detail={recipient}
        />
      ))}
    </RowGroup>
  );
}
