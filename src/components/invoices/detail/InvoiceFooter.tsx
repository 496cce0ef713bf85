import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getBalanceMinor } from '@/domain/invoices';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useFormat } from '@/hooks/useFormat';
import { useAccount } from '@/hooks/useSession';

import type { InvoicePartProps } from './InvoiceOverview';
import { PaymentForm } from './PaymentForm';
import { SendOptions } from './SendOptions';
import { Button, Row, Sheet } from '../../common';

export function InvoiceFooter({ invoice }: InvoicePartProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { isReadOnly } = useAccount();
  const sendSheet = useDisclosure();
  const paymentSheet = useDisclosure();
  const balanceMinor = getBalanceMinor(invoice);
  const isAwaitingPayment = invoice.issuedAt !== null && balanceMinor > 0;
  return (
    <Row gap={8} align="stretch">
      {balanceMinor > 0 && (
        <Button
          fill
          variant={isAwaitingPayment ? 'primary' : 'outline'}
          icon="cash-outline"
          label={t('payments.record')}
          isDisabled={isReadOnly}
          onPress={paymentSheet.open}
        />
      )}
      <Button
        fill={balanceMinor === 0}
        variant={isAwaitingPayment ? 'outline' : 'primary'}
        icon="paper-plane-outline"
        label={t('invoices.send')}
        onPress={sendSheet.open}
      />
      <Sheet
        title={t('invoices.sendTitle')}
        subtitle={invoice.issuedAt ? undefined : t('invoices.locksDraft')}
        icon="paper-plane-outline"
        isOpen={sendSheet.isOpen}
        onClose={sendSheet.close}
      >
        <SendOptions invoice={invoice} onDone={sendSheet.close} />
      </Sheet>
      <Sheet
        title={t('payments.record')}
        subtitle={t('invoices.amountLeft', { amount: formatMoney(balanceMinor) })}
        icon="cash-outline"
        hue="green"
        isOpen={paymentSheet.isOpen}
        onClose={paymentSheet.close}
      >
        <PaymentForm invoice={invoice} onDone={paymentSheet.close} />
      </Sheet>
    </Row>
  );
}
