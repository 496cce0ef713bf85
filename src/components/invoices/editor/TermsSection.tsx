import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getDueDate, PAYMENT_TERM_DAYS } from '@/domain/invoiceForm';
import { formatCalendarDate } from '@/domain/periods';
import { useOrganizationDate } from '@/hooks/useInvoices';

import type { InvoiceFormPartProps } from './useInvoiceForm';
import { ChipsInput, DateTimeInput, FormSection, TextField } from '../../form';

export function TermsSection({ form: { control } }: InvoiceFormPartProps): ReactNode {
  const { t } = useTranslation();
  const today = useOrganizationDate();
  const { value: dueAt, onChange } = useController({ control, name: 'dueAt' }).field;
  const termOptions = PAYMENT_TERM_DAYS.map((count) => ({
    value: getDueDate(today, count),
    label: count === 0 ? t('time.today') : t('invoices.termDays', { count }),
  }));
  return (
    <FormSection title={t('invoices.termsSection')}>
      <ChipsInput
        label={t('invoices.paymentDue')}
        options={termOptions}
        value={dueAt}
        onChange={onChange}
      />
      <DateTimeInput
        mode="date"
        label={t('invoices.dueDate')}
        value={parseISO(dueAt)}
        onChange={(date) => onChange(formatCalendarDate(date))}
      />
      <TextField
        control={control}
        name="note"
        label={t('invoices.note')}
        hint={t('invoices.noteHint')}
        multiline
      />
    </FormSection>
  );
}
