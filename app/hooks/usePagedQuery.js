import { onlineManager, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { PERSISTED_QUERY_OPTIONS } from '../service/queryClient.js';
import { keepFirstPages } from '../utils/pages.js';

/**
 * An infinite query over `fetchPage({page, signal})`, which resolves to `{items, nextPage}`.
 * Adds `items` (all loaded pages), `refresh()` and `loadMore()` to the query result.
 */
export function usePagedQuery({ queryKey, fetchPage, ...options }) {
  const queryClient = useQueryClient();
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage({ page: pageParam ?? undefined, signal }),
    initialPageParam: null,
    getNextPageParam: (lastPage) => lastPage.nextPage,
    ...(options.meta?.persist && PERSISTED_QUERY_OPTIONS),
    ...options,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);

  const refresh = async () => {
    if (!onlineManager.isOnline()) {
      return;
    }
    // A refetch requests every loaded page in sequence, so the later pages are dropped first.
    queryClient.setQueryData(
      queryKey,
      (data) => data && keepFirstPages(data, options.meta?.persistedPageCount),
    );
    await query.refetch();
  };

  const loadMore = async () => {
    if (!query.hasNextPage || query.isFetchingNextPage) {
      return;
    }
    if (query.isRefetching) {
      // Join the refetch in flight, which fetchNextPage would cancel.
      await query.refetch({ cancelRefetch: false });
    }
    await query.fetchNextPage({ cancelRefetch: false });
  };

  return { ...query, items, refresh, loadMore };
}
