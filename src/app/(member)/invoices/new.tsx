import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordLoader } from '@/components/common';
import { InvoiceForm } from '@/components/invoices/editor/InvoiceForm';
import type { InvoiceDetails } from '@/domain/invoiceForm';
import { useAction } from '@/hooks/useAction';
import { useInvoice } from '@/hooks/useInvoices';
import { createInvoice } from '@/services/invoices';

/** `contactId` preselects the customer. `sourceId` names an invoice to duplicate. */
export default function NewInvoiceScreen(): ReactNode {
  const { t } = useTranslation();
  const { contactId, sourceId = '' } = useLocalSearchParams<{
    contactId?: string;
    sourceId?: string;
  }>();
  const sourceQuery = useInvoice(sourceId);
  const save = useAction(createInvoice, {
    successMessage: t('invoices.draftSaved'),
    onSuccess: (invoiceId) => router.replace(`/invoices/${invoiceId}`),
  });

  function renderForm(invoice: Partial<InvoiceDetails>): ReactNode {
    return (
      <InvoiceForm
        title={t('invoices.new')}
        invoice={{ ...invoice, dueAt: undefined }}
        isSaving={save.isPending}
        onSave={save.run}
      />
    );
  }

  if (!sourceId) return renderForm({ contactId });
  return (
    <RecordLoader title={t('invoices.new')} query={sourceQuery}>
      {renderForm}
    </RecordLoader>
  );
}
