import { apiClient } from './apiClient.js';

export async function fetchSavedSearches({ page, signal }) {
  const { data } = await apiClient.get('/saved-searches', { params: { page }, signal });
  return data;
}

export async function fetchSavedSearch(searchId, { signal }) {
  const { data } = await apiClient.get(`/saved-searches/${searchId}`, { signal });
  return data;
}

export async function createSavedSearch(search) {
  await apiClient.post('/saved-searches', search);
}

export async function updateSavedSearch(searchId, changes) {
  await apiClient.patch(`/saved-searches/${searchId}`, changes);
}

export async function markMatchesSeen(searchId) {
  await apiClient.post(`/saved-searches/${searchId}/seen`, {}, { isBackground: true });
}

export async function deleteSavedSearch(searchId) {
  await apiClient.delete(`/saved-searches/${searchId}`);
}
