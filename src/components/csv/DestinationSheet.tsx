import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { STAGES } from '@/domain/contacts';
import { removeFileExtension } from '@/domain/csv/export';
import {
  type ImportDestination,
  importDestinationSchema,
  NEW_LIST_ID,
} from '@/domain/csv/importForm';
import { useContactLists } from '@/hooks/useLists';

import { Button, Column, Sheet } from '../common';
import { ChipsField, SelectField, TextField } from '../form';
import { buildListOption } from '../lists/ListSize';

interface DestinationFormProps {
  fileName: string;
  hasStageColumn: boolean;
  onSubmit(destination: ImportDestination): void;
}

export function DestinationSheet({
  isOpen,
  onClose,
  ...formProps
}: DestinationFormProps & { isOpen: boolean; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={isOpen}
      icon="people-outline"
      title={t('csvImport.destinationTitle')}
      subtitle={formProps.fileName}
      onClose={onClose}
    >
      <DestinationForm {...formProps} />
    </Sheet>
  );
}

function DestinationForm({ fileName, hasStageColumn, onSubmit }: DestinationFormProps): ReactNode {
  const { t } = useTranslation();
  const staticLists = useContactLists().data?.filter((list) => list.kind === 'static') ?? [];
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(importDestinationSchema),
    defaultValues: { stage: 'lead', listId: null, listName: removeFileExtension(fileName) },
  });
  const isNewList = useWatch({ control, name: 'listId' }) === NEW_LIST_ID;
  return (
    <Column gap={16}>
      <ChipsField
        control={control}
        name="stage"
        label={t('contactFields.stage')}
        hint={hasStageColumn ? t('csvImport.stageHint') : undefined}
        options={STAGES.map((value) => ({ value, label: t(`stages.${value}`) }))}
      />
      <SelectField
        control={control}
        name="listId"
        icon="albums-outline"
        label={t('csvImport.list')}
        hint={isNewList ? undefined : t('csvImport.listHint')}
        options={[
          { value: null, label: t('csvImport.noList') },
          { value: NEW_LIST_ID, label: t('csvImport.newList') },
          ...staticLists.map(buildListOption),
        ]}
      />
      {isNewList && <TextField control={control} name="listName" label={t('csvImport.listName')} />}
      <Button label={t('csvImport.submit')} onPress={handleSubmit(onSubmit)} />
    </Column>
  );
}
