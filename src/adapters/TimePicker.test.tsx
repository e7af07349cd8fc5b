import { act } from '@testing-library/react-native';

import { confirmPickerValue, getPickerOptions } from '@/testing/fakeDateTimePicker';
import { renderScreen } from '@/testing/render';

import { TimePicker } from './TimePicker';

jest.mock('@react-native-community/datetimepicker', () =>
  jest.requireActual('@/testing/fakeDateTimePicker'),
);

async function renderPicker(value, onSelect = () => {}) {
  jest.useFakeTimers();
  renderScreen(() => (
    <TimePicker title="Opens" value={value} onSelect={onSelect} onClose={() => {}} />
  ));
  await act(() => jest.advanceTimersByTimeAsync(100));
}

test('the picker opens at the given minute of the day', async () => {
  await renderPicker(17 * 60 + 30);

  const { mode, value } = getPickerOptions();

  expect([mode, value.getHours(), value.getMinutes()]).toEqual(['time', 17, 30]);
});

test.each([
  [0, 0, 0],
  [23, 55, 1435],
])('%i:%i is reported as minute %i', async (hour, minute, expected) => {
  const onSelect = jest.fn();
  await renderPicker(540, onSelect);

  confirmPickerValue(new Date(2027, 5, 1, hour, minute));

  expect(onSelect).toHaveBeenCalledWith(expected);
});
