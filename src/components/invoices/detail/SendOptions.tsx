import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getBalanceMinor } from '@/domain/invoices';
import { isEmailAddress } from '@/domain/validation';
import { useAction } from '@/hooks/useAction';
import { useAccount } from '@/hooks/useSession';
import { useIsOffline } from '@/hooks/useSync';
import { formatEmail } from '@/i18n/emailText';
import { emailInvoice } from '@/services/invoiceEmails';
import { shareInvoicePdf, sharePayLink } from '@/services/invoiceShares';

import type { InvoicePartProps } from './InvoiceOverview';
import { Button, Column, ListRow, Notice, RowGroup, Text } from '../../common';

export function SendOptions({ invoice, onDone }: InvoicePartProps & { onDone(): void }): ReactNode {
  const { t } = useTranslation();
  const { organization, isReadOnly } = useAccount();
  const isOffline = useIsOffline();
  const recipient = invoice.contact?.email ?? '';
  const hasEmail = isEmailAddress(recipient);
  const sendEmail = useAction(emailInvoice, {
    successMessage: t(isOffline ? 'sync.willSendWhenOnline' : 'invoices.emailQueued'),
    onSuccess: onDone,
  });
  const sharePdf = useAction(shareInvoicePdf, { onSuccess: onDone });
  const shareLink = useAction(sharePayLink, { onSuccess: onDone });
  return (
    <Column gap={8}>
      {hasEmail ? (
        <>
          <RowGroup>
            <ListRow
              icon="mail-outline"
              hue="violet"
              title={formatEmail(recipient)}
              detail={t('invoices.emailDetail')}
            />
          </RowGroup>
          <Button
            label={t('invoices.sendEmail')}
            isDisabled={isReadOnly}
            onPress={() => sendEmail.run({ invoiceId: invoice.id, recipient })}
          />
        </>
      ) : (
        <Notice tone="info" message={t('invoices.noEmail')} />
      )}
      <Button
        variant={hasEmail ? 'outline' : 'primary'}
        icon="share-outline"
        label={t('invoices.sharePdf')}
        isLoading={sharePdf.isPending}
        onPress={() => sharePdf.run(invoice.id)}
      />
      {organization.cardPaymentsEnabled && getBalanceMinor(invoice) > 0 && (
        <Button
          variant="outline"
          icon="link"
          label={t('invoices.sharePayLink')}
          isLoading={shareLink.isPending}
          isDisabled={isOffline && !invoice.paymentLinkUrl}
          onPress={() => shareLink.run(invoice.id)}
        />
      )}
      {!organization.cardPaymentsEnabled && (
        <Text variant="secondary" color="textMuted" align="center">
          {t('cardPayments.notSetUp')}
        </Text>
      )}
    </Column>
  );
}
