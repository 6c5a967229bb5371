import { apiClient } from './apiClient.js';

export async function fetchPostalCodePlace({ postalCode, country }, { signal } = {}) {
  const params = { postalCode, country };
  const { data } = await apiClient.get('/places/postal-code', { params, signal });
  return data;
}

export async function fetchNearestPlace({ lat, lng }, { signal } = {}) {
  const { data } = await apiClient.get('/places/nearest', { params: { lat, lng }, signal });
  return data;
}

export async function searchTowns({ query, country }, { signal } = {}) {
  const { data } = await apiClient.get('/places', { params: { query, country }, signal });
  return data;
}
