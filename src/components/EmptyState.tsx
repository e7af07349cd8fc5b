import type { PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { IllustrationName } from '@/theme/illustrations';

import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Illustration } from './Illustration';
import { Text } from './Text';

// The regular layout needs this window height, at the default text size, to show its button.
const MIN_REGULAR_HEIGHT = 780;

export interface EmptyStateProps extends PropsWithChildren {
  illustration: IllustrationName;
  /** A small second illustration at the top corner. */
  accent?: IllustrationName;
  title: string;
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({
  illustration,
  accent,
  title,
  message,
  action,
  children,
}: EmptyStateProps) {
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_REGULAR_HEIGHT;
  const pictureSize = isCompact ? 84 : 144;
  return (
    <Card className={isCompact ? 'gap-1 p-4' : 'gap-2 px-6 pb-6 pt-8'}>
      <View
        className="mb-2 items-center justify-center self-center rounded-full bg-selected"
        style={{ width: pictureSize, height: pictureSize }}
      >
        <Illustration name={illustration} size={(pictureSize * 2) / 3} />
        {accent && (
          <View className="absolute -end-2 top-0">
            <Illustration name={accent} size={pictureSize / 3} />
          </View>
        )}
      </View>
      <Text role="heading" variant={isCompact ? 'cardTitle' : 'header'} align="center">
        {title}
      </Text>
      {message ? (
        <Text color="secondaryText" align="center">
          {message}
        </Text>
      ) : null}
      {(action || children) && (
        <View className="mt-2 gap-2">
          {action && <Button {...action} />}
          {children}
        </View>
      )}
    </Card>
  );
}
