import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export function useIsTab(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

/** Returns the height of the home bar that overlaps the feed. A tab bar already covers it. */
export function useFeedBottomInset(): number {
  const insets = useSafeAreaInsets();
  return useIsTab() ? 0 : insets.bottom;
}
