import { apiClient } from './apiClient.js';
import { PERSISTED_QUERY_OPTIONS, invalidateSets } from './queryClient.js';

// 'me' covers the profile's points, and the sets in Favorites and My Collection.
const CATALOG_QUERY_ROOTS = ['models', 'model', 'me'];

async function fetchData(path, { params, signal } = {}) {
  const { data } = await apiClient.get(path, { params, signal });
  return data;
}

/** `params` is `{query, type, brand, isConfirmed, page}`. */
export function searchModels({ signal, ...params }) {
  return fetchData('/models', { params, signal });
}

export function getModelSearchOptions(search) {
  return {
    queryKey: ['models', 'pages', search],
    fetchPage: (request) => searchModels({ ...search, ...request }),
  };
}

export function getModelQueryOptions(modelId) {
  return {
    queryKey: ['model', modelId],
    queryFn: ({ signal }) => fetchData(`/models/${modelId}`, { signal }),
    ...PERSISTED_QUERY_OPTIONS,
  };
}

export function getModelRevisionsOptions(modelId) {
  return {
    queryKey: ['model', modelId, 'revisions'],
    fetchPage: ({ page, signal }) =>
      fetchData(`/models/${modelId}/revisions`, { params: { page }, signal }),
  };
}

/** `group` is 'for_sale', 'past' or 'owned', and `origin` adds distances. */
export function getModelSetsOptions(modelId, group, origin) {
  return {
    queryKey: ['sets', 'model', modelId, group, origin],
    fetchPage: ({ page, signal }) =>
      fetchData(`/models/${modelId}/sets`, { params: { ...origin, group, page }, signal }),
  };
}

export function getModelPricesOptions(modelId) {
  return {
    queryKey: ['model', modelId, 'prices'],
    queryFn: ({ signal }) => fetchData(`/models/${modelId}/prices`, { signal }),
  };
}

/** Only moderators may read remnants, so the key is dropped at sign-out. */
export function getRemnantsOptions(modelId) {
  return {
    queryKey: ['me', 'remnants', modelId],
    queryFn: ({ signal }) => fetchData(`/models/${modelId}/remnants`, { signal }),
    staleTime: 0,
  };
}

export function fetchSnapshotManifest({ signal }) {
  return fetchData('/models/snapshot', { signal });
}

export function fetchSnapshotPart(partId, { signal }) {
  return fetchData(`/models/snapshot/${partId}`, { signal });
}

/** Refreshes one model with its sets and prices. */
export function invalidateModel(queryClient, modelId) {
  return Promise.all([
    queryClient.invalidateQueries({ queryKey: ['model', modelId] }),
    queryClient.invalidateQueries({ queryKey: ['sets', 'model', modelId] }),
  ]);
}

/** Refreshes everything that a change to a model or to a set's link can affect. */
export function invalidateCatalog(queryClient) {
  // Not awaited: downloading the saved catalog can take long.
  queryClient.invalidateQueries({ queryKey: ['catalogSync'] }, { cancelRefetch: false });
  return Promise.all([
    queryClient.invalidateQueries({
      predicate: ({ queryKey }) => CATALOG_QUERY_ROOTS.includes(queryKey[0]),
    }),
    invalidateSets(queryClient),
  ]);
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

export async function mergeModels(modelId, intoModelId) {
  await apiClient.post(`/models/${modelId}/merge`, { intoModelId });
}

export async function revertRevision(revisionId) {
  await apiClient.post(`/revisions/${revisionId}/revert`, {});
}

export async function strikeRemnants(revisionId) {
  await apiClient.post(`/revisions/${revisionId}/strike`, {});
}

/** A null `modelId` removes the link. */
export async function linkSetToModel(setId, modelId) {
  await apiClient.put(`/sets/${setId}/model`, { modelId });
}
