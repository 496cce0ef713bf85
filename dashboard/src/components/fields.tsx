import { type ComponentProps, type ReactNode, useId } from 'react';
import { useTranslation } from 'react-i18next';

import { translateValidationMessage } from '@/i18n/messages';

export interface Option {
  value: string;
  label: string;
}

export function Field({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <label className="field">
      <span>{label}</span>
      {children}
    </label>
  );
}

interface TextFieldProps extends ComponentProps<'input'> {
  label: string;
  /** A translation key from a form schema. */
  errorKey?: string;
}

export function TextField({ label, errorKey, ...props }: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const errorId = useId();
  return (
    <div className="fill">
      <Field label={label}>
        <input {...props} aria-invalid={Boolean(errorKey)} aria-describedby={errorKey && errorId} />
      </Field>
      {errorKey && (
        <small id={errorId} role="alert" className="field-error">
          {translateValidationMessage(t, errorKey)}
        </small>
      )}
    </div>
  );
}

interface SelectProps extends Omit<ComponentProps<'select'>, 'onChange'> {
  options: readonly Option[];
  /** The label of an additional first option, whose value is ''. */
  emptyLabel?: string;
  onChange(value: string): void;
}

export function Select({ options, emptyLabel, value, onChange, ...props }: SelectProps): ReactNode {
  return (
    <select {...props} value={value ?? ''} onChange={(event) => onChange(event.target.value)}>
      {emptyLabel && <option value="">{emptyLabel}</option>}
      {options.map((option) => (
        <option key={option.value} value={option.value}>
          {option.label}
        </option>
      ))}
    </select>
  );
}
