import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import {
  buildInvoiceFormValues,
  buildInvoiceSchema,
  estimatePricing,
  type InvoiceDetails,
  type InvoiceFormValues,
} from '@/domain/invoiceForm';
import type { InvoicePricing } from '@/domain/invoices';
import { useInputFormat, useOrganizationDate } from '@/hooks/useInvoices';

type InvoiceFormHandle = UseFormReturn<InvoiceFormValues, unknown, InvoiceDetails>;

export interface InvoiceFormPartProps {
  form: InvoiceFormHandle;
}

export function useInvoiceForm(invoice: Partial<InvoiceDetails>): InvoiceFormHandle {
  const format = useInputFormat();
  return useForm({
    resolver: zodResolver(buildInvoiceSchema(format)),
    defaultValues: buildInvoiceFormValues(invoice, format, useOrganizationDate()),
  });
}

export function useLivePricing({ control }: InvoiceFormHandle): InvoicePricing {
  const [lines, discountMinor, taxRatePct] = useWatch({
    control,
    name: ['lines', 'discountMinor', 'taxRatePct'],
  });
  return estimatePricing({ lines, discountMinor, taxRatePct }, useInputFormat());
}
