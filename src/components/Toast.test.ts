import { AccessibilityInfo } from 'react-native';

import { showToast } from './Toast';

test('a toast is announced to the screen reader', () => {
  showToast('Saved');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Saved');
});
