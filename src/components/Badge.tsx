import { View } from 'react-native';

import { Text } from './Text';

const MAX_COUNT = 99;

export function Badge({ count, className = '' }: { count: number; className?: string }) {
  if (count === 0) return null;
  return (
    <View
      className={`h-5 min-w-5 items-center justify-center rounded-full bg-badge px-1.5 ${className}`}
    >
      <Text variant="caption" color="white" isStrong maxFontSizeMultiplier={1}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}
