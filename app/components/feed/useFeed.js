import { MINUTE_MS } from '@scanline-scout/common/durations.js';
import { isInFeed } from '@scanline-scout/common/lifecycle.js';
import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useClockValue } from '../../hooks/useClockValue.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { PERSISTED_QUERY_OPTIONS } from '../../service/queryClient.js';
import { fetchSets, getFeedKey } from '../../service/sets.js';
import { getResultsKey } from '../../utils/filters.js';
import { useReloadGuard } from '../sets/useReloadGuard.js';

// A refetch requests every loaded page and shifts the cards, so the polls cover a list that is
// long or was loaded lately.
const MAX_AUTO_REFETCH_PAGE_COUNT = 3;
const MIN_AUTO_REFETCH_AGE_MS = 15 * MINUTE_MS;

function canRefetchAutomatically(query) {
  const pageCount = query.state.data?.pages.length ?? 0;
  return pageCount <= MAX_AUTO_REFETCH_PAGE_COUNT && query.isStaleByTime(MIN_AUTO_REFETCH_AGE_MS);
}

/** Returns the pages on screen if `filterParams` changes only their distances, as a sign-in does. */
function findEquivalentPages(queryClient, filterParams) {
  const isEquivalent = ({ queryKey: [, params] }) =>
    typeof params === 'object' && getResultsKey(params) === getResultsKey(filterParams);
  const queries = { queryKey: ['sets'], type: 'active', predicate: isEquivalent };
  return queryClient.getQueriesData(queries)[0]?.[1];
}

/** The paged query for `filterParams`. Its `items` drop ended sets on time, also while offline. */
export function useFeed(filterParams) {
  const queryClient = useQueryClient();
  const queryKey = getFeedKey(filterParams);
  const { preventReloads, getStaleTime } = useReloadGuard(queryKey);
  const query = usePagedQuery({
    queryKey,
    fetchPage: ({ page, signal }) => fetchSets({ ...filterParams, page }, { signal }),
    ...PERSISTED_QUERY_OPTIONS,
    initialData: () => findEquivalentPages(queryClient, filterParams),
    initialDataUpdatedAt: 0,
    staleTime: getStaleTime,
    refetchOnWindowFocus: canRefetchAutomatically,
    // A reconnect can come in the middle of a scroll, so the polls cover it where they can.
    refetchOnReconnect: ({ state }) => state.isInvalidated || !state.data,
  });

  // Joined into a string because useClockValue compares its result by identity.
  const expiredIdList = useClockValue((now) =>
    query.items
      .filter((set) => !isInFeed(set, now))
      .map((set) => set.id)
      .join(','),
  );

  const items = useMemo(() => {
    const expiredIds = new Set(expiredIdList.split(','));
    return query.items.filter((set) => !expiredIds.has(set.id));
  }, [query.items, expiredIdList]);

  return { ...query, items, preventReloads };
}
