import { apiClient } from './apiClient.js';

export async function fetchSets(params, { signal } = {}) {
  const { data } = await apiClient.get('/sets', { params, signal });
  return data;
}

/** `origin` is `{postalCode, country}`; with it, the reply includes `distanceMi`. */
export async function fetchSet(setId, origin, { signal } = {}) {
  const { data } = await apiClient.get(`/sets/${setId}`, { params: origin, signal });
  return data;
}

export async function fetchSetEvents(setId, { page, signal }) {
  const { data } = await apiClient.get(`/sets/${setId}/events`, { params: { page }, signal });
  return data;
}
