import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { mockApi } from '@/testing/api';
import { renderScreen } from '@/testing/render';

import { AddPetScreen } from './AddPetScreen';

const NAME_TOO_LONG = { code: 'invalid_input', fields: { name: { code: 'too_long', limit: 40 } } };

test('a server field error shows beside its field and keeps the text', async () => {
  mockApi({ 'POST /pets': () => [422, NAME_TOO_LONG] });
  renderScreen(AddPetScreen);

  fireEvent.changeText(screen.getByLabelText('Name'), 'Mishmish');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Use at most 40 characters.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mishmish');
});

test('a weight in Arabic digits is sent as a number', async () => {
  const requests = mockApi({ 'POST /pets': () => [422, NAME_TOO_LONG] });
  renderScreen(AddPetScreen);

  fireEvent.changeText(screen.getByLabelText('Weight'), '٤٫٢');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect(requests[0]?.body.weightKg).toBe(4.2));
});
