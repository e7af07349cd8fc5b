import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { AndroidPickerDialog } from './AndroidPickerDialog';

jest.mock('@react-native-community/datetimepicker', () =>
  jest.requireActual('@/testing/fakeDateTimePicker'),
);

beforeEach(jest.clearAllMocks);

function buildDialog(onSelect = () => {}) {
  return (
    <AndroidPickerDialog mode="date" value={new Date(0)} onSelect={onSelect} onClose={() => {}} />
  );
}

test('a re-render does not reopen the dialog', () => {
  render(buildDialog());

  screen.rerender(buildDialog());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('the selection reaches the latest callback', () => {
  const onSelect = jest.fn();
  render(buildDialog());
  screen.rerender(buildDialog(onSelect));

  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, new Date(5));

  expect(onSelect).toHaveBeenCalledWith(new Date(5));
});

test('unmounting dismisses the dialog', () => {
  render(buildDialog());

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
