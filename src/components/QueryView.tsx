import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getErrorCode, getErrorMessage } from '@/api/errors';
import { t } from '@/i18n';

import { EmptyState } from './EmptyState';
import { DetailSkeleton } from './Skeleton';

/** The part of a react-query result that the loading and error states need. */
export interface QueryState {
  error: unknown;
  isPaused: boolean;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

/** What a query without data shows: the skeleton, or the reason and Retry. */
export function QueryFallback({
  query,
  skeleton = <DetailSkeleton />,
}: {
  query: QueryState;
  skeleton?: ReactNode;
}) {
  if (!query.error && !query.isPaused) return skeleton;
  if (query.error && getErrorCode(query.error) === 'not_found') {
    return (
      <EmptyState
        illustration="magnifier"
        title={t('common.notFoundTitle')}
        message={getErrorMessage(query.error)}
      />
    );
  }
  return (
    <EmptyState
      illustration="cat"
      accent="plug"
      title={t('common.loadFailed')}
      message={query.error ? getErrorMessage(query.error) : t('common.errors.network')}
      action={{
        label: t('common.retry'),
        variant: 'outline',
        isLoading: query.isFetching,
        onPress: query.refetch,
      }}
    />
  );
}

interface QueryViewProps<Data> {
  query: QueryState & { data: Data | undefined };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** The body of a screen that shows one query. Cached data stays visible when a refetch fails. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  return (
    <View className="flex-1 p-4">
      <QueryFallback query={query} skeleton={skeleton} />
    </View>
  );
}
