import {
  useInfiniteQuery,
  type QueryKey,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

/** Fetches cursor pages and returns their items as one list, without repeated ids. */
export function usePagedQuery<Page extends { cursor: string | null }, Item extends { id: string }>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<Page>,
  getItems: (page: Page) => Item[],
  { persist = false } = {},
): PagedQuery<Item> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ cursor }) => cursor,
    select: ({ pages }) => [
      ...new Map(pages.flatMap(getItems).map((item) => [item.id, item])).values(),
    ],
    staleTime: 0,
    meta: { persist },
  });
}
