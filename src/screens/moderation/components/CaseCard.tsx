import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatMoney } from '@/format/money';

export const CASE_PICTURE_SIZE = 52;

interface CaseCardProps extends PropsWithChildren {
  picture: ReactNode;
  title: string;
  lines: (string | null)[];
  amountMinor?: number;
  onOpen: () => void;
}

/** One item of a queue. Its heading opens the full record. */
export function CaseCard({ picture, title, lines, amountMinor, onOpen, children }: CaseCardProps) {
  return (
    <Card className="gap-3 p-3">
      <Touchable className="flex-row items-center gap-3" onPress={onOpen}>
        {picture}
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
            <Text variant="cardTitle" className="shrink">
              {title}
            </Text>
            {amountMinor !== undefined && (
              <Text isStrong color="link">
                {formatMoney(amountMinor)}
              </Text>
            )}
          </View>
          <View className="flex-row items-center gap-2">
            <View className="flex-1 gap-0.5">
              {lines.filter(Boolean).map((line, index) => (
                <Text key={index} variant="caption" color="secondaryText">
                  {line}
                </Text>
              ))}
            </View>
            <Icon name="chevron-forward" size={18} color="secondaryText" />
          </View>
        </View>
      </Touchable>
      {children}
    </Card>
  );
}

export function CasePanel({ children }: PropsWithChildren) {
  return <View className="gap-1 rounded-xl bg-screen px-3 py-2.5">{children}</View>;
}

export function CaseAlert({ message }: { message: string }) {
  return (
    <Text variant="caption" color="warning" isStrong>
      {message}
    </Text>
  );
}

/** Two buttons side by side, which stack when a label needs more than half the width. */
export function CaseButtons({ secondary, primary }: Record<'secondary' | 'primary', ButtonProps>) {
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button size="small" variant="outline" className="min-w-[48%] grow" {...secondary} />
      <Button size="small" className="min-w-[48%] grow" {...primary} />
    </View>
  );
}
