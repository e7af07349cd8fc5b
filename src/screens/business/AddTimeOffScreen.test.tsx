import { fireEvent, screen } from '@testing-library/react-native';

import { Button } from '@/components/Button';
import { mockApi } from '@/testing/api';
import { renderScreen } from '@/testing/render';

import { AddTimeOffScreen } from './AddTimeOffScreen';

const adapters = {
  DatePicker: ({ onSelect }) => (
    <Button label="12 January" onPress={() => onSelect('2027-01-12')} />
  ),
  TimePicker: ({ onSelect }) => <Button label="3 PM" onPress={() => onSelect(15 * 60)} />,
};

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

async function openFormWithTimes() {
  mockApi({
    'GET /business': () => [200, { business: { today: '2027-01-10' } }],
    'GET /business/resources': () => [200, { items: [] }],
  });
  renderScreen(AddTimeOffScreen, { adapters });
  fireEvent.press(await screen.findByRole('switch', { name: 'Whole days' }));
}

test('a start after the end moves the end to an hour later', async () => {
  await openFormWithTimes();

  pressButton(/^From/);
  pressButton('3 PM');

  expect(await screen.findByRole('button', { name: /^Until: 4:00\sPM/ })).toBeOnTheScreen();
});

test('times over several days are described as one continuous range', async () => {
  await openFormWithTimes();

  pressButton(/^Last day/);
  pressButton('12 January');

  expect(await screen.findByText(/blocks all the time from Sun.10.Jan/)).toBeOnTheScreen();
});
