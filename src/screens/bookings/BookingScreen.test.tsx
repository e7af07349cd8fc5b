import { fireEvent, screen } from '@testing-library/react-native';

import { mockApi } from '@/testing/api';
import { PROFILE, renderScreen } from '@/testing/render';

import { BookingScreen } from './BookingScreen';
import { RescheduleScreen } from './RescheduleScreen';

jest.useFakeTimers();

const TIME = '2027-01-05T17:30:00+03:00';
const PAYMENT = {
  id: 'payment',
  status: 'succeeded',
  method: 'card',
  amountMinor: 20_500,
  refundStatus: 'none',
  refundDestination: null,
};
const REFUNDED_PAYMENT = { ...PAYMENT, refundStatus: 'refunded', refundDestination: 'card' };
const BOOKING = {
  id: 'booking',
  number: 10_001,
  kind: 'visit',
  title: 'Check-up',
  createdAt: TIME,
  startAt: TIME,
  allowedActions: [],
  basePriceMinor: 20_000,
  feeMinor: 500,
  totalMinor: 20_500,
  earningMinor: 20_000,
  owner: PROFILE,
  pet: { name: 'Mishmish', species: 'cat', cover: null },
  provider: { id: 'clinic', name: 'Clinic', category: 'clinic', cover: null },
  resource: { name: 'Dr. Sara' },
  payment: PAYMENT,
};

function renderBooking(Screen, role, attributes, timeline = []) {
  const booking = { ...BOOKING, ...attributes };
  const startTimes = ['2027-01-13T09:00:00+03:00'];
  mockApi({
    'GET /bookings/booking': () => [200, { booking, timeline, expectedResponseDeadline: TIME }],
    'GET /bookings/booking/availability': () => [
      200,
      { items: [{ date: '2027-01-13', startTimes }] },
    ],
    'GET /bookings/booking/quote': () => [500, {}],
    'GET /bookings/booking/rating': () => [200, { rating: null, canRate: false }],
    'GET /payments/payment/dispute': () => [200, { dispute: null, canOpen: false }],
    'GET /providers/clinic': () => [200, { provider: BOOKING.provider, resources: [] }],
  });
  renderScreen(Screen, { params: { id: 'booking' }, profile: { role } });
}

test('a provider sees no earning from a completed booking that was refunded', async () => {
  renderBooking(BookingScreen, 'provider', { status: 'completed', payment: REFUNDED_PAYMENT });

  await screen.findByText(/refunded after a reported problem/);

  expect(screen.queryByText('You earn')).toBeNull();
});

test.each([
  ['owner', 'You cancelled'],
  ['provider', 'Cancelled by the customer'],
])('the %s reads an owner’s cancellation as "%s"', async (role, expected) => {
  const attributes = { status: 'cancelled', payment: REFUNDED_PAYMENT };

  renderBooking(BookingScreen, role, attributes, [{ action: 'cancel', createdAt: TIME }]);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('a new time cannot be requested while its cancellation terms are unknown', async () => {
  renderBooking(RescheduleScreen, 'owner', { status: 'confirmed' });

  fireEvent.press(await screen.findByRole('radio', { name: '9:00 AM' }));

  await screen.findByText('We couldn’t load the cancellation terms.');
  expect(screen.getByRole('button', { name: 'Request new time' })).toBeDisabled();
});
