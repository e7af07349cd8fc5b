import { type PropsWithChildren, useState } from 'react';
import { RefreshControl, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useIsOnline } from '@/api/useIsOnline';

// Clears the footer, which sits on the keyboard, and a field's error line.
const KEYBOARD_CLEARANCE = 120;

interface ScreenScrollProps extends PropsWithChildren {
  onRefresh?: () => Promise<unknown>;
  /** Replaces the default padding and gap. */
  className?: string;
}

/** Returns pull-to-refresh props whose spinner shows only for a pull, not a background refetch. */
export function usePullToRefresh(refresh?: () => Promise<unknown>) {
  const [refreshing, setRefreshing] = useState(false);
  const isOnline = useIsOnline();
  return {
    refreshing: refreshing && isOnline,
    onRefresh: () => {
      setRefreshing(true);
      void refresh?.().finally(() => setRefreshing(false));
    },
  };
}

/** The scrolling body of a screen. It keeps the focused input above the keyboard. */
export function ScreenScroll({ onRefresh, className = 'gap-4 p-4', children }: ScreenScrollProps) {
  const refreshProps = usePullToRefresh(onRefresh);
  return (
    <KeyboardAwareScrollView
      tabIndex={0}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      style={{ flex: 1 }}
      refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
    >
      <View className={className}>{children}</View>
    </KeyboardAwareScrollView>
  );
}
