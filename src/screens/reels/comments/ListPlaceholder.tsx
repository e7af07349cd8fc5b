import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { Button } from '@/components/Button';
import { Illustration } from '@/components/Illustration';
import type { QueryState } from '@/components/QueryView';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { t } from '@/i18n';
import type { IllustrationName } from '@/theme/illustrations';

/** The empty, loading and error states. The full-size EmptyState would push Retry out of the sheet. */
export function ListPlaceholder({ query }: { query: QueryState & { data: unknown } }) {
  if (query.data) {
    return (
      <IllustratedMessage
        illustration="speech"
        title={t('reels.noCommentsTitle')}
        message={t('reels.noCommentsMessage')}
      />
    );
  }
  if (!query.error && !query.isPaused) return <RowSkeleton />;
  return (
    <IllustratedMessage
      illustration="plug"
      title={t('common.loadFailed')}
      message={query.error ? getErrorMessage(query.error) : t('common.errors.network')}
    >
      <Button
        variant="outline"
        size="small"
        label={t('common.retry')}
        isLoading={query.isFetching}
        onPress={query.refetch}
        className="mt-2"
      />
    </IllustratedMessage>
  );
}

interface IllustratedMessageProps extends PropsWithChildren {
  illustration: IllustrationName;
  title: string;
  message: string;
}

function IllustratedMessage({ illustration, title, message, children }: IllustratedMessageProps) {
  return (
    <View className="items-center gap-1 pt-4">
      <View className="mb-1 h-24 w-24 items-center justify-center rounded-full bg-selected">
        <Illustration name={illustration} size={64} />
      </View>
      <Text variant="cardTitle" align="center">
        {title}
      </Text>
      <Text color="secondaryText" align="center">
        {message}
      </Text>
      {children}
    </View>
  );
}

function RowSkeleton() {
  return (
    <Skeleton>
      {[0, 1, 2, 3].map((index) => (
        <View key={index} className="flex-row gap-3 pb-3">
          <View className="h-9 w-9 rounded-full bg-track" />
          <View className="flex-1 gap-2">
            <SkeletonBlock className="h-3.5 w-1/3" />
            <SkeletonBlock className="h-3 w-5/6" />
            <SkeletonBlock className="h-3 w-1/2" />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}
