import { createUserStore } from './userStorage';

// The server's limits for one order.
export const MAX_QUANTITY = 99;
export const MAX_LINE_COUNT = 50;

export interface CartLine {
  productId: string;
  quantity: number;
  /** The price when the product was added. It only explains a later change. */
  priceMinor: number;
}

interface Cart {
  providerId: string | null;
  lines: CartLine[];
  /** The last chosen address. It outlives the lines. */
  addressId: string | null;
}

/** The products of one shop. */
export const useCart = createUserStore<Cart>('cart', {
  providerId: null,
  lines: [],
  addressId: null,
});

export function useCartQuantity(productId: string): number {
  return useCart((cart) => cart.lines.find((line) => line.productId === productId)?.quantity ?? 0);
}

/** Returns the number of units in the cart, or 0 when the cart is not of the given `providerId`. */
export function useCartItemCount(providerId?: string): number {
  return useCart((cart) =>
    providerId && providerId !== cart.providerId
      ? 0
      : cart.lines.reduce((count, line) => count + line.quantity, 0),
  );
}

export function replaceCart(providerId: string | null, lines: CartLine[]): void {
  void useCart.setState({ providerId: lines.length > 0 ? providerId : null, lines });
}

export function clearCart(): void {
  replaceCart(null, []);
}

/** Adds `line` unless its product is in the cart. Another shop's lines are dropped. */
export function addCartLine(providerId: string, line: CartLine): void {
  const cart = useCart.getState();
  const lines = cart.providerId === providerId ? cart.lines : [];
  if (lines.some(({ productId }) => productId === line.productId)) return;
  replaceCart(providerId, [...lines, line]);
}

/** A `quantity` of 0 removes the line. */
export function setCartQuantity(productId: string, quantity: number): void {
  const { providerId, lines } = useCart.getState();
  replaceCart(
    providerId,
    lines
      .map((line) => (line.productId === productId ? { ...line, quantity } : line))
      .filter((line) => line.quantity > 0),
  );
}

export function setCartAddress(addressId: string): void {
  void useCart.setState({ addressId });
}
