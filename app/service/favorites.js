import { apiClient } from './apiClient.js';

export const FAVORITE_IDS_KEY = ['me', 'favoriteIds'];

/** The number of list pages that are loaded ahead of time and saved for offline use. */
export const OFFLINE_PAGE_COUNT = 5;

export function getFavoriteListKey(sort) {
  return sort === 'ending' ? ['me', 'favorites', sort] : ['me', 'favorites'];
}

async function fetchFavorites(params, { page, signal }) {
  const { data } = await apiClient.get('/favorites', { params: { ...params, page }, signal });
  return data;
}

/** Options for `usePagedQuery`. `sort` is 'newest' or 'ending', and `origin` adds distances. */
export function getFavoriteListOptions(origin, sort = 'newest') {
  return {
    queryKey: getFavoriteListKey(sort),
    fetchPage: (request) => fetchFavorites({ ...origin, sort }, request),
    meta: { persist: true, persistedPageCount: OFFLINE_PAGE_COUNT },
    gcTime: Infinity,
    // The key omits the origin so that the list survives a change of location while offline. Each
    // visit therefore refetches the distances.
    staleTime: 0,
  };
}

export async function fetchFavoriteIds({ signal }) {
  const { data } = await apiClient.get('/favorites/ids', { signal });
  return data.items;
}

/** Resolves to the set as the favorites list shows it. */
export async function addFavorite(setId, origin) {
  const { data } = await apiClient.put(`/favorites/${setId}`, {}, { params: origin });
  return data;
}

export async function removeFavorite(setId) {
  await apiClient.delete(`/favorites/${setId}`);
}

/** Applies `updateData` to the queries under `queryKey`. A fetch in flight may predate the change, so it restarts. */
async function updateQuery(queryClient, queryKey, updateData) {
  queryClient.setQueriesData({ queryKey }, (data) => data && updateData(data));
  const isCurrent = queryClient.getQueryData(queryKey) && !queryClient.isFetching({ queryKey });
  if (!isCurrent) {
    await queryClient.cancelQueries({ queryKey });
    await queryClient.refetchQueries({ queryKey });
  }
}

function updateList(queryClient, updateItems) {
  updateQuery(queryClient, getFavoriteListKey(), (data) => ({
    ...data,
    pages: data.pages.map((page, index) => ({ ...page, items: updateItems(page.items, index) })),
  }));
}

/** Resolves once the cached ids include `set`, and `requestedId`, which differs after a merge. */
export function addToFavoritesCache(queryClient, set, requestedId) {
  updateList(queryClient, (sets, pageIndex) => {
    const otherSets = sets.filter(({ id }) => id !== set.id);
    return pageIndex === 0 ? [set, ...otherSets] : otherSets;
  });
  queryClient.invalidateQueries({ queryKey: getFavoriteListKey('ending') });
  return updateQuery(queryClient, FAVORITE_IDS_KEY, (ids) => [
    ...new Set([...ids, set.id, requestedId]),
  ]);
}

/** Resolves once the cached ids exclude `setId`. */
export function removeFromFavoritesCache(queryClient, setId) {
  updateList(queryClient, (sets) => sets.filter(({ id }) => id !== setId));
  return updateQuery(queryClient, FAVORITE_IDS_KEY, (ids) => ids.filter((id) => id !== setId));
}
