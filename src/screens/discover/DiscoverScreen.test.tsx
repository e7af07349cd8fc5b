import { screen } from '@testing-library/react-native';

import { setPlace } from '@/stores/location';
import { mockApi } from '@/testing/api';
import { renderScreen } from '@/testing/render';

import { DiscoverScreen } from './DiscoverScreen';

function buildProvider(index) {
  return {
    id: String(index).padStart(6, '0'),
    name: `Clinic ${index}`,
    category: 'clinic',
    cover: null,
    distanceKm: index / 100,
    ratingAverage: null,
    startingPriceMinor: 12000,
    nextAvailableAt: null,
  };
}

async function renderProviders(count) {
  const items = Array.from({ length: count }, (_, index) => buildProvider(index));
  mockApi({ 'GET /providers': () => [200, { items, nextCursor: null }] });
  setPlace({ latitude: 24.7, longitude: 46.7, nameEn: 'Riyadh', nameAr: 'الرياض' });
  renderScreen(DiscoverScreen);
  await screen.findByText('Clinic 0');
}

test('5,000 results mount a bounded number of cards', async () => {
  await renderProviders(5000);

  expect(screen.getAllByTestId('provider-card').length).toBeLessThan(30);
});

test('without a map key the list has no Map button', async () => {
  await renderProviders(1);

  expect(screen.queryByRole('button', { name: 'Map' })).toBeNull();
});
