import { apiClient } from './apiClient.js';

export const FAVORITE_IDS_KEY = ['me', 'favoriteIds'];

/** The number of list pages that are loaded ahead of time and saved for offline use. */
export const OFFLINE_PAGE_COUNT = 5;

export const FAVORITE_LIST_OPTIONS = {
  queryKey: ['me', 'favorites'],
  meta: { persist: true, persistedPageCount: OFFLINE_PAGE_COUNT },
  gcTime: Infinity,
  // The key omits the origin so that the list survives a change of location while offline. Each
  // visit therefore refetches the distances.
  staleTime: 0,
};

/** `origin` is `{postalCode, country}`; with it, each set includes `distanceMi`. */
export async function fetchFavorites(origin, { page, signal }) {
  const { data } = await apiClient.get('/favorites', { params: { ...origin, page }, signal });
  return data;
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

/** Applies `updateData` to a cached query. A fetch in flight may predate the change, so it restarts. */
async function updateQuery(queryClient, queryKey, updateData) {
  queryClient.setQueryData(queryKey, (data) => data && updateData(data));
  const isCurrent = queryClient.getQueryData(queryKey) && !queryClient.isFetching({ queryKey });
  if (!isCurrent) {
    await queryClient.cancelQueries({ queryKey });
    await queryClient.refetchQueries({ queryKey });
  }
}

function updateList(queryClient, updateItems) {
  updateQuery(queryClient, FAVORITE_LIST_OPTIONS.queryKey, (data) => ({
    ...data,
    pages: data.pages.map((page, index) => ({ ...page, items: updateItems(page.items, index) })),
  }));
}

/** Resolves once the cached ids include `set`. */
export function addToFavoritesCache(queryClient, set) {
  updateList(queryClient, (sets, pageIndex) => {
    const otherSets = sets.filter(({ id }) => id !== set.id);
    return pageIndex === 0 ? [set, ...otherSets] : otherSets;
  });
  return updateQuery(queryClient, FAVORITE_IDS_KEY, (ids) => [...new Set(ids).add(set.id)]);
}

/** Resolves once the cached ids exclude `setId`. */
export function removeFromFavoritesCache(queryClient, setId) {
  updateList(queryClient, (sets) => sets.filter(({ id }) => id !== setId));
  return updateQuery(queryClient, FAVORITE_IDS_KEY, (ids) => ids.filter((id) => id !== setId));
}
