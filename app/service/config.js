import { apiClient } from './apiClient.js';

export async function fetchConfig() {
  const { data } = await apiClient.get('/config');
  return data;
}
