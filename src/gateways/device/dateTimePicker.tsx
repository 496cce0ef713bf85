import NativeDateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import type { DateTimePickerProps, DateTimePickerView } from '../dateTimePicker';

const IOS_DISPLAYS = { date: 'inline', time: 'spinner' } as const;

function DeviceDateTimePicker(props: DateTimePickerProps): ReactNode {
  return (
    <NativeDateTimePicker
      mode={props.mode}
      value={props.value}
      display={Platform.OS === 'ios' ? IOS_DISPLAYS[props.mode] : 'default'}
      locale={props.locale}
      themeVariant={props.colorScheme}
      accessibilityLabel={props.label}
      onValueChange={(_event, value) => props.onChange(value)}
      onDismiss={props.onDismiss}
    />
  );
}

export const deviceDateTimePicker: DateTimePickerView = {
  presentation: Platform.OS === 'android' ? 'dialog' : 'inline',
  Component: DeviceDateTimePicker,
};
