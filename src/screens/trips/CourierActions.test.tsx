import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { mockApi } from '@/testing/api';
import { renderScreen } from '@/testing/render';

import { AbortTripActions, NextStopActions } from './CourierActions';

const SHOP = { name: 'Shop', phone: '+966110000000', latitude: 24.1, longitude: 46.1 };
const DROPOFF = { building: '12', phone: '+966500000099', latitude: 24.2, longitude: 46.2 };

function renderActions(status, overrides = {}, Actions = NextStopActions) {
  const view = {
    trip: { id: 'trip', status, feeMinor: 1500, pickupDistrict: null, provider: SHOP },
    contacts: { dropoff: DROPOFF },
    allowedActions: status === 'assigned' ? ['pick_up', 'release', 'fail'] : ['deliver', 'fail'],
    ...overrides,
  };
  renderScreen(() => <Actions {...view} />);
}

describe.each([
  ['assigned', SHOP],
  ['picked_up', DROPOFF],
])('while the trip is %s', (status, nextStop) => {
  test('Call dials the next stop', async () => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    renderActions(status);

    fireEvent.press(await screen.findByRole('button', { name: 'Call' }));

    expect(openURL).toHaveBeenLastCalledWith(`tel:${nextStop.phone}`);
  });

  test('Navigate leads to the next stop', async () => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    renderActions(status);

    fireEvent.press(await screen.findByRole('button', { name: 'Navigate' }));

    expect(openURL.mock.lastCall[0]).toContain(`${nextStop.latitude},${nextStop.longitude}`);
  });
});

test.each([
  ['assigned', 'Picked up', 'Mark as picked up?'],
  ['picked_up', 'Delivered', 'Mark as delivered?'],
])('while %s, %s sends nothing before its confirmation', async (status, label, question) => {
  const requests = mockApi({});
  renderActions(status);

  fireEvent.press(await screen.findByRole('button', { name: label }));

  expect(await screen.findByText(question)).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test('a scheduled pickup is disabled until it opens, and says when', async () => {
  renderActions('assigned', {
    allowedActions: ['release', 'fail'],
    earliestPickupAt: '2030-01-13T15:30:00+03:00',
  });

  expect(await screen.findByRole('button', { name: 'Picked up' })).toBeDisabled();
  expect(screen.getByText('Pickup opens Sun 13 Jan, 3:30 PM')).toBeOnTheScreen();
});

test('the report of a failed delivery leads back to the pickup', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  renderActions('picked_up', {}, AbortTripActions);

  fireEvent.press(await screen.findByRole('button', { name: 'Could not deliver' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Navigate to the pickup' }));

  expect(openURL.mock.lastCall[0]).toContain(`${SHOP.latitude},${SHOP.longitude}`);
});
