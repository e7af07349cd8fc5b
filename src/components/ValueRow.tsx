import { View } from 'react-native';

import type { ColorName } from '@/theme/useColors';

import { Text } from './Text';

interface ValueRowProps {
  label: string;
  value: string;
  /** Emphasises the value in this colour. */
  valueColor?: ColorName;
  isTotal?: boolean;
}

/** A label and its value on one line, as in a price summary. */
export function ValueRow({ label, value, valueColor, isTotal = false }: ValueRowProps) {
  const variant = isTotal ? 'cardTitle' : 'body';
  return (
    <View accessible className="flex-row justify-between gap-3">
      <Text variant={variant} color={isTotal ? 'primaryText' : 'secondaryText'} className="shrink">
        {label}
      </Text>
      <Text
        variant={variant}
        color={valueColor}
        isStrong={Boolean(valueColor)}
        align="end"
        className="max-w-[65%]"
      >
        {value}
      </Text>
    </View>
  );
}
