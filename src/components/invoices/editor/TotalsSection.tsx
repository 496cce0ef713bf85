import { type ReactNode, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { calculateInvoiceTotals } from '@/domain/invoices';
import { formatNumberInput } from '@/domain/moneyForms';
import { useFormat } from '@/hooks/useFormat';
import { useInputFormat } from '@/hooks/useInvoices';

import { type InvoiceFormPartProps, useLivePricing } from './useInvoiceForm';
import { Column, Divider, Row } from '../../common';
import { ChipsInput, FormSection } from '../../form';
import { NumberField } from '../../items/NumberField';
import { TotalRows } from '../TotalRows';

export function TotalsSection({ form }: InvoiceFormPartProps): ReactNode {
  const { t } = useTranslation();
  const { formatTaxRate } = useFormat();
  const { control, getFieldState, setValue, trigger } = form;
  const format = useInputFormat();
  const pricing = useLivePricing(form);
  const [taxRateText, taxRateChoices] = useWatch({
    control,
    name: ['taxRatePct', 'taxRateChoices'],
  });
  const { subtotalMinor } = calculateInvoiceTotals(pricing);

  // A larger subtotal can make a rejected discount valid.
  useEffect(() => {
    if (getFieldState('discountMinor').invalid) void trigger('discountMinor');
  }, [subtotalMinor, getFieldState, trigger]);

  return (
    <FormSection title={t('invoices.totalsSection')}>
      {taxRateChoices.length > 1 && (
        <ChipsInput
          label={t('invoices.taxRatesDiffer')}
          options={taxRateChoices.map((rate) => ({
            value: formatNumberInput(rate, format),
            label: formatTaxRate(rate),
          }))}
          value={taxRateText}
          onChange={(text) => setValue('taxRatePct', text, { shouldValidate: true })}
        />
      )}
      <Row gap={8} align="flex-start">
        <Column fill>
          <NumberField
            control={control}
            name="discountMinor"
            kind="amount"
            label={t('invoices.discount')}
          />
        </Column>
        <Column fill>
          <NumberField
            control={control}
            name="taxRatePct"
            kind="percent"
            label={t('items.taxRate')}
          />
        </Column>
      </Row>
      <Divider />
      <TotalRows pricing={pricing} />
    </FormSection>
  );
}
