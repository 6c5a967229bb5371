import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { keepFirstPages } from '../utils/pages.js';

export const QUERY_CACHE_KEY = 'queryCache';
const MAX_CACHE_BYTES = 900_000;
export const MAX_QUERIES_PER_RESOURCE = 100;
// Increment when a persisted response changes shape, so that older caches are discarded.
const CACHE_VERSION = '3';

function countJsonBytes(value) {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}

function selectPersistedData({ state: { data }, meta }) {
  if (data?.pages) {
    return keepFirstPages(data, meta.persistedPageCount);
  }
  if (data?.ownFind) {
    // The storage is not encrypted, and `location` can be the exact position of the logger's home.
    const { location, ...ownFind } = data.ownFind;
    return { ...data, ownFind };
  }
  return data;
}

/** Keeps the last good data of `query`, marked stale so that the next launch refetches it. */
function createSnapshot(query) {
  return {
    ...query,
    state: {
      ...query.state,
      data: selectPersistedData(query),
      status: 'success',
      error: null,
      fetchFailureReason: null,
      fetchMeta: null,
      isInvalidated: true,
    },
  };
}

/**
 * Returns the `queries` to save: the newest of each resource first, then the second newest of each.
 * Many Feed searches therefore cannot evict the favorites.
 */
function selectByPriority(queries) {
  const countsByResource = new Map();
  return [...queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .map((query) => {
      const [root, name] = query.queryKey;
      const resource = root === 'me' ? `me/${name}` : root;
      const rank = countsByResource.get(resource) ?? 0;
      countsByResource.set(resource, rank + 1);
      return { query, rank };
    })
    .filter(({ rank }) => rank < MAX_QUERIES_PER_RESOURCE)
    .sort((first, second) => first.rank - second.rank)
    .map(({ query }) => query);
}

function serializeCache(persistedClient) {
  const queries = [];
  const cache = { ...persistedClient, clientState: { mutations: [], queries } };
  let remainingBytes = MAX_CACHE_BYTES - countJsonBytes(cache);
  for (const query of selectByPriority(persistedClient.clientState.queries)) {
    const snapshot = createSnapshot(query);
    const byteCount = countJsonBytes(snapshot) + ','.length;
    if (byteCount <= remainingBytes) {
      queries.push(snapshot);
      remainingBytes -= byteCount;
    }
  }
  return JSON.stringify(cache);
}

export function createPersistOptions(storage) {
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: QUERY_CACHE_KEY,
      serialize: serializeCache,
    }),
    buster: CACHE_VERSION,
    // Screens apply the life cycle rules to cached sets, so a cache of any age is safe to show.
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) =>
        query.meta?.persist === true &&
        query.state.data !== undefined &&
        query.state.error?.status !== 404,
    },
  };
}
