import { apiClient } from './apiClient.js';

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
