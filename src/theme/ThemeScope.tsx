import { vars } from 'nativewind';
import { type PropsWithChildren, useMemo } from 'react';
import { View } from 'react-native';

import { useColors } from './useColors';

/** Sets the variables behind the colour classes. A Modal needs its own scope. */
export function ThemeScope({ children }: PropsWithChildren) {
  const colors = useColors();
  const variables = useMemo(() => vars(colors), [colors]);
  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
}
