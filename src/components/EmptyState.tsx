import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import type { IllustrationName } from '@/theme/illustrations';

import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Illustration } from './Illustration';
import { Text } from './Text';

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
  return (
    <Card className="gap-2 p-6">
      <View className="my-3 h-36 w-36 items-center justify-center self-center rounded-full bg-selected">
        <Illustration name={illustration} size={96} />
        {accent && (
          <View className="absolute -end-2 top-0">
            <Illustration name={accent} size={48} />
          </View>
        )}
      </View>
      <Text role="heading" variant="header" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="secondaryText" align="center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} className="mt-3" />}
      {children}
    </Card>
  );
}
