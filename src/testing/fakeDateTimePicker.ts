// Use it in place of the library:
// jest.mock('@react-native-community/datetimepicker', () => require('@/testing/fakeDateTimePicker'));
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

const DateTimePicker = jest.fn(() => null);
export default DateTimePicker;

export const DateTimePickerAndroid = { open: jest.fn(), dismiss: jest.fn() };

/** Returns the props of iOS's picker, or the options of Android's dialog. */
export function getPickerOptions() {
  return (Platform.OS === 'ios' ? DateTimePicker : DateTimePickerAndroid.open).mock.lastCall[0];
}

export function confirmPickerValue(date) {
  act(() => getPickerOptions().onValueChange({}, date));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}
