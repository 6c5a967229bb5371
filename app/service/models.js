import { apiClient } from './apiClient.js';

export async function searchModels({ query, page, signal }) {
  const { data } = await apiClient.get('/models', { params: { query, page }, signal });
  return data;
}

export async function fetchModel(modelId, { signal } = {}) {
  const { data } = await apiClient.get(`/models/${modelId}`, { signal });
  return data;
}

export async function fetchModelRevisions(modelId, { page, signal }) {
  const { data } = await apiClient.get(`/models/${modelId}/revisions`, {
    params: { page },
    signal,
  });
  return data;
}

export async function fetchModelSets(modelId, { page, signal }) {
  const { data } = await apiClient.get(`/models/${modelId}/sets`, { params: { page }, signal });
  return data;
}

export async function createModel(fields) {
  const { data } = await apiClient.post('/models', fields);
  return data;
}

/** `edit` holds the changed fields, and in `expected` the values that the editor started from. */
export async function updateModel(modelId, edit) {
  const { data } = await apiClient.put(`/models/${modelId}`, edit);
  return data;
}

export async function revertRevision(revisionId) {
  await apiClient.post(`/revisions/${revisionId}/revert`, {});
}

/** A null `modelId` removes the link. */
export async function linkSetToModel(setId, modelId) {
  await apiClient.put(`/sets/${setId}/model`, { modelId });
}
