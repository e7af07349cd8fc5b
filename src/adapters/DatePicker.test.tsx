import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderScreen } from '@/testing/render';

import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

test.each([0, 1, 23])('a date picked at hour %i keeps its calendar date', async (hour) => {
  jest.useFakeTimers();
  const onSelect = jest.fn();
  renderScreen(() => (
    <DatePicker title="Birth date" value="2024-03-01" onSelect={onSelect} onClose={() => {}} />
  ));
  await act(() => jest.advanceTimersByTimeAsync(100));

  act(() => DateTimePicker.mock.lastCall[0].onValueChange({}, new Date(2024, 2, 5, hour)));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onSelect).toHaveBeenCalledWith('2024-03-05');
});
