import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsNarrow } from '@/theme/useIsNarrow';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type Tone, TONES } from './tones';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: ReactNode;
}

export function Notice({
  message,
  tone = 'warning',
  icon = 'alert-circle-outline',
  action,
}: NoticeProps) {
  const { fillClass, color } = TONES[tone];
  const isStacked = useIsNarrow();
  return (
    <View role="alert" className={`rounded-xl px-3 ${fillClass}`}>
      <View className="flex-row items-center gap-2">
        <Icon name={icon} size={18} color={color} />
        <Text color={color} className="flex-1 py-2.5">
          {message}
        </Text>
        {!isStacked && action}
      </View>
      {isStacked && action ? <View className="-mt-3 self-end">{action}</View> : null}
    </View>
  );
}
