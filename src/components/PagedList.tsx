import { FlashList } from '@shopify/flash-list';
import type { InfiniteData } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { t } from '@/i18n';
import { useColors } from '@/theme/useColors';

import { Button } from './Button';
import { QueryFallback, type QueryState } from './QueryView';
import { usePullToRefresh } from './ScreenScroll';
import { ListSkeleton } from './Skeleton';

export interface PagedQuery<Item> extends QueryState {
  data: InfiniteData<{ items: Item[] }> | undefined;
  hasNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => Promise<unknown>;
}

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  /** Rows are recycled, so a row keeps no state of its own item. */
  renderItem: (item: Item, index: number) => ReactElement;
  empty: ReactNode;
  header?: ReactNode;
  skeleton?: ReactNode;
  /** False for rows that join into one card. */
  hasGaps?: boolean;
}

export function usePagedItems<Item>(data: PagedQuery<Item>['data']): Item[] {
  return useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);
}

/** A virtualised list with its loading, empty and error states, pull to refresh and paging. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
  skeleton = <ListSkeleton />,
  hasGaps = true,
}: PagedListProps<Item>) {
  const items = usePagedItems(query.data);
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => renderItem(item, index)}
      tabIndex={0}
      contentContainerStyle={{ padding: 16 }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // By default, a row inserted at the top stays scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={hasGaps ? Gap : undefined}
      ListHeaderComponent={header ? <View className="gap-3 pb-3">{header}</View> : undefined}
      ListEmptyComponent={
        <>{query.data ? empty : <QueryFallback query={query} skeleton={skeleton} />}</>
      }
      ListFooterComponent={<NextPageStatus query={query} />}
      onEndReachedThreshold={1}
      onEndReached={() =>
        query.hasNextPage && !query.isFetchNextPageError && void query.fetchNextPage()
      }
      {...usePullToRefresh(query.refetch)}
    />
  );
}

function Gap() {
  return <View className="h-3" />;
}

export function NextPageStatus({ query }: { query: PagedQuery<unknown> }) {
  const colors = useColors();
  if (!query.hasNextPage || query.isPaused) return null;
  return query.isFetchNextPageError ? (
    <Button variant="text" label={t('common.retry')} onPress={query.fetchNextPage} />
  ) : (
    <ActivityIndicator aria-label={t('common.loadingMore')} color={colors.link} className="py-4" />
  );
}
