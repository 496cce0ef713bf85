import { type ReactNode, useRef } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import {
  findUnknownPlaceholder,
  formatPlaceholder,
  MERGE_FIELDS,
  type MergeField,
} from '@/domain/mergeFields';
import { MAX_LONG_TEXT_LENGTH } from '@/domain/validation';
import { GUTTER } from '@/theme/tokens';

import { TextInput } from '../common';
import { Chip, type ControlProps, Field, type FieldProps, useField } from '../form';

interface MergeTextFieldProps extends Omit<FieldProps, 'error'> {
  placeholder?: string;
  multiline?: boolean;
}

/** A text field with chips that insert a merge field at the caret. It belongs in a Card. */
export function MergeTextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  placeholder,
  multiline = true,
}: ControlProps<Values> & MergeTextFieldProps): ReactNode {
  const { t } = useTranslation();
  const { ref, value, error, onChange, onBlur } = useField({ control, name });
  const text: string = value;
  const selectionRef = useRef({ start: Infinity, end: Infinity });
  const unknownPlaceholder = findUnknownPlaceholder(text);

  function insertField(field: MergeField): void {
    const { start, end } = selectionRef.current;
    const prefix = text.slice(0, start) + formatPlaceholder(field);
    selectionRef.current = { start: prefix.length, end: prefix.length };
    onChange(prefix + text.slice(end));
  }

  return (
    <Field
      label={label}
      hint={hint}
      error={
        unknownPlaceholder ? t('templates.unknownField', { field: unknownPlaceholder }) : error
      }
    >
      <TextInput
        ref={ref}
        aria-label={label}
        value={text}
        placeholder={placeholder}
        multiline={multiline}
        maxLength={MAX_LONG_TEXT_LENGTH}
        isInvalid={Boolean(unknownPlaceholder ?? error)}
        onChangeText={onChange}
        onSelectionChange={({ nativeEvent }) => (selectionRef.current = nativeEvent.selection)}
        onBlur={onBlur}
      />
      <ScrollView
        horizontal
        aria-label={t('templates.insertField')}
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        style={{ marginHorizontal: -GUTTER }}
        contentContainerStyle={{ gap: 8, paddingVertical: 2, paddingHorizontal: GUTTER }}
      >
        {MERGE_FIELDS.map((field) => (
          <Chip
            key={field}
            label={`+ ${t(`mergeFields.${field}`)}`}
            onPress={() => insertField(field)}
          />
        ))}
      </ScrollView>
    </Field>
  );
}
