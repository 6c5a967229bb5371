import { MINUTE_MS, SECOND_MS } from '@scanline-scout/common/durations.js';
import { QueryCache, QueryClient } from '@tanstack/react-query';
import { shareFetchedSets } from './setCache.js';

export const STALE_TIME_MS = 30 * SECOND_MS;
const MAX_RETRY_COUNT = 1;
const RECOVERY_INTERVAL_MS = 15 * SECOND_MS;
const POLL_QUERY_ROOTS = ['polledSets', 'feedArrivals'];
const SET_QUERY_ROOTS = ['sets', 'set', 'map'];

/** How often a visible screen asks for the current state of what it shows. */
export const POLL_INTERVAL_MS = MINUTE_MS;

/** Saves a query for offline use. Garbage collection would also remove it from storage. */
export const PERSISTED_QUERY_OPTIONS = { meta: { persist: true }, gcTime: Infinity };

/** For a poll that follows data which a screen has just loaded, and so first waits an interval. */
export const POLLING_QUERY_OPTIONS = {
  initialData: [],
  staleTime: POLL_INTERVAL_MS,
  gcTime: 0,
  retry: false,
  refetchInterval: getPollInterval,
  refetchOnWindowFocus: 'always',
  refetchOnReconnect: 'always',
};

function isTransientError(error) {
  return error?.status === 0 || error?.status >= 500;
}

function shouldRetryQuery(failureCount, error) {
  return isTransientError(error) && failureCount < MAX_RETRY_COUNT;
}

/** A `refetchInterval` that repeats a failed query until the server answers again. */
export function getRecoveryInterval({ state: { error, fetchMeta } }) {
  // Repeating a failed next page would refetch the loaded ones, and move their rows.
  return (
    isTransientError(error) &&
    !fetchMeta?.fetchMore &&
    Math.max(RECOVERY_INTERVAL_MS, error.retryAfterMs)
  );
}

/** A `refetchInterval` for a poll. It is shorter after a failure. */
export function getPollInterval(query) {
  return getRecoveryInterval(query) || POLL_INTERVAL_MS;
}

export function createQueryClient() {
  const queryClient = new QueryClient({
    queryCache: new QueryCache({
      onSuccess: (_data, query) => shareFetchedSets(queryClient, query),
    }),
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        retry: shouldRetryQuery,
        refetchInterval: getRecoveryInterval,
      },
      // An offline save must fail visibly instead of pausing until the connection returns.
      mutations: { networkMode: 'always' },
      hydrate: { queries: { gcTime: PERSISTED_QUERY_OPTIONS.gcTime } },
    },
  });
  // A default, because `cacheSet` creates details that no screen has requested yet.
  queryClient.setQueryDefaults(['set'], PERSISTED_QUERY_OPTIONS);
  return queryClient;
}

export function refetchPolls(queryClient) {
  queryClient.invalidateQueries({
    predicate: ({ queryKey }) => POLL_QUERY_ROOTS.includes(queryKey[0]),
  });
}

/** Refreshes the Feed, the Map and every set detail. A Feed that is in use is only polled. */
export function invalidateSets(queryClient) {
  refetchPolls(queryClient);
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) => SET_QUERY_ROOTS.includes(queryKey[0]),
  });
}
