import { act, fireEvent, screen } from '@testing-library/react-native';

import { invalidateTags } from '@/api/queryClient';
import { mockApi } from '@/testing/api';
import { PROFILE, renderScreen } from '@/testing/render';

import { WithdrawalQueue } from './WithdrawalQueue';

const GROUPED_IBAN = 'SA03 8000 0000 6080 1016 7519';

async function startTransfer() {
  const withdrawal = {
    id: 'first',
    amountMinor: 80_000,
    holderName: 'Sara',
    ibanSuffix: '7519',
    createdAt: '2027-01-10T09:00:00Z',
    user: { ...PROFILE, role: 'provider' },
    allowedActions: ['claim_withdrawal', 'reject_withdrawal'],
  };
  mockApi({
    'GET /moderation/withdrawals': () => [200, { items: [{ ...withdrawal }], nextCursor: null }],
    'POST /moderation/withdrawals/first/claim': () => [
      200,
      { ...withdrawal, iban: GROUPED_IBAN.replaceAll(' ', '') },
    ],
  });
  const { queryClient } = renderScreen(() => <WithdrawalQueue openDecision={() => {}} />);
  fireEvent.press(await screen.findByRole('button', { name: 'Start transfer' }));
  await screen.findByText(GROUPED_IBAN);
  return { withdrawal, queryClient };
}

test('the open sheet hides the IBAN once a colleague takes the transfer over', async () => {
  const { withdrawal, queryClient } = await startTransfer();

  withdrawal.allowedActions = [];
  await act(() => invalidateTags(queryClient, ['moderation']));

  expect(await screen.findByText(/Another moderator has this transfer/)).toBeOnTheScreen();
  expect(screen.queryByText(GROUPED_IBAN)).toBeNull();
});
