import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { buildMatchKey } from '@/domain/contacts';

import { type Option, Row, SearchField, Text } from '../common';
import { Chip, type ControlProps, Field, type FieldProps, useField } from '../form';

const MAX_SUGGESTION_COUNT = 8;

interface MultiChoiceProps extends FieldProps {
  options: Option<string>[];
}

export function buildTextOptions(values: string[]): Option<string>[] {
  return values.map((value) => ({ value, label: value }));
}

/** Chips for the first options and the selected ones. A search finds the others. */
export function MultiChoiceInput({
  options,
  value: selectedValues,
  onChange,
  ...fieldProps
}: MultiChoiceProps & { value: string[]; onChange(value: string[]): void }): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const term = buildMatchKey(query);
  const suggestions = options
    .filter((option) => term === '' || buildMatchKey(option.label).includes(term))
    .slice(0, MAX_SUGGESTION_COUNT);
  const visibleOptions = options.filter(
    (option) => suggestions.includes(option) || selectedValues.includes(option.value),
  );

  function toggleValue(value: string): void {
    const otherValues = selectedValues.filter((selectedValue) => selectedValue !== value);
    onChange(selectedValues.includes(value) ? otherValues : [...otherValues, value]);
  }

  return (
    <Field {...fieldProps}>
      {options.length > MAX_SUGGESTION_COUNT && (
        <SearchField
          placeholder={t('lists.searchOptions', { total: options.length })}
          value={query}
          onChange={setQuery}
          isOnHeader={false}
        />
      )}
      <Row wrap gap={8} role="group" aria-label={fieldProps.label}>
        {visibleOptions.map(({ value, label }) => (
          <Chip
            key={value}
            role="checkbox"
            label={label}
            isSelected={selectedValues.includes(value)}
            onPress={() => toggleValue(value)}
          />
        ))}
        {suggestions.length === 0 && (
          <Text variant="secondary" color="textMuted">
            {t(options.length === 0 ? 'lists.noOptions' : 'common.noResults')}
          </Text>
        )}
      </Row>
    </Field>
  );
}

export function MultiChoiceField<Values extends FieldValues>({
  control,
  name,
  ...inputProps
}: ControlProps<Values> & MultiChoiceProps): ReactNode {
  const { value, error, onChange } = useField({ control, name });
  return <MultiChoiceInput {...inputProps} value={value} error={error} onChange={onChange} />;
}
