import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type { DateTimePickerProps, DateTimePickerView } from '../dateTimePicker';

const INLINE_DISPLAYS = { date: 'inline', time: 'spinner' } as const;

function InlinePicker(props: DateTimePickerProps): ReactNode {
  return (
    <NativeDateTimePicker
      mode={props.mode}
      value={props.value}
      display={INLINE_DISPLAYS[props.mode]}
      locale={props.locale}
      themeVariant={props.colorScheme}
      accessibilityLabel={props.label}
      onValueChange={(_event, value) => props.onChange(value)}
    />
  );
}

// The library's Android component resets the dialog's selection whenever a callback prop changes.
function DialogPicker({ mode, value, onChange, onDismiss }: DateTimePickerProps): null {
  const handleChange = useEffectEvent(onChange);
  const handleDismiss = useEffectEvent(onDismiss);
  const valueMs = value.getTime();

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: new Date(valueMs),
      onValueChange: (_event, selectedValue) => handleChange(selectedValue),
      onDismiss: () => handleDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode, valueMs]);

  return null;
}

export const deviceDateTimePicker: DateTimePickerView =
  Platform.OS === 'android'
    ? { presentation: 'dialog', Component: DialogPicker }
    : { presentation: 'inline', Component: InlinePicker };
