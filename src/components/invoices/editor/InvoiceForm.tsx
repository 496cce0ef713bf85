import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { InvoiceDetails } from '@/domain/invoiceForm';
import { calculateInvoiceTotals } from '@/domain/invoices';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { previewUnsavedInvoice } from '@/services/invoicePdf';

import { LinesSection } from './LinesSection';
import { TermsSection } from './TermsSection';
import { TotalsSection } from './TotalsSection';
import { type InvoiceFormPartProps, useInvoiceForm, useLivePricing } from './useInvoiceForm';
import { Card, HeaderButton, ListRow, RowGroup, Text } from '../../common';
import { ContactField } from '../../contacts/ContactPicker';
import { FormScreen } from '../../form';
import { AmountRow } from '../TotalRows';

interface InvoiceFormProps {
  title: string;
  invoice: Partial<InvoiceDetails>;
  /** Replaces the customer picker, since a saved invoice cannot move to another contact. */
  customerName?: string;
  isSaving: boolean;
  onSave(details: InvoiceDetails): void;
}

export function InvoiceForm({
  title,
  invoice,
  customerName,
  isSaving,
  onSave,
}: InvoiceFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useInvoiceForm(invoice);
  const { isDirty, errors } = form.formState;
  const preview = useAction(previewUnsavedInvoice);
  const footerContent = (
    <>
      {Object.keys(errors).length > 0 && (
        <Text variant="secondary" color="danger">
          {t('invoices.fixErrors')}
        </Text>
      )}
      <LiveTotal form={form} />
    </>
  );
  return (
    <FormScreen
      title={title}
      saveLabel={t('invoices.saveDraft')}
      isDirty={isDirty}
      isSaving={isSaving}
      headerActions={
        <HeaderButton
          icon="eye-outline"
          label={t('invoices.previewPdf')}
          isDisabled={preview.isPending}
          onPress={form.handleSubmit(preview.run)}
        />
      }
      footerContent={footerContent}
      onSave={form.handleSubmit(onSave)}
    >
      {customerName ? (
        <RowGroup>
          <ListRow icon="person-outline" title={customerName} detail={t('invoices.customer')} />
        </RowGroup>
      ) : (
        <Card>
          <ContactField control={form.control} name="contactId" label={t('invoices.customer')} />
        </Card>
      )}
      <LinesSection form={form} />
      <TotalsSection form={form} />
      <TermsSection form={form} />
    </FormScreen>
  );
}

function LiveTotal({ form }: InvoiceFormPartProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { totalMinor } = calculateInvoiceTotals(useLivePricing(form));
  return (
    <AmountRow label={t('invoices.invoiceTotal')} value={formatMoney(totalMinor)} isEmphasized />
  );
}
