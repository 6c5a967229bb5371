import { SECOND_MS } from '@scanline-scout/common/durations.js';
import { QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 30 * SECOND_MS;
const MAX_RETRY_COUNT = 1;
const SET_QUERY_ROOTS = ['sets', 'set', 'map'];

/** Saves a query for offline use. Garbage collection would also remove it from storage. */
export const PERSISTED_QUERY_OPTIONS = { meta: { persist: true }, gcTime: Infinity };

function shouldRetryQuery(failureCount, error) {
  const isTransient = error.status === 0 || error.status >= 500;
  return isTransient && failureCount < MAX_RETRY_COUNT;
}

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: { staleTime: STALE_TIME_MS, retry: shouldRetryQuery },
      // An offline save must fail visibly instead of pausing until the connection returns.
      mutations: { networkMode: 'always' },
      hydrate: { queries: { gcTime: PERSISTED_QUERY_OPTIONS.gcTime } },
    },
  });
}

/** Refreshes the Feed, the Map and every set detail. */
export function invalidateSets(queryClient) {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) => SET_QUERY_ROOTS.includes(queryKey[0]),
  });
}
