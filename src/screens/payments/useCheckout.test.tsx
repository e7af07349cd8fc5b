import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { Button } from '@/components/Button';
import { mockApi } from '@/testing/api';
import { renderScreen } from '@/testing/render';

import { PaymentMethodPicker } from './PaymentMethodPicker';
import { useCheckout } from './useCheckout';

const OPEN_PAYMENT = { id: 'p1', status: 'initiated', checkoutUrl: 'https://pay.test/1' };
const PAID_PAYMENT = { id: 'p1', status: 'succeeded', failureReason: null };
const DECLINED_PAYMENT = { id: 'p1', status: 'failed', failureReason: 'payment_declined' };

async function renderCheckout({ walletMinor = 0, createPurchase, settledPayment = PAID_PAYMENT }) {
  mockApi({
    'GET /wallet': () => [200, { withdrawableMinor: walletMinor }],
    'GET /payments/p1': () => [200, settledPayment],
  });
  function CheckoutScreen() {
    const checkout = useCheckout(18_500);
    const pay = () => checkout.pay({ slot: 1 }, createPurchase).catch(() => {});
    return (
      <>
        <PaymentMethodPicker checkout={checkout} />
        <Button {...checkout.buttonProps} accessibilityLabel="Pay" onPress={pay} />
      </>
    );
  }
  renderScreen(CheckoutScreen);
  await waitUntilIdle();
}

function waitUntilIdle() {
  return waitFor(() => expect(screen.getByRole('button', { name: 'Pay' })).toBeEnabled());
}

async function tapPay() {
  fireEvent.press(screen.getByRole('button', { name: 'Pay' }));
  await waitUntilIdle();
}

function listKeys(createPurchase) {
  return createPurchase.mock.calls.map(([body]) => body.checkout.idempotencyKey);
}

afterEach(() => act(() => onlineManager.setOnline(true)));

test.each([
  [18_500, 'wallet'],
  [18_499, 'card'],
])('a balance of %i preselects the %s', async (walletMinor, expectedMethod) => {
  const createPurchase = jest.fn(async () => ({ payment: PAID_PAYMENT }));
  await renderCheckout({ walletMinor, createPurchase });

  await tapPay();

  expect(createPurchase.mock.calls[0][0].checkout.method).toBe(expectedMethod);
});

test('a retry after a lost response keeps the idempotency key', async () => {
  const createPurchase = jest.fn().mockRejectedValue(new Error('Timeout.'));
  await renderCheckout({ createPurchase });

  await tapPay();
  await tapPay();

  const [firstKey, secondKey] = listKeys(createPurchase);
  expect(secondKey).toBe(firstKey);
});

test('a retry after a declined card uses a new idempotency key', async () => {
  const createPurchase = jest.fn(async () => ({ payment: OPEN_PAYMENT }));
  await renderCheckout({ createPurchase, settledPayment: DECLINED_PAYMENT });

  await tapPay();
  await tapPay();

  expect(new Set(listKeys(createPurchase)).size).toBe(2);
});

test('a declined card is explained and offers Try again', async () => {
  const createPurchase = async () => ({ payment: OPEN_PAYMENT });
  await renderCheckout({ createPurchase, settledPayment: DECLINED_PAYMENT });

  await tapPay();

  expect(screen.getByText('Your card was declined and nothing was charged.')).toBeOnTheScreen();
  expect(screen.getByText(/Try again/)).toBeOnTheScreen();
});

test('Pay is disabled offline, with the reason', async () => {
  await renderCheckout({ createPurchase: jest.fn() });

  act(() => onlineManager.setOnline(false));

  expect(screen.getByRole('button', { name: 'Pay' })).toBeDisabled();
  expect(screen.getByText('Connect to the internet to pay.')).toBeOnTheScreen();
});
