import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordLoader } from '@/components/common';
import { InvoiceForm } from '@/components/invoices/editor/InvoiceForm';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useInvoice } from '@/hooks/useInvoices';
import { getCustomerName } from '@/i18n/invoiceText';
import { updateInvoice } from '@/services/invoices';

export default function EditInvoiceScreen(): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormat();
  const { id } = useLocalSearchParams<{ id: string }>();
  const save = useAction(updateInvoice, {
    successMessage: t('invoices.draftSaved'),
    onSuccess: router.back,
  });
  return (
    <RecordLoader title={t('invoices.edit')} query={useInvoice(id)}>
      {(invoice) => (
        <InvoiceForm
          title={t('invoices.edit')}
          invoice={invoice}
          customerName={getCustomerName(t, formatters, invoice)}
          isSaving={save.isPending}
          onSave={(details) => save.run({ invoiceId: id, details })}
        />
      )}
    </RecordLoader>
  );
}
