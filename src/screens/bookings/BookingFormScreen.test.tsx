import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { mockApi } from '@/testing/api';
import { renderScreen } from '@/testing/render';

import { BookingFormScreen } from './BookingFormScreen';

jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('crypto').randomUUID() }));

jest.useFakeTimers();

const SLOT = '2027-01-13T17:30:00+03:00';
const MORNING_SLOT = '2027-01-13T09:00:00+03:00';
const SERVICE = {
  id: 'service',
  kind: 'visit',
  title: 'Check-up',
  durationMinutes: 30,
  species: ['cat'],
};
const CAT = { id: 'cat', name: 'Mishmish', species: 'cat', cover: null };
const DOG = { id: 'dog', name: 'Loza', species: 'dog', cover: null };
const PRICE = { basePriceMinor: 20_000, discountMinor: 0, feeMinor: 500, totalMinor: 20_500 };

/** Renders the form. After the first checkout, the owner's own hold makes the slot busy. */
function renderForm(checkoutResponse, { pets = [CAT], startTimes = [SLOT] } = {}) {
  const checkoutBodies = [];
  mockApi({
    'GET /providers/clinic': () => [
      200,
      { provider: { name: 'Clinic' }, services: [SERVICE], resources: [] },
    ],
    'GET /pets': () => [200, { items: pets }],
    'GET /wallet': () => [200, { withdrawableMinor: 0 }],
    'GET /services/service/quote': () => [200, { price: PRICE, isRefundable: true }],
    'GET /services/service/availability': () => [
      200,
      { items: [{ date: '2027-01-13', startTimes: checkoutBodies.length > 0 ? [] : startTimes }] },
    ],
    'GET /bookings/unpaid/availability': () => [
      200,
      {
        items: [
          { date: '2027-01-13', startTimes: [SLOT] },
          { date: '2027-01-14', startTimes: ['2027-01-14T18:00:00+03:00'] },
        ],
      },
    ],
    'POST /bookings': ({ body }) => {
      checkoutBodies.push(body);
      return checkoutResponse;
    },
  });
  renderScreen(BookingFormScreen, { params: { providerId: 'clinic' } });
  return checkoutBodies;
}

async function pressPay(name = /^Pay/) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

async function chooseSlotAndPay() {
  fireEvent.press(await screen.findByRole('radio', { name: '5:30 PM' }));
  await pressPay();
}

test('after a processor failure, Pay repeats the same request and key', async () => {
  const bodies = renderForm([503, { code: 'processor_unavailable' }]);
  await chooseSlotAndPay();
  await screen.findByText(/can’t reach the card service/);

  await pressPay();

  await waitFor(() => expect(bodies).toEqual([bodies[0], bodies[0]]));
});

test('after a processor failure, the held slot is still offered', async () => {
  renderForm([503, { code: 'processor_unavailable', details: { purchaseId: 'unpaid' } }]);
  await chooseSlotAndPay();

  fireEvent.press(await screen.findByRole('radio', { name: '14 January 2027' }));
  fireEvent.press(screen.getByRole('radio', { name: '13 January 2027' }));

  expect(screen.getByRole('radio', { name: '5:30 PM' })).not.toBeChecked();
});

test('another period of the day clears the chosen time', async () => {
  renderForm([500, {}], { startTimes: [MORNING_SLOT, SLOT] });
  fireEvent.press(await screen.findByRole('radio', { name: '9:00 AM' }));

  fireEvent.press(screen.getByRole('radio', { name: 'Evening' }));

  expect(await screen.findByText('Choose a time to continue.')).toBeOnTheScreen();
});

test('a service with no free time does not suggest another date', async () => {
  renderForm([500, {}], { startTimes: [] });

  expect(await screen.findByText(/no free times at the moment/)).toBeOnTheScreen();
});

test('after a declined card, Try again sends the same slot with a new key', async () => {
  const payment = { status: 'failed', failureReason: 'payment_declined' };
  const bodies = renderForm([201, { booking: { payment } }]);
  await chooseSlotAndPay();

  await pressPay(/^Try again/);

  await waitFor(() => expect(bodies.map(({ startAt }) => startAt)).toEqual([SLOT, SLOT]));
  expect(bodies[1].checkout.idempotencyKey).not.toBe(bodies[0].checkout.idempotencyKey);
});

test('the only pet that the service accepts is selected', async () => {
  renderForm([500, {}], { pets: [DOG, CAT] });

  expect(await screen.findByRole('radio', { name: 'Mishmish' })).toBeChecked();
  expect(screen.queryByRole('radio', { name: 'Loza' })).toBeNull();
});
