import { addCartLine, clearCart, setCartAddress, setCartQuantity, useCart } from './cart';

const FOOD = { productId: 'food', quantity: 1, priceMinor: 4000 };
const TOY = { productId: 'toy', quantity: 1, priceMinor: 1500 };

beforeEach(clearCart);

test('a repeated add keeps one line', () => {
  addCartLine('shop', FOOD);
  addCartLine('shop', FOOD);

  expect(useCart.getState().lines).toEqual([FOOD]);
});

test('another shop’s product replaces the lines', () => {
  addCartLine('shop', FOOD);
  addCartLine('other-shop', TOY);

  expect(useCart.getState()).toMatchObject({ providerId: 'other-shop', lines: [TOY] });
});

test('removing the last line frees the cart for any shop', () => {
  addCartLine('shop', FOOD);

  setCartQuantity('food', 0);

  expect(useCart.getState()).toMatchObject({ providerId: null, lines: [] });
});

test('clearing the cart keeps the chosen address', () => {
  setCartAddress('home');

  clearCart();

  expect(useCart.getState().addressId).toBe('home');
});
