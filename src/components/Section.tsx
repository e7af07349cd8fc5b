import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from './Badge';
import { Text } from './Text';

interface SectionProps extends PropsWithChildren {
  title: string;
  badgeCount?: number;
  action?: ReactNode;
}

export function Section({ title, badgeCount = 0, action, children }: SectionProps) {
  return (
    <View className="gap-3">
      <View className="min-h-8 flex-row items-center gap-2">
        <Text role="heading" variant="cardTitle" className="shrink">
          {title}
        </Text>
        <Badge count={badgeCount} />
        {action && <View className="-my-1.5 ms-auto">{action}</View>}
      </View>
      {children}
    </View>
  );
}
