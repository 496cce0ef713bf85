import type { ReactNode } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/db/schema';
import {
  buildLineFormValues,
  estimateLine,
  type LineFormValues,
  MAX_LINE_COUNT,
  mergeItemTaxRate,
} from '@/domain/invoiceForm';
import { calculateLineAmount } from '@/domain/invoices';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useFormat } from '@/hooks/useFormat';
import { useInputFormat } from '@/hooks/useInvoices';
import { translateValidationMessage } from '@/i18n/messages';

import type { InvoiceFormPartProps } from './useInvoiceForm';
import { Button, Card, Column, IconButton, Notice, Row, Section, Sheet } from '../../common';
import { TextField } from '../../form';
import { ItemPicker } from '../../items/ItemPicker';
import { NumberField } from '../../items/NumberField';
import { useItemCreation } from '../../items/useItemCreation';
import { AmountRow } from '../TotalRows';

const EMPTY_LINE: LineFormValues = { itemId: null, description: '', qty: '1', unitPriceMinor: '' };

export function LinesSection({ form }: InvoiceFormPartProps): ReactNode {
  const { t } = useTranslation();
  const { control, getValues, setValue } = form;
  const format = useInputFormat();
  const itemSheet = useDisclosure();
  const openItemForm = useItemCreation(addItem);
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const linesError = useFormState({ control, name: 'lines' }).errors.lines;
  const errorMessage = translateValidationMessage(t, (linesError?.root ?? linesError)?.message);

  function addItem({ id, name, unitPriceMinor, taxRatePct }: Item): void {
    const tax = mergeItemTaxRate(getValues(), taxRatePct, format);
    const line = { itemId: id, description: name, qty: 1, unitPriceMinor };
    setValue('taxRatePct', tax.taxRatePct);
    setValue('taxRateChoices', tax.taxRateChoices);
    append(buildLineFormValues(line, format), { shouldFocus: false });
    itemSheet.close();
  }

  function createItem(): void {
    itemSheet.close();
    openItemForm();
  }

  return (
    <Section title={t('modules.items')}>
      {fields.map((field, index) => (
        <LineCard key={field.id} form={form} index={index} onRemove={() => remove(index)} />
      ))}
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      {fields.length < MAX_LINE_COUNT ? (
        <Row gap={8}>
          <Button
            fill
            variant="outline"
            icon="cube-outline"
            label={t('invoices.addItem')}
            onPress={itemSheet.open}
          />
          <Button
            fill
            variant="outline"
            icon="add"
            label={t('invoices.addCustomLine')}
            onPress={() => append(EMPTY_LINE, { focusName: `lines.${fields.length}.description` })}
          />
        </Row>
      ) : (
        <Notice tone="info" message={t('invoices.lineLimit', { limit: MAX_LINE_COUNT })} />
      )}
      <Sheet
        title={t('invoices.chooseItem')}
        icon="cube-outline"
        hue="amber"
        isTall
        isOpen={itemSheet.isOpen}
        onClose={itemSheet.close}
      >
        <ItemPicker onSelect={addItem} onCreate={createItem} />
      </Sheet>
    </Section>
  );
}

function LineCard({
  form: { control },
  index,
  onRemove,
}: InvoiceFormPartProps & { index: number; onRemove(): void }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  // The value of a removed line is undefined for one render.
  const line = useWatch({ control, name: `lines.${index}` }) ?? EMPTY_LINE;
  const amountMinor = calculateLineAmount(estimateLine(line, useInputFormat()));
  return (
    <Card>
      <TextField
        control={control}
        name={`lines.${index}.description`}
        label={t('invoices.description')}
        trailing={
          <IconButton
            icon="remove-circle-outline"
            color="danger"
            label={t('invoices.removeLine', { position: index + 1 })}
            onPress={onRemove}
          />
        }
      />
      <Row gap={8} align="flex-start">
        <Column style={{ flex: 2 }}>
          <NumberField
            control={control}
            name={`lines.${index}.qty`}
            kind="quantity"
            label={t('invoices.quantity')}
          />
        </Column>
        <Column style={{ flex: 3 }}>
          <NumberField
            control={control}
            name={`lines.${index}.unitPriceMinor`}
            kind="amount"
            label={t('items.unitPrice')}
          />
        </Column>
      </Row>
      <AmountRow label={t('invoices.amount')} value={formatMoney(amountMinor)} />
    </Card>
  );
}
