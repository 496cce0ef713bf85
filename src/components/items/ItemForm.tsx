import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/db/schema';
import { buildItemFormValues, buildItemSchema } from '@/domain/moneyForms';
import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useInputFormat } from '@/hooks/useInvoices';
import { useAccount } from '@/hooks/useSession';
import { deleteItem, saveItem } from '@/services/items';

import { ConfirmDialog, HeaderButton } from '../common';
import { FormScreen, FormSection, TextField } from '../form';
import { NumberField } from './NumberField';

/** Edits `item`, or creates an item if it is null. */
export function ItemForm({
  item,
  newItemId,
}: {
  item: Item | null;
  newItemId?: string;
}): ReactNode {
  const { t } = useTranslation();
  const format = useInputFormat();
  const { isReadOnly } = useAccount();
  // Comparing with the version that was opened preserves edits that sync in meanwhile.
  const [openedItem] = useState(item);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(buildItemSchema(format)),
    defaultValues: buildItemFormValues(openedItem, format),
  });
  const deleteDialog = useDisclosure();
  const save = useAction(saveItem, { successMessage: t('items.saved'), onSuccess: router.back });
  const remove = useAction(deleteItem, {
    successMessage: t('activityEvents.itemDeleted'),
    onSuccess: router.back,
  });
  return (
    <FormScreen
      title={t(item ? 'items.edit' : 'items.new')}
      saveLabel={t('items.save')}
      isDirty={formState.isDirty}
      isSaving={save.isPending || remove.isPending}
      headerActions={
        item && (
          <HeaderButton
            icon="trash-outline"
            label={t('items.delete')}
            isDisabled={isReadOnly}
            onPress={deleteDialog.open}
          />
        )
      }
      onSave={handleSubmit((details) => save.run({ item: openedItem, details, newItemId }))}
    >
      <FormSection title={t('items.productSection')}>
        <TextField control={control} name="name" label={t('items.name')} />
        <TextField
          control={control}
          name="sku"
          label={t('items.sku')}
          hint={t('items.skuHint')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </FormSection>
      <FormSection title={t('items.priceSection')}>
        <NumberField
          control={control}
          name="unitPriceMinor"
          kind="amount"
          label={t('items.unitPrice')}
        />
        <NumberField
          control={control}
          name="taxRatePct"
          kind="percent"
          label={t('items.taxRate')}
          hint={t('items.taxRateHint')}
        />
      </FormSection>
      {item && (
        <ConfirmDialog
          isOpen={deleteDialog.isOpen}
          title={t('items.deleteTitle')}
          message={t('items.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => remove.run(item)}
          onClose={deleteDialog.close}
        />
      )}
    </FormScreen>
  );
}
