import { LinearGradient } from 'expo-linear-gradient';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '@/theme/useColors';

/** Darkens the top of a photo, so that the light status bar stays legible on it. */
export function StatusBarScrim() {
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={[useColors().scrim, 'transparent']}
      style={{ position: 'absolute', top: 0, width: '100%', height: insets.top * 1.5 }}
    />
  );
}
