import { fireEvent, screen } from '@testing-library/react-native';

import { mockApi } from '@/testing/api';
import { renderScreen } from '@/testing/render';

import { ProblemReportCard } from './ProblemReportCard';

test('Retry offers Report a problem after a failed request', async () => {
  mockApi({
    'GET /payments/1/dispute': jest
      .fn()
      .mockReturnValueOnce([500, {}])
      .mockReturnValue([200, { dispute: null, canOpen: true, deadline: null }]),
  });
  renderScreen(() => <ProblemReportCard paymentId="1" />);

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Report a problem')).toBeOnTheScreen();
});
