import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { mockApi } from '@/testing/api';
import { renderScreen } from '@/testing/render';

import { WelcomeScreen } from './WelcomeScreen';

const mockNavigate = jest.fn();
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useNavigation: () => ({ navigate: mockNavigate }),
}));

const SENT_CODE = {
  identifier: '+966500000001',
  resendAfterSeconds: 60,
  isRegionRestricted: false,
};
const RESTRICTED_CODE = { ...SENT_CODE, identifier: '+971501234567', isRegionRestricted: true };

beforeEach(() => mockNavigate.mockClear());

function requestCode({ identifier }, response) {
  mockApi({ 'POST /auth/request-code': () => response });
  fireEvent.changeText(screen.getByLabelText('Mobile number'), identifier);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

test('a number in a restricted region is offered e-mail', async () => {
  renderScreen(WelcomeScreen);
  requestCode(RESTRICTED_CODE, [200, RESTRICTED_CODE]);

  fireEvent.press(await screen.findByRole('button', { name: 'Use e-mail' }));

  expect(await screen.findByLabelText('E-mail address')).toHaveDisplayValue('');
});

test('a number in a restricted region can still enter its code', async () => {
  renderScreen(WelcomeScreen);
  requestCode(RESTRICTED_CODE, [200, RESTRICTED_CODE]);

  fireEvent.press(await screen.findByRole('button', { name: 'Enter code' }));

  await waitFor(() => expect(mockNavigate).toHaveBeenCalledWith('Code', RESTRICTED_CODE));
});

test('a second request within the resend delay returns to the first code', async () => {
  renderScreen(WelcomeScreen);
  requestCode(SENT_CODE, [200, SENT_CODE]);
  await waitFor(() => expect(mockNavigate).toHaveBeenCalled());
  await screen.findByRole('button', { name: 'Send code', busy: false });

  requestCode(SENT_CODE, [429, { code: 'resend_too_soon', details: { seconds: 42 } }]);

  await waitFor(() =>
    expect(mockNavigate).toHaveBeenLastCalledWith('Code', { ...SENT_CODE, resendAfterSeconds: 42 }),
  );
});
