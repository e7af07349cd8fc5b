import { fireEvent, screen } from '@testing-library/react-native';

import { mockApi } from '@/testing/api';
import { renderScreen } from '@/testing/render';

import { ProviderReviews } from './ProviderReviews';
import { TripRatingCard } from './TripRatingCard';
import { VisitRatingCard } from './VisitRatingCard';

const SUMMARY = { average: 5, count: 1, breakdown: [{ stars: 5, count: 1 }] };
const REVIEW = {
  id: 'review',
  stars: 5,
  text: 'Very gentle.',
  createdAt: '2027-01-05T10:00:00Z',
  author: { id: 'author', name: 'Sara', avatar: null },
};
const REVIEW_HANDLERS = {
  'GET /providers/1/rating': () => [200, SUMMARY],
  'GET /providers/1/reviews': () => [200, { items: [REVIEW], nextCursor: null }],
};

function createFlakyHandler(data) {
  return jest.fn().mockReturnValueOnce([500, {}]).mockReturnValue([200, data]);
}

test.each([
  ['visit', '/bookings/1/rating', () => <VisitRatingCard bookingId="1" />, 'How did it go?'],
  ['trip', '/trips/1/rating', () => <TripRatingCard tripId="1" />, 'How was the trip?'],
])('Retry shows the %s rating form after a failed request', async (_, path, Card, question) => {
  mockApi({ [`GET ${path}`]: createFlakyHandler({ canRate: true, rating: null }) });
  renderScreen(Card);

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText(question)).toBeOnTheScreen();
});

test('a shop reads the review of an order, which has no courier rating', async () => {
  const state = { tripRating: REVIEW, courierRating: null, canRate: false, isShopReview: true };
  mockApi({ 'GET /trips/1/rating': () => [200, state] });

  renderScreen(() => <TripRatingCard tripId="1" />, { profile: { role: 'provider' } });

  expect(await screen.findByText('Very gentle.')).toBeOnTheScreen();
});

test.each(Object.keys(REVIEW_HANDLERS))('Retry shows the reviews after %s fails', async (key) => {
  const [, data] = REVIEW_HANDLERS[key]();
  mockApi({ ...REVIEW_HANDLERS, [key]: createFlakyHandler(data) });
  renderScreen(() => <ProviderReviews providerId="1" />);

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Very gentle.')).toBeOnTheScreen();
});

test.each([
  ['owner', 1],
  ['moderator', 0],
])('the %s sees %i Report buttons on a review', async (role, buttonCount) => {
  mockApi(REVIEW_HANDLERS);
  renderScreen(() => <ProviderReviews providerId="1" />, { profile: { role } });

  await screen.findByText('Very gentle.');

  expect(screen.queryAllByRole('button', { name: /^Report/ })).toHaveLength(buttonCount);
});
