import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { CardGap, ScreenList } from '@/components/layout/ScreenContent';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { useIsOnline } from '@/hooks/sync/useSyncStatus';
import { QueryFallback, type QueryState } from './QueryFallback';

interface PagedQuery<Item> extends QueryState {
  currentData?: { pages: { items: Item[] }[] };
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
}

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  subject: string;
  header?: ReactNode;
  emptyState: ReactElement;
  renderCard: (item: Item) => ReactElement;
}

/** The cards of an infinite query, with its loading, empty and error states. */
export function PagedList<Item extends { id: string }>({
  query,
  subject,
  header,
  emptyState,
  renderCard,
}: PagedListProps<Item>) {
  const { currentData, error, isFetching, hasNextPage, fetchNextPage, refetch } = query;
  const items = useMemo(() => currentData?.pages.flatMap((page) => page.items), [currentData]);
  const isOnline = useIsOnline();
  const isStale = items !== undefined && error !== undefined && !isFetching;

  function handleEndReached(): void {
    if (hasNextPage && !isFetching && !error) fetchNextPage();
  }

  return (
    <>
      {isStale && isOnline && (
        <View className="px-4 pb-3">
          <Notice
            message={`Couldn’t update ${subject}.`}
            action={{
              label: 'Retry',
              onPress: query.isFetchNextPageError ? fetchNextPage : refetch,
            }}
          />
        </View>
      )}
      <ScreenList
        data={items}
        header={header}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => renderCard(item)}
        refreshContent={refetch}
        onEndReached={handleEndReached}
        ItemSeparatorComponent={CardGap}
        ListEmptyComponent={items ? emptyState : <QueryFallback query={query} subject={subject} />}
        ListFooterComponent={query.isFetchingNextPage ? <Skeleton heights={[88]} /> : null}
        ListFooterComponentStyle={{ paddingTop: 12 }}
      />
    </>
  );
}
