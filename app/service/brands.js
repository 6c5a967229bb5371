import { apiClient } from './apiClient.js';

export async function fetchBrands({ signal } = {}) {
  const { data } = await apiClient.get('/brands', { signal });
  return data.items;
}
