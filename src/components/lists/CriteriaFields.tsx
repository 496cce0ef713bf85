import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { subMonths } from 'date-fns/subMonths';
import type { ReactNode } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { STAGES } from '@/domain/contacts';
import { type ListFormValues, OUTCOME_CRITERIA } from '@/domain/lists';
import { useTags } from '@/hooks/useLists';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useMembers } from '@/hooks/useMembers';
import { useAccount } from '@/hooks/useSession';
import { listCities } from '@/services/listCriteria';

import { Text } from '../common';
import { DateTimeInput, FormSection, SwitchRow } from '../form';
import { buildTextOptions, MultiChoiceField } from './MultiChoiceField';
import { useCriteriaText } from './useCriteriaText';

interface CriteriaFieldsProps {
  control: Control<ListFormValues>;
}

export function CriteriaFields({ control }: CriteriaFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { isManager } = useAccount();
  const { getOutcomeLabel, getOwnerLabel } = useCriteriaText();
  const criteria = useWatch({ control, name: 'criteria' });
  const tags = useTags();
  const { data: cities = [] } = useLocalQuery(['cities'], listCities);
  const memberIds = useMembers().flatMap(({ id, status }) => (status === 'removed' ? [] : id));
  return (
    <FormSection title={t('lists.criteriaSection')}>
      <Text variant="secondary" color="textSecondary">
        {t('lists.criteriaHint')}
      </Text>
      <MultiChoiceField
        control={control}
        name="criteria.stages"
        label={t('contactFields.stage')}
        options={STAGES.map((value) => ({ value, label: t(`stages.${value}`) }))}
      />
      <MultiChoiceField
        control={control}
        name="criteria.outcomes"
        label={t('lists.lastOutcome')}
        options={OUTCOME_CRITERIA.map((value) => ({ value, label: getOutcomeLabel(value) }))}
      />
      <MultiChoiceField
        control={control}
        name="criteria.tags"
        label={t('contactFields.tags')}
        options={buildTextOptions(includeSelected(tags, criteria.tags))}
      />
      <MultiChoiceField
        control={control}
        name="criteria.cities"
        label={t('contactFields.city')}
        options={buildTextOptions(includeSelected(cities, criteria.cities))}
      />
      {(isManager || criteria.ownerIds.length > 0) && (
        <MultiChoiceField
          control={control}
          name="criteria.ownerIds"
          label={t('contactFields.owner')}
          options={includeSelected(memberIds, criteria.ownerIds).map((value) => ({
            value,
            label: getOwnerLabel(value),
          }))}
        />
      )}
      <CreatedAfterField control={control} />
    </FormSection>
  );
}

/** A saved value that is no longer in use must stay visible, so that it can be deselected. */
function includeSelected(values: string[], selectedValues: string[]): string[] {
  return [...new Set([...values, ...selectedValues])];
}

function CreatedAfterField({ control }: CriteriaFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'criteria.createdAfter' }).field;

  function setDate(date: Date | null): void {
    onChange(date && formatISO(date, { representation: 'date' }));
  }

  return (
    <>
      <SwitchRow
        label={t('lists.limitByDate')}
        value={value !== null}
        onChange={(isEnabled) => setDate(isEnabled ? subMonths(new Date(), 1) : null)}
      />
      {value !== null && (
        <DateTimeInput
          mode="date"
          label={t('lists.addedAfter')}
          value={parseISO(value)}
          onChange={setDate}
        />
      )}
    </>
  );
}
