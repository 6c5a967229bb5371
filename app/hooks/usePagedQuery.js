import { onlineManager, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { keepFirstPages } from '../utils/pages.js';

/** An item whose sort value changed between two requests can be on both pages. */
function listUniqueItems(pages) {
  const items = pages.flatMap((page) => page.items);
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

/** Builds infinite query options. `fetchPage({page, signal})` resolves to `{items, nextPage}`. */
export function getPagedQueryOptions({ fetchPage, ...options }) {
  return {
    queryFn: ({ pageParam, signal }) => fetchPage({ page: pageParam ?? undefined, signal }),
    initialPageParam: null,
    getNextPageParam: (lastPage) => lastPage.nextPage,
    ...options,
  };
}

/** Adds `items` (all loaded pages), `refresh()` and `loadMore()` to a paged query's result. */
export function usePagedQuery(options) {
  const queryClient = useQueryClient();
  const query = useInfiniteQuery(getPagedQueryOptions(options));
  const items = useMemo(() => listUniqueItems(query.data?.pages ?? []), [query.data]);

  const refresh = async () => {
    if (!onlineManager.isOnline()) {
      return;
    }
    // A refetch requests every loaded page in sequence, so the later pages are dropped first.
    queryClient.setQueryData(
      options.queryKey,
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
