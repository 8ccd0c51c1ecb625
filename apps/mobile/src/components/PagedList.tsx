import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Loadable } from './States';
import { ErrorState, Loaded, Skeleton } from './States';
import { usePullToRefresh } from './usePullToRefresh';

interface Props<Item> {
  query: Loadable<unknown> & {
    items: Item[];
    hasNextPage: boolean;
    isFetching: boolean;
    isFetchingNextPage: boolean;
    isFetchNextPageError: boolean;
    fetchNextPage: (options: { cancelRefetch: boolean }) => Promise<unknown>;
  };
  renderItem: (item: Item, index: number) => ReactNode;
  empty: ReactNode;
  /** Scrolls with the rows, and stays while they load. */
  header?: ReactNode;
  columns?: number;
  /** Needed for items that have no `id`. */
  keyOf?: (item: Item) => string;
}

const idOf = (item: unknown): string => String((item as { id: unknown }).id);

/** Fills a `<Screen scroll={false}>`. */
export function PagedList<Item>({
  query,
  renderItem,
  empty,
  header,
  columns,
  keyOf = idOf,
}: Props<Item>): ReactNode {
  const refreshControl = usePullToRefresh(query.refetch);

  const loadMore = async (): Promise<void> => {
    if (!query.hasNextPage || query.isFetchingNextPage) return;
    // During a refresh, the first call only waits for that refresh to end.
    if (query.isFetching) await query.fetchNextPage({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  };

  return (
    <FlashList
      data={query.items}
      keyExtractor={keyOf}
      numColumns={columns}
      renderItem={({ item, index }) => <View className="grow p-1">{renderItem(item, index)}</View>}
      contentContainerStyle={{ padding: 12 }}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      onEndReached={loadMore}
      tabIndex={0}
      ListHeaderComponent={header ? <View className="gap-4 p-1 pb-3">{header}</View> : null}
      ListEmptyComponent={
        <View className="p-1">
          <Loaded query={query}>{() => empty}</Loaded>
        </View>
      }
      ListFooterComponent={
        <View className="p-1">
          {query.isFetchingNextPage ? (
            <Skeleton rows={1} />
          ) : (
            query.isFetchNextPageError && <ErrorState error={query.error} onRetry={loadMore} />
          )}
        </View>
      }
    />
  );
}
