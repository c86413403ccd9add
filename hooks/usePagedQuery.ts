import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import type { Page } from '@/domain/api/common';

import type { QueryRoot } from './queryKeys';

export type PagedQuery = {
  error: unknown;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  /** Does nothing on the last page. */
  fetchNextPage: () => Promise<unknown>;
  refetch: () => Promise<unknown>;
};

type Options<P> = {
  queryKey: [QueryRoot, ...unknown[]];
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<P>;
  /** Keep the first page for offline use. */
  persist?: boolean;
  /** Show the last key's items until this key's arrive or fail. */
  keepPrevious?: boolean;
};

export function usePagedQuery<P extends Page<{ id: string }>>({
  queryKey,
  fetchPage,
  persist,
  keepPrevious,
}: Options<P>) {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam ?? undefined, signal),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    meta: { persist },
  });
  const {
    data,
    error,
    dataUpdatedAt,
    isPlaceholderData,
    isFetchingNextPage,
    isFetchNextPageError,
    fetchNextPage: fetchMore,
    refetch,
  } = query;
  async function fetchNextPage() {
    if (!data?.pages.at(-1)?.nextCursor) return;
    // Cancelling a refresh would leave the earlier pages stale, so wait for it and then ask again.
    const after = await fetchMore({ cancelRefetch: false });
    if (after.hasNextPage && !after.error && after.data?.pages.length === data.pages.length)
      await fetchMore({ cancelRefetch: false });
  }
  // An item whose sort key changed can come again on a later page.
  const items: P['items'] | undefined = data && [
    ...new Map(data.pages.flatMap((page) => page.items).map((item) => [item.id, item])).values(),
  ];
  return {
    items,
    firstPage: data?.pages[0],
    error,
    dataUpdatedAt,
    isPlaceholderData,
    isFetchingNextPage,
    isFetchNextPageError,
    fetchNextPage,
    refetch,
  };
}
