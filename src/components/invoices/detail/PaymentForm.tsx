import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getBalanceMinor } from '@/domain/invoices';
import {
  buildPaymentSchema,
  formatAmountInput,
  MANUAL_PAYMENT_METHODS,
  parseAmount,
} from '@/domain/moneyForms';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useInputFormat } from '@/hooks/useInvoices';
import { recordPayment } from '@/services/invoices';

import type { InvoicePartProps } from './InvoiceOverview';
import { Button, Column, Notice } from '../../common';
import { ChipsField, TextField } from '../../form';
import { NumberField } from '../../items/NumberField';

export function PaymentForm({ invoice, onDone }: InvoicePartProps & { onDone(): void }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const format = useInputFormat();
  // The live balance would show an overpayment warning while the sheet closes after a save.
  const [balanceMinor] = useState(getBalanceMinor(invoice));
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(buildPaymentSchema(format)),
    defaultValues: {
      amountMinor: formatAmountInput(balanceMinor, format),
      method: MANUAL_PAYMENT_METHODS[0],
      reference: '',
    },
  });
  const [amountText, method] = useWatch({ control, name: ['amountMinor', 'method'] });
  const amountMinor = parseAmount(amountText, format) ?? 0;
  const save = useAction(recordPayment, {
    successMessage: t('payments.recorded'),
    onSuccess: onDone,
  });
  return (
    <Column gap={16}>
      <NumberField
        control={control}
        name="amountMinor"
        kind="amount"
        label={t('payments.amountReceived')}
        hint={invoice.issuedAt ? undefined : t('invoices.locksDraft')}
      />
      {amountMinor > balanceMinor && (
        <Notice
          tone="warning"
          message={t('payments.exceedsBalance', {
            amount: formatMoney(amountMinor - balanceMinor),
          })}
        />
      )}
      <ChipsField
        control={control}
        name="method"
        label={t('payments.method')}
        options={MANUAL_PAYMENT_METHODS.map((value) => ({
          value,
          label: t(`paymentMethods.${value}`),
        }))}
      />
      {method === 'check' && (
        <TextField
          control={control}
          name="reference"
          label={t('payments.checkNumber')}
          inputMode="numeric"
        />
      )}
      <Button
        label={t('payments.recordAmount', { amount: formatMoney(amountMinor) })}
        isLoading={save.isPending}
        onPress={handleSubmit((details) => save.run({ ...details, invoiceId: invoice.id }))}
      />
    </Column>
  );
}
