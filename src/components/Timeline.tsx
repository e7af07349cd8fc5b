import { View } from 'react-native';

import type { ColorName } from '@/theme/useColors';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const MARKERS = {
  done: { name: 'checkmark-circle', color: 'link' },
  current: { name: 'time', color: 'warning' },
  failed: { name: 'close-circle', color: 'danger' },
  upcoming: { name: 'ellipse-outline', color: 'placeholder' },
} as const satisfies Record<string, { name: IconName; color: ColorName }>;

export interface TimelineStep {
  title: string;
  detail?: string | null;
  state: keyof typeof MARKERS;
}

export function Timeline({ steps }: { steps: TimelineStep[] }) {
  return (
    <Card className="p-4">
      {steps.map((step, index) => {
        const isLast = index === steps.length - 1;
        return (
          <View key={index} accessible className="flex-row gap-3">
            <View className="items-center">
              <Icon {...MARKERS[step.state]} size={24} />
              {!isLast && (
                <View
                  className={`w-0.5 flex-1 ${step.state === 'done' ? 'bg-link' : 'bg-border'}`}
                />
              )}
            </View>
            <View className={`flex-1 pt-0.5 ${isLast ? '' : 'pb-3'}`}>
              <Text isStrong color={step.state === 'upcoming' ? 'secondaryText' : 'primaryText'}>
                {step.title}
              </Text>
              {step.detail ? (
                <Text variant="caption" color="secondaryText">
                  {step.detail}
                </Text>
              ) : null}
            </View>
          </View>
        );
      })}
    </Card>
  );
}
