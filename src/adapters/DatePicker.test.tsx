import { act } from '@testing-library/react-native';

import { confirmPickerValue } from '@/testing/fakeDateTimePicker';
import { renderScreen } from '@/testing/render';

import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () =>
  jest.requireActual('@/testing/fakeDateTimePicker'),
);

test.each([0, 1, 23])('a date picked at hour %i keeps its calendar date', async (hour) => {
  jest.useFakeTimers();
  const onSelect = jest.fn();
  renderScreen(() => (
    <DatePicker title="Birth date" value="2024-03-01" onSelect={onSelect} onClose={() => {}} />
  ));
  await act(() => jest.advanceTimersByTimeAsync(100));

  confirmPickerValue(new Date(2024, 2, 5, hour));

  expect(onSelect).toHaveBeenCalledWith('2024-03-05');
});
