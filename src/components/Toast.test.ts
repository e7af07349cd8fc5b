import { CanceledError } from 'axios';
import { AccessibilityInfo } from 'react-native';

import { showErrorToast, showToast } from './Toast';

beforeEach(jest.clearAllMocks);

test('a toast is announced to the screen reader', () => {
  showToast('Saved');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Saved');
});

test('a cancelled request shows no toast', () => {
  showErrorToast(new CanceledError());

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});
