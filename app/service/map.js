import { apiClient } from './apiClient.js';

/** `params` are the filters and the viewport's `west`, `south`, `east` and `north`. */
export async function fetchClusters(params, { signal } = {}) {
  const { data } = await apiClient.get('/map', { params, signal });
  return data.clusters;
}
