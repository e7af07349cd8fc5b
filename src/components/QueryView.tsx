import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getErrorCode, getErrorMessage } from '@/api/errors';
import { t } from '@/i18n';

import { Button } from './Button';
import { Card } from './Card';
import { EmptyState } from './EmptyState';
import { Row } from './Row';
import { DetailSkeleton } from './Skeleton';

/** The part of a react-query result that the loading and error states need. */
export interface QueryState {
  error: unknown;
  isPaused: boolean;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

interface QueryFallbackProps {
  query: QueryState;
  skeleton?: ReactNode;
  /** Shows a failure as one row, for a section among others. */
  isInline?: boolean;
}

/** What a query without data shows: the skeleton, or the reason and Retry. */
export function QueryFallback({
  query,
  skeleton = <DetailSkeleton />,
  isInline = false,
}: QueryFallbackProps) {
  if (!query.error && !query.isPaused) return skeleton;
  const code = query.error ? getErrorCode(query.error) : 'network';
  const message = query.error ? getErrorMessage(query.error) : t('common.errors.network');
  const retry = { label: t('common.retry'), isLoading: query.isFetching, onPress: query.refetch };

  if (isInline) {
    return (
      <Card className="px-3">
        <Row
          icon={code === 'network' ? 'cloud-offline-outline' : 'alert-circle-outline'}
          tone="warning"
          title={t('common.loadFailed')}
          trailing={<Button variant="outline" size="small" {...retry} />}
        />
      </Card>
    );
  }
  if (code === 'not_found') {
    return (
      <EmptyState illustration="magnifier" title={t('common.notFoundTitle')} message={message} />
    );
  }
  return (
    <EmptyState
      illustration="cat"
      accent={code === 'network' ? 'plug' : 'yarn'}
      title={t('common.loadFailed')}
      message={message}
      action={{ variant: 'outline', ...retry }}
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
