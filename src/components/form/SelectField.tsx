import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDisclosure } from '@/hooks/useDisclosure';

import { type ChoiceProps, type IconName, type Option, OptionSheet } from '../common';
import { type ControlProps, Field, type FieldProps, useField } from './Field';
import { PickerButton } from './PickerButton';

type SelectValue = string | number | null;

interface SelectProps extends FieldProps {
  /** Shown in the sheet's header. */
  icon?: IconName;
  placeholder?: string;
}

export function SelectInput<Value extends SelectValue>({
  label,
  hint,
  error,
  icon,
  placeholder,
  ...choiceProps
}: ChoiceProps<Value> & SelectProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const selectedOption = choiceProps.options.find((option) => option.value === choiceProps.value);
  return (
    <Field label={label} hint={hint} error={error}>
      <PickerButton
        label={label}
        text={selectedOption?.label ?? placeholder ?? t('common.choose')}
        isPlaceholder={!selectedOption}
        isInvalid={Boolean(error)}
        onPress={sheet.open}
      />
      <OptionSheet
        {...choiceProps}
        title={label}
        icon={icon}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      />
    </Field>
  );
}

export function SelectField<Values extends FieldValues>({
  control,
  name,
  ...inputProps
}: ControlProps<Values> & SelectProps & { options: readonly Option<SelectValue>[] }): ReactNode {
  const { value, error, onChange } = useField({ control, name });
  return <SelectInput {...inputProps} value={value} error={error} onChange={onChange} />;
}
