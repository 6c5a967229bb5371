import { ANY_RADIUS, MAX_RESULT_COUNT } from '@scanline-scout/common/schemas/filters.js';
import { MAX_POLLED_SET_COUNT } from '@scanline-scout/common/schemas/setIds.js';
import { apiClient } from './apiClient.js';
import { getSetKey, markSetsRemoved, updateCachedSets } from './setCache.js';

export { cacheSet, removeCachedSet } from './setCache.js';

export function getFeedKey(params) {
  return ['sets', params];
}

export async function fetchSets(params, { signal } = {}) {
  const { data } = await apiClient.get('/sets', { params, signal });
  return data;
}

export function getAvailableSetsOptions(modelId, origin) {
  const params = { ...origin, modelId, availableOnly: true, radiusMi: ANY_RADIUS };
  return {
    queryKey: ['sets', 'alternatives', params],
    queryFn: ({ signal }) => fetchSets(params, { signal }),
  };
}

/** With `origin`, the viewer's place as query parameters, the reply includes `distanceMi`. */
export async function fetchSet(setId, origin, { signal } = {}) {
  const { data } = await apiClient.get(`/sets/${setId}`, { params: origin, signal });
  return data;
}

export function getSetQueryOptions(setId, origin) {
  return {
    queryKey: getSetKey(setId),
    queryFn: ({ signal }) => fetchSet(setId, origin, { signal }),
    staleTime: 0,
  };
}

async function fetchSetEvents(setId, { page, signal }) {
  const { data } = await apiClient.get(`/sets/${setId}/events`, { params: { page }, signal });
  return data;
}

/** Options for `usePagedQuery`: the History pages that follow the events of the detail `set`. */
export function getEarlierEventsOptions(set) {
  return {
    queryKey: ['set', set.id, 'events', set.eventsNextPage],
    fetchPage: (request) => fetchSetEvents(set.id, request),
    initialPageParam: set.eventsNextPage,
  };
}

/** Resolves to the cards of those `setIds` that are public. A merged set keeps its requested id. */
async function fetchCurrentSets(setIds, { origin, signal }) {
  const { data } = await apiClient.get('/sets/current', {
    params: { ...origin, ids: setIds },
    signal,
  });
  return data.items.map(({ requestedId, version, ...set }) =>
    // The versions of two sets are not comparable.
    requestedId === set.id ? { ...set, version } : { ...set, id: requestedId },
  );
}

/** Brings every cached copy of `visibleSetIds` up to date. Resolves to the ids that it requested. */
export async function pollSets(queryClient, visibleSetIds, { origin, signal }) {
  const setIds = [...new Set(visibleSetIds)].slice(-MAX_POLLED_SET_COUNT);
  if (setIds.length > 0) {
    const sets = await fetchCurrentSets(setIds, { origin, signal });
    updateCachedSets(queryClient, sets);
    markSetsRemoved(
      queryClient,
      setIds.filter((setId) => !sets.some(({ id }) => id === setId)),
    );
  }
  return setIds;
}

/** Resolves to the ids of the sets that may have entered the Feed since `params.watermark`. */
export async function fetchFeedArrivalIds(params, { signal }) {
  const { data } = await apiClient.get('/sets/arrivals', { params, signal });
  return data.items;
}

/** Puts the cards of `setIds`, marked as new, on top of the cached Feed for `params`. */
export async function prependSetsToFeed(queryClient, params, setIds) {
  const sets = await fetchCurrentSets(setIds, { origin: params });
  const newItems = sets.map((set) => ({ ...set, isNew: true }));
  const queryKey = getFeedKey(params);
  // A next page in flight would restore the pages that it started from.
  await queryClient.cancelQueries({ queryKey, exact: true });
  queryClient.setQueryData(queryKey, ({ pages: [firstPage, ...laterPages], pageParams }) => ({
    pages: [
      {
        ...firstPage,
        items: [...newItems, ...firstPage.items],
        totalCount: Math.min(firstPage.totalCount + newItems.length, MAX_RESULT_COUNT),
      },
      ...laterPages,
    ],
    pageParams,
  }));
}
