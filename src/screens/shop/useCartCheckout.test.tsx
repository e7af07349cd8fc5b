import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { Button } from '@/components/Button';
import { replaceCart } from '@/stores/cart';
import { mockApi } from '@/testing/api';
import { renderScreen } from '@/testing/render';

import { useCartCheckout } from './useCartCheckout';

test('a processor failure hands over the unpaid order that holds the stock', async () => {
  const onOrdered = jest.fn();
  replaceCart('shop', [{ productId: 'food', quantity: 1, priceMinor: 4000 }]);
  mockApi({
    'GET /addresses': () => [200, { items: [{ id: 'home' }] }],
    'GET /wallet': () => [200, { withdrawableMinor: 0 }],
    'POST /orders/quote': () => [200, { isShopAvailable: true, lines: [], totalMinor: 5500 }],
    'POST /orders': () => [
      503,
      { code: 'processor_unavailable', details: { purchaseId: 'unpaid' } },
    ],
  });
  function PayButton() {
    return <Button {...useCartCheckout('shop', onOrdered).payButtonProps} />;
  }
  renderScreen(PayButton);

  fireEvent.press(await screen.findByRole('button', { name: /55\.00/, disabled: false }));

  await waitFor(() => expect(onOrdered).toHaveBeenCalledWith('unpaid'));
});
