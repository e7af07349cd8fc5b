import { View } from 'react-native';

import { Text } from './Text';

/** One of a row of figures in the header band. It shows a dash until `value` loads. */
export function StatTile({ label, value = '–' }: { label: string; value?: string }) {
  return (
    <View accessible className="min-w-[28%] shrink grow rounded-xl bg-header-tile px-3 py-2.5">
      <Text variant="cardTitle" color="onHeader" maxFontSizeMultiplier={1.2}>
        {/* A narrow tile must wrap an amount after its currency, not inside the number. */}
        {value.replace('\u00a0', ' ')}
      </Text>
      <Text variant="caption" color="onHeader" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </View>
  );
}
