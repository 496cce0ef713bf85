import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { type Control, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ContactList } from '@/db/schema';
import { EMPTY_CRITERIA, LIST_KINDS, listFormSchema, type ListFormValues } from '@/domain/lists';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { countMatchingContacts } from '@/services/listCriteria';

import { Card, Column, IconTile, Row, Text } from '../common';
import { ChipsField, FormScreen, TextField } from '../form';
import { CriteriaFields } from './CriteriaFields';
import { useCriteriaText } from './useCriteriaText';

interface ListFormProps {
  /** Absent for a new list. */
  list?: ContactList;
  isSaving: boolean;
  onSave(values: ListFormValues): void;
}

export function ListForm({ list, isSaving, onSave }: ListFormProps): ReactNode {
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = useForm<ListFormValues>({
    resolver: zodResolver(listFormSchema),
    defaultValues: {
      name: list?.name ?? '',
      kind: list?.kind ?? 'dynamic',
      criteria: list?.criteria ?? EMPTY_CRITERIA,
    },
  });
  const kind = useWatch({ control, name: 'kind' });
  const hasCriteria = list?.kind !== 'static';
  return (
    <FormScreen
      title={t(list ? 'lists.edit' : 'lists.new')}
      saveLabel={t('lists.save')}
      isDirty={formState.isDirty}
      isSaving={isSaving}
      footerContent={hasCriteria && <LiveCount control={control} />}
      onSave={handleSubmit((values) => onSave(values))}
    >
      <Card gap={16}>
        <TextField
          control={control}
          name="name"
          label={t('lists.name')}
          placeholder={t('lists.namePlaceholder')}
        />
        {!list && (
          <ChipsField
            control={control}
            name="kind"
            label={t('lists.kind')}
            hint={t(`listKindHints.${kind}`)}
            options={LIST_KINDS.map((value) => ({ value, label: t(`listKinds.${value}`) }))}
          />
        )}
      </Card>
      {hasCriteria && <CriteriaFields control={control} />}
    </FormScreen>
  );
}

function LiveCount({ control }: { control: Control<ListFormValues> }): ReactNode {
  const { t } = useTranslation();
  const { describeCriteria } = useCriteriaText();
  const criteria = useWatch({ control, name: 'criteria' });
  const { data: count } = useLocalQuery(
    ['matchCount', criteria],
    (db) => countMatchingContacts(db, criteria),
    { keepsPreviousData: true },
  );
  return (
    <Row gap={12} style={{ marginBottom: 4 }}>
      <IconTile icon="people" hue={count === 0 ? 'amber' : 'blue'} />
      <Column fill>
        <Text role="status" aria-live="polite" variant="heading" isNumeric>
          {count === undefined ? t('common.loading') : t('lists.matchCount', { count })}
        </Text>
        <Text variant="secondary" color="textSecondary" numberOfLines={1}>
          {describeCriteria(criteria)}
        </Text>
      </Column>
    </Row>
  );
}
