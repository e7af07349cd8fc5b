import { isCancel } from 'axios';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { getErrorMessage } from '@/api/errors';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function showToast(message: string, type: 'success' | 'error' = 'success'): void {
  Toast.show({ type, text1: message, visibilityTime: type === 'error' ? 5000 : 2500 });
  // iOS and Android do not announce a view with the alert role.
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  // A cancelled request, such as one of a user who has signed out, is not a failure.
  if (!isCancel(error)) showToast(getErrorMessage(error), 'error');
}

function renderToast({ type, text1, isVisible, hide }: ToastConfigParams<unknown>) {
  if (!isVisible) return null;
  const isError = type === 'error';
  return (
    <Touchable
      role="alert"
      onPress={() => hide()}
      className={`mx-4 flex-row items-center gap-2 rounded-2xl border bg-surface px-4 py-3 ${isError ? 'border-danger' : 'border-link'}`}
    >
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        size={22}
        color={isError ? 'danger' : 'link'}
      />
      <Text className="shrink">{text1}</Text>
    </Touchable>
  );
}

export function ToastHost() {
  return (
    <Toast
      config={{ success: renderToast, error: renderToast }}
      topOffset={useSafeAreaInsets().top + 10}
    />
  );
}
