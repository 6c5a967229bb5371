import { useIsFocused } from '@react-navigation/native';
import { MINUTE_MS } from '@scanline-scout/common/durations.js';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { getServerNow } from '../../service/serverClock.js';
import { fetchSet, fetchSets, getFeedKey } from '../../service/sets.js';
import { applySetUpdates, countNewSets, selectAuctionsToRecheck } from './feedUpdates.js';

const POLL_INTERVAL_MS = MINUTE_MS;

async function recheckAuctions(sets, signal) {
  const results = await Promise.allSettled(
    selectAuctionsToRecheck(sets, getServerNow()).map((set) => fetchSet(set.id, {}, { signal })),
  );
  return results.filter(({ status }) => status === 'fulfilled').map(({ value }) => value);
}

/**
 * Polls while the Feed is visible, and updates the cards of `feedQuery` in place. Returns the number
 * of new sets, which are not inserted because that would move the cards during a scroll or a tap.
 */
export function useFeedUpdates(filterParams, feedQuery) {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();

  const pollFeed = async ({ signal }) => {
    const [firstPage, auctions] = await Promise.all([
      fetchSets(filterParams, { signal }),
      recheckAuctions(feedQuery.items, signal),
    ]);
    const updatedSets = [...firstPage.items, ...auctions];
    queryClient.setQueryData(
      getFeedKey(filterParams),
      (data) => data && { ...data, pages: applySetUpdates(data.pages, updatedSets) },
    );
    return firstPage.items;
  };

  const { data: latestSets } = useQuery({
    queryKey: ['sets', 'latest', filterParams],
    queryFn: pollFeed,
    enabled: isFocused && Boolean(feedQuery.data),
    refetchInterval: POLL_INTERVAL_MS,
    // The Feed loads its own first page, so the first poll waits for the interval.
    initialData: [],
    staleTime: Infinity,
    gcTime: 0,
  });

  return feedQuery.isRefetching ? 0 : countNewSets(latestSets, feedQuery.items);
}
