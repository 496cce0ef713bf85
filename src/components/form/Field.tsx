import { FormControl, FormControlError, FormControlHelper } from '@gluestack-ui/themed';
import type { ReactNode } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
  type UseControllerReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { translateValidationMessage } from '@/i18n/messages';

import { Card, Section, Text } from '../common';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** Connects an input to a react-hook-form field. */
export interface ControlProps<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPath<Values>;
}

export function useField<Values extends FieldValues>({
  control,
  name,
}: ControlProps<Values>): UseControllerReturn<Values>['field'] & { error?: string } {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  return { ...field, error: translateValidationMessage(t, fieldState.error?.message) };
}

/** A label above an input, with its error or hint below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <FormControl isInvalid={Boolean(error)} style={{ gap: 6 }}>
      <Text variant="secondary" weight="semibold" color="textSecondary">
        {label}
      </Text>
      {children}
      <FormControlError>
        <Text role="alert" variant="secondary" color="danger">
          {error}
        </Text>
      </FormControlError>
      {hint && !error ? (
        <FormControlHelper>
          <Text variant="secondary" color="textMuted">
            {hint}
          </Text>
        </FormControlHelper>
      ) : null}
    </FormControl>
  );
}

export function FormSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Section title={title}>
      <Card gap={16}>{children}</Card>
    </Section>
  );
}
