import { roundCoordinates } from '@scanline-scout/common/distance.js';
import { apiClient } from './apiClient.js';

export async function fetchPostalCodePlace({ postalCode, country }, { signal } = {}) {
  const params = { postalCode, country };
  const { data } = await apiClient.get('/places/postal-code', { params, signal });
  return data;
}

/** Rounds `position` as the server does, which keeps the exact one out of request logs. */
export async function fetchNearestPlace(position, { signal } = {}) {
  const params = roundCoordinates(position);
  const { data } = await apiClient.get('/places/nearest', { params, signal });
  return data;
}

export async function searchTowns({ query, country }, { signal } = {}) {
  const { data } = await apiClient.get('/places', { params: { query, country }, signal });
  return data;
}
