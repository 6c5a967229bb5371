import { useIsFocused } from '@react-navigation/native';
import { hashKey, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useIsForeground } from '../../hooks/useIsForeground.js';
import { STALE_TIME_MS, refetchPolls } from '../../service/queryClient.js';

function hasCards(data) {
  return data?.pages[0].items.length > 0;
}

/**
 * Stops automatic reloads of `queryKey`, which move the cards, from the first touch until the screen
 * is left. The polls keep it current meanwhile. `getStaleTime` is the query's `staleTime` option.
 */
export function useReloadGuard(queryKey) {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const queryHash = hashKey(queryKey);
  const touchedHashRef = useRef(null);

  useEffect(() => {
    touchedHashRef.current = null;
  }, [isFocused, isForeground, queryHash]);

  const preventReloads = () => {
    if (touchedHashRef.current === queryHash) {
      return;
    }
    touchedHashRef.current = queryHash;
    const { data, fetchStatus, fetchMeta } = queryClient.getQueryState(queryKey);
    if (hasCards(data) && fetchStatus !== 'idle' && !fetchMeta?.fetchMore) {
      queryClient.cancelQueries({ queryKey, exact: true });
      refetchPolls(queryClient);
    }
  };

  // Not even an invalidation refetches a static query.
  const getStaleTime = (query) =>
    query.queryHash === touchedHashRef.current && hasCards(query.state.data)
      ? 'static'
      : STALE_TIME_MS;

  return { preventReloads, getStaleTime };
}
