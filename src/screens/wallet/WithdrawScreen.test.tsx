import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { mockApi } from '@/testing/api';
import { renderScreen } from '@/testing/render';

import { WithdrawScreen } from './WithdrawScreen';

async function renderForm(withdrawableMinor) {
  const overview = {
    balance: { withdrawableMinor },
    minWithdrawalMinor: 5000,
    lastBankAccount: { iban: 'SA0380000000608010167519', holderName: 'Sara' },
  };
  const requests = mockApi({
    'GET /wallet/overview': () => [200, overview],
    'POST /wallet/withdrawals': () => [504, {}],
  });
  renderScreen(WithdrawScreen);
  await screen.findByLabelText('Amount');
  return () => requests.filter(({ key }) => key.startsWith('POST')).map(({ body }) => body);
}

const getSubmitButton = () => screen.getByRole('button', { name: 'Request withdrawal' });

test('an amount in Arabic digits is sent in minor units', async () => {
  const listBodies = await renderForm(200_000);

  fireEvent.changeText(screen.getByLabelText('Amount'), '١٬٢٥٠٫٥');
  fireEvent.press(getSubmitButton());

  await waitFor(() => expect(listBodies()[0]?.amountMinor).toBe(125_050));
});

test('a retry after a gateway timeout keeps the idempotency key', async () => {
  const listBodies = await renderForm(10_000);
  fireEvent.press(screen.getByRole('button', { name: 'Use all' }));

  for (const expectedCount of [1, 2]) {
    fireEvent.press(getSubmitButton());
    await waitFor(() => expect(listBodies()).toHaveLength(expectedCount));
    await waitFor(() => expect(getSubmitButton()).toBeEnabled());
  }

  const [firstBody, secondBody] = listBodies();
  expect(secondBody).toEqual(firstBody);
});

test('a balance below the minimum disables the request and says why', async () => {
  await renderForm(4999);

  expect(getSubmitButton()).toBeDisabled();
  expect(screen.getByText(/You can withdraw once .*50\.00 is available/)).toBeOnTheScreen();
});
