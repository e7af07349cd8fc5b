import { CommonActions } from '@react-navigation/native';
import { fireEvent, screen } from '@testing-library/react-native';

import { mockApi } from '@/testing/api';
import { renderScreen } from '@/testing/render';

import { NotificationsScreen } from './NotificationsScreen';

const mockDispatch = jest.fn();
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useNavigation: () => ({ dispatch: mockDispatch }),
}));

jest.useFakeTimers();

const buildTabAction = (name) => CommonActions.navigate('Tabs', { screen: name }, { pop: true });

function mockInbox(...entries) {
  const items = entries.map((entry) => ({
    id: 'entry',
    title: 'Update',
    body: 'Something happened.',
    createdAt: '2027-01-10T09:00:00Z',
    readAt: null,
    ...entry,
  }));
  mockApi({ 'GET /notifications': () => [200, { items, nextCursor: null }] });
}

test.each([
  ['provider', 'booking', 'id', CommonActions.navigate('Booking', { id: 'id' })],
  ['provider', 'wallet', null, CommonActions.navigate('Wallet')],
  ['courier', 'wallet', null, buildTabAction('WalletTab')],
  ['provider', 'business', null, buildTabAction('Business')],
  ['owner', 'clinics', null, CommonActions.navigate('NearbyClinics')],
])('a %s opens the screen of a %s entry', async (role, target, targetId, expected) => {
  mockInbox({ target, targetId });
  renderScreen(NotificationsScreen, { profile: { role } });

  fireEvent.press(await screen.findByText('Update'));

  expect(mockDispatch).toHaveBeenLastCalledWith(expected);
});

test('turning on refused notifications offers the settings', async () => {
  mockInbox();
  const refuse = async () => 'denied';
  renderScreen(NotificationsScreen, {
    adapters: { localNotifications: { getPermission: refuse, requestPermission: refuse } },
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Turn on' }));

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});
