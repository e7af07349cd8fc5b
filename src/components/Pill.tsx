import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type Tone, TONES } from './tones';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A status label. In a column, wrap it in a row so that it keeps its own width. */
export function Pill({ label, tone = 'success', icon }: PillProps) {
  const { fillClass, color } = TONES[tone];
  return (
    <View className={`shrink flex-row items-center gap-1 rounded-full px-2.5 py-1 ${fillClass}`}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="caption" color={color} isStrong className="shrink">
        {label}
      </Text>
    </View>
  );
}
