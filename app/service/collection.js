import { apiClient } from './apiClient.js';

export async function fetchCollection({ page, signal }) {
  const { data } = await apiClient.get('/collection', { params: { page }, signal });
  return data;
}

export async function saveCollectionItem(setId, item, config) {
  const { data } = await apiClient.put(`/collection/${setId}`, item, config);
  return data;
}

export async function removeFromCollection(setId) {
  await apiClient.delete(`/collection/${setId}`);
}

export async function recordSale(setId, date) {
  await apiClient.post(`/collection/${setId}/sale`, { date });
}
