import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Payment } from '@/db/schema';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useAccount } from '@/hooks/useSession';
import { getPaymentTitle } from '@/i18n/invoiceText';
import { listPayments } from '@/services/invoiceQueries';
import { isReversible, reversePayment } from '@/services/invoices';

import type { InvoicePartProps } from './InvoiceOverview';
import { ConfirmDialog, IconButton, ListRow, Row, RowGroup, Section, Text } from '../../common';

const METHOD_ICONS = {
  card: 'card-outline',
  cash: 'cash-outline',
  check: 'reader-outline',
} as const;

export function InvoicePayments({ invoice }: InvoicePartProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatDateTime } = useFormat();
  const { isManager, isReadOnly } = useAccount();
  const { data: payments = [] } = useLocalQuery(['payments', invoice.id], (db) =>
    listPayments(db, invoice.id),
  );
  const [selectedPayment, setSelectedPayment] = useState<Payment | null>(null);
  const reverse = useAction(reversePayment, {
    successMessage: t('activityEvents.paymentReversed'),
  });
  if (payments.length === 0) return null;
  return (
    <Section title={t('payments.title')}>
      <RowGroup>
        {payments.map((payment) => (
          <ListRow
            key={payment.id}
            icon={payment.amountMinor < 0 ? 'arrow-undo-outline' : METHOD_ICONS[payment.method]}
            hue={payment.amountMinor < 0 ? 'red' : 'green'}
            title={getPaymentTitle(t, payment)}
            detail={formatDateTime(payment.at)}
            trailing={
              <Row>
                <Text weight="heavy" isNumeric>
                  {formatMoney(payment.amountMinor)}
                </Text>
                {isManager && !isReadOnly && isReversible(payment, payments) && (
                  <IconButton
                    icon="arrow-undo-outline"
                    label={t('payments.reverse')}
                    style={{ marginEnd: -8 }}
                    onPress={() => setSelectedPayment(payment)}
                  />
                )}
              </Row>
            }
          />
        ))}
      </RowGroup>
      {selectedPayment && (
        <ConfirmDialog
          isOpen
          title={t('payments.reverseTitle', { amount: formatMoney(selectedPayment.amountMinor) })}
          message={t('payments.reverseMessage')}
          confirmLabel={t('payments.confirmReverse')}
          onConfirm={() => reverse.run(selectedPayment)}
          onClose={() => setSelectedPayment(null)}
        />
      )}
    </Section>
  );
}
