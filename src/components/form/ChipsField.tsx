import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { MIN_TOUCH_SIZE, RADII } from '@/theme/tokens';
import { createStyles } from '@/theme/useTheme';

import { type ChoiceProps, Icon, type Option, Row, Text, Touchable } from '../common';
import { type ControlProps, Field, type FieldProps, useField } from './Field';

interface ChipProps {
  label: string;
  role?: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  onPress(): void;
}

export function Chip({ label, role = 'button', isSelected, onPress }: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {isSelected && <Icon name="checkmark" size={16} color="blue" />}
      <Text variant="secondary" weight="semibold" color={isSelected ? 'blue' : 'textSecondary'}>
        {label}
      </Text>
    </Touchable>
  );
}

export function ChipsInput<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: ChoiceProps<Value> & FieldProps): ReactNode {
  return (
    <Field {...fieldProps}>
      <Row wrap gap={8} role="radiogroup" aria-label={fieldProps.label}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}

export function ChipsField<Values extends FieldValues>({
  control,
  name,
  ...inputProps
}: ControlProps<Values> & FieldProps & { options: readonly Option<unknown>[] }): ReactNode {
  const { value, error, onChange } = useField({ control, name });
  return <ChipsInput {...inputProps} value={value} error={error} onChange={onChange} />;
}

const useStyles = createStyles(({ colors, hues }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingHorizontal: 12,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inputBackground,
  },
  selected: { borderColor: colors.primaryText, backgroundColor: hues.blue.tint },
}));
