import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';
import { useGateways } from '@/hooks/useGateways';
import { useTheme } from '@/theme/useTheme';

import { Button, Column, Row, Sheet } from '../common';
import { type ControlProps, Field, type FieldProps, useField } from './Field';
import { PickerButton } from './PickerButton';

const MODE_ICONS = { date: 'calendar-outline', time: 'time-outline' } as const;

interface DateTimeProps extends FieldProps {
  mode: 'date' | 'time' | 'datetime';
}

interface ValueProps {
  value: Date;
  onChange(value: Date): void;
}

export function DateTimeInput({
  mode,
  value,
  onChange,
  ...fieldProps
}: DateTimeProps & ValueProps): ReactNode {
  const partProps = { label: fieldProps.label, value, onChange };
  return (
    <Field {...fieldProps}>
      <Row gap={8} wrap>
        {mode !== 'time' && <DateTimePart mode="date" {...partProps} />}
        {mode !== 'date' && <DateTimePart mode="time" {...partProps} />}
      </Row>
    </Field>
  );
}

export function DateTimeField<Values extends FieldValues>({
  control,
  name,
  ...inputProps
}: ControlProps<Values> & DateTimeProps): ReactNode {
  const { value, error, onChange } = useField({ control, name });
  return <DateTimeInput {...inputProps} value={value} error={error} onChange={onChange} />;
}

function DateTimePart({
  mode,
  label,
  value,
  onChange,
}: ValueProps & { mode: 'date' | 'time'; label: string }): ReactNode {
  const { t, i18n } = useTranslation();
  const { formatDate, formatTime } = useFormat();
  const { colorScheme } = useTheme();
  const { presentation, Component: Picker } = useGateways().DateTimePicker;
  const [isOpen, setIsOpen] = useState(false);
  const closePicker = (): void => setIsOpen(false);

  function handleChange(selectedValue: Date): void {
    if (presentation === 'dialog') closePicker();
    onChange(selectedValue);
  }

  const picker = (
    <Picker
      mode={mode}
      label={label}
      value={value}
      locale={i18n.language}
      colorScheme={colorScheme}
      onChange={handleChange}
      onDismiss={closePicker}
    />
  );
  return (
    <>
      <PickerButton
        label={label}
        text={mode === 'date' ? formatDate(value) : formatTime(value)}
        icon={MODE_ICONS[mode]}
        onPress={() => setIsOpen(true)}
      />
      {presentation === 'dialog' ? (
        isOpen && picker
      ) : (
        <Sheet title={label} icon={MODE_ICONS[mode]} isOpen={isOpen} onClose={closePicker}>
          <Column align="center">{picker}</Column>
          <Button label={t('common.done')} onPress={closePicker} />
        </Sheet>
      )}
    </>
  );
}
