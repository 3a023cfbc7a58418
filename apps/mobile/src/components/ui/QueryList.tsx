import type { UseInfiniteQueryResult, UseQueryResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { FlatList, RefreshControl } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";
import { hasErrorCode } from "@/lib/api/api-error";
import { getErrorMessage } from "@/lib/api/error-messages";
import { Notice } from "./Notice";
import { QueryState } from "./QueryState";

interface QueryListProps<Item> {
  query: UseQueryResult<Item[]> | UseInfiniteQueryResult<Item[]>;
  renderItem(item: Item): ReactElement;
  /** Defaults to the item's `id`. */
  keyExtractor?(item: Item): string;
  header?: ReactElement;
  emptyState: ReactNode;
  columnCount?: number;
}

function NextPageStatus({ query }: { query: UseInfiniteQueryResult }): ReactNode {
  if (query.isFetchingNextPage) return <ActivityIndicator aria-label="Loading more" />;
  if (!query.isFetchNextPageError) return null;
  return (
    <Notice
      tone="error"
      message={getErrorMessage(query.error)}
      actionLabel="Try again"
      onAction={() => query.fetchNextPage()}
    />
  );
}

/** A list with loading, empty and error states. It refetches on a pull and on focus. */
export function QueryList<Item>({
  query,
  renderItem,
  keyExtractor,
  header,
  emptyState,
  columnCount = 1,
}: QueryListProps<Item>): ReactNode {
  const { error, refetch } = query;
  const items = hasErrorCode(error, "not_found") ? undefined : query.data;
  const pagedQuery = "fetchNextPage" in query ? query : null;
  const refreshControlProps = usePullToRefresh(refetch);
  useRefetchOnFocus(refetch);

  function loadNextPage(): void {
    if (
      pagedQuery?.hasNextPage &&
      !pagedQuery.isFetchNextPageError &&
      !pagedQuery.isFetchingNextPage
    ) {
      void pagedQuery.fetchNextPage();
    }
  }

  return (
    <FlatList
      data={items}
      numColumns={columnCount}
      keyExtractor={keyExtractor}
      renderItem={({ item }) => renderItem(item)}
      onEndReached={loadNextPage}
      onEndReachedThreshold={0.5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={<RefreshControl {...refreshControlProps} />}
      contentContainerClassName="grow gap-3 px-4 pb-6 pt-1"
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryState query={{ data: items, error, refetch }}>{() => emptyState}</QueryState>
      }
      ListFooterComponent={pagedQuery && <NextPageStatus query={pagedQuery} />}
    />
  );
}
