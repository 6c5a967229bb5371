import { apiClient } from './apiClient.js';
import { getSetKey } from './setCache.js';

export { cacheSet, removeCachedSet } from './setCache.js';

export async function fetchSets(params, { signal } = {}) {
  const { data } = await apiClient.get('/sets', { params, signal });
  return data;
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

export async function fetchSetEvents(setId, { page, signal }) {
  const { data } = await apiClient.get(`/sets/${setId}/events`, { params: { page }, signal });
  return data;
}
