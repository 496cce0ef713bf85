import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { TextInput, type TextInputProps } from '../common';
import { type ControlProps, Field, type FieldProps, useField } from './Field';

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  ...inputProps
}: ControlProps<Values> & Omit<FieldProps, 'error'> & TextInputProps): ReactNode {
  const { ref, value, error, onChange, onBlur } = useField({ control, name });
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        ref={ref}
        aria-label={label}
        value={value}
        isInvalid={Boolean(error)}
        onChangeText={onChange}
        onBlur={onBlur}
        {...inputProps}
      />
    </Field>
  );
}
