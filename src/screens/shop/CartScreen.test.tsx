import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { replaceCart, useCart } from '@/stores/cart';
import { mockApi } from '@/testing/api';
import { renderScreen } from '@/testing/render';

import { CartScreen } from './CartScreen';

const SHOP = { id: '00000000-0000-4000-8000-000000000002', name: 'Shop', category: 'shop' };
const PRODUCT = { id: 'food', title: 'Cat food', category: 'food', priceMinor: 4000, stock: 2 };
const ADDRESS = { id: 'home', label: 'home', district: 'Al Malaz', building: '12' };

function renderCart({ quantity = 1, addresses = [ADDRESS], isShopAvailable = true } = {}) {
  replaceCart(SHOP.id, [{ productId: PRODUCT.id, quantity, priceMinor: PRODUCT.priceMinor }]);
  mockApi({
    'GET /addresses': () => [200, { items: addresses }],
    'GET /wallet': () => [200, { withdrawableMinor: 0 }],
    'POST /orders/quote': ({ body: { items } }) => {
      const availability = items[0].quantity > PRODUCT.stock ? 'insufficient_stock' : 'available';
      const totals = { subtotalMinor: 4000, deliveryFeeMinor: 1500, totalMinor: 5500 };
      const lines = [{ product: PRODUCT, availability, totalMinor: 4000 }];
      return [200, { provider: SHOP, isShopAvailable, lines, ...totals }];
    },
  });
  renderScreen(CartScreen);
}

test('too little stock offers to keep what is left', async () => {
  renderCart({ quantity: 5 });

  fireEvent.press(await screen.findByRole('button', { name: 'Keep 2' }));

  expect(await screen.findByRole('button', { name: /^Pay/, disabled: false })).toBeOnTheScreen();
  expect(useCart.getState().lines[0]?.quantity).toBe(2);
});

test('without an address, Pay is disabled and says why', async () => {
  renderCart({ addresses: [] });

  expect(await screen.findByText('Add a delivery address to continue.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Pay/ })).toBeDisabled();
});

test('a shop that stopped taking orders is explained', async () => {
  renderCart({ isShopAvailable: false });

  expect(await screen.findByText('This shop isn’t taking orders right now.')).toBeOnTheScreen();
});

test('one more than the stock is refused with the reason', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  renderCart({ quantity: PRODUCT.stock });

  fireEvent.press(await screen.findByRole('button', { name: /^One more/ }));

  expect(announce).toHaveBeenLastCalledWith('The shop has no more of this product.');
  expect(useCart.getState().lines[0]?.quantity).toBe(PRODUCT.stock);
});
