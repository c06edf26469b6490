import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DatePicker } from '@/device/DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function openPicker() {
  const callbacks = { onSelect: jest.fn(), onClose: jest.fn() };
  render(
    <DatePicker
      value="2027-01-01"
      minimumDate="2000-01-01"
      maximumDate="2027-01-07"
      {...callbacks}
    />,
  );
  const nativePicker = Platform.OS === 'android' ? DateTimePickerAndroid.open : DateTimePicker;
  return { ...callbacks, nativeOptions: nativePicker.mock.lastCall[0] };
}

test('opens on January 1 in Los Angeles', () => {
  expect(openPicker().nativeOptions.value.toDateString()).toBe('Fri Jan 01 2027');
});

test('selects December 31 for a time that is January 1 in UTC', () => {
  const { nativeOptions, onSelect } = openPicker();

  nativeOptions.onValueChange({}, new Date('2026-12-31T21:00:00-08:00'));

  expect(onSelect).toHaveBeenCalledWith('2026-12-31');
});

test('closes after a selection only on Android', () => {
  const { nativeOptions, onClose } = openPicker();

  nativeOptions.onValueChange({}, nativeOptions.value);

  expect(onClose).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
