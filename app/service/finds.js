import { MINUTE_MS } from '@scanline-scout/common/durations.js';
import { apiClient } from './apiClient.js';
import { invalidateSets } from './queryClient.js';

const PHOTO_TIMEOUT_MS = 3 * MINUTE_MS;

/** Uploads `part`, a result of `files.createUploadPart`, and returns its media key. */
export async function uploadPhoto(part, config) {
  const form = new FormData();
  form.append('photo', part);
  const { data } = await apiClient.post('/media', form, { ...config, timeout: PHOTO_TIMEOUT_MS });
  return data.key;
}

export async function createFind(find, config) {
  const { data } = await apiClient.post('/sets', find, config);
  return data;
}

export async function updateFind(setId, changes, config) {
  const { data } = await apiClient.patch(`/sets/${setId}`, changes, config);
  return data;
}

export async function deleteFind(setId) {
  await apiClient.delete(`/sets/${setId}`);
}

export async function createSighting(setId, sighting, config) {
  const { data } = await apiClient.post(`/sets/${setId}/sightings`, sighting, config);
  return data;
}

export async function updateEntry(eventId, changes, config) {
  const { data } = await apiClient.patch(`/entries/${eventId}`, changes, config);
  return data;
}

export async function deleteEntry(eventId) {
  await apiClient.delete(`/entries/${eventId}`);
}

export async function withdrawSubmission(clientId, config) {
  await apiClient.delete(`/submissions/${clientId}`, config);
}

/** Refreshes whatever a find can change: sets, and the user's collection, favorites and points. */
export function invalidateFinds(queryClient) {
  return Promise.all([
    invalidateSets(queryClient),
    queryClient.invalidateQueries({ queryKey: ['me'] }),
  ]);
}
