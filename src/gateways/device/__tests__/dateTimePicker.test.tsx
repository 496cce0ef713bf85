import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { deviceDateTimePicker } from '../dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { Component: Picker } = deviceDateTimePicker;
const isAndroid = Platform.OS === 'android';

function buildPicker(onChange = jest.fn()) {
  const value = new Date('2027-01-08T10:00Z');
  return <Picker mode="date" value={value} onChange={onChange} onDismiss={jest.fn()} />;
}

beforeEach(() => jest.clearAllMocks());

test('a selection reaches the latest onChange', () => {
  const onChange = jest.fn();
  const selectedValue = new Date('2027-01-11T10:00Z');
  render(buildPicker()).rerender(buildPicker(onChange));
  const nativePicker = isAndroid ? DateTimePickerAndroid.open : NativeDateTimePicker;

  nativePicker.mock.lastCall[0].onValueChange({}, selectedValue);

  expect(onChange).toHaveBeenCalledWith(selectedValue);
});

test('a rerender does not reopen the dialog', () => {
  render(buildPicker()).rerender(buildPicker());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});
