import { fetchModel } from '../../service/models.js';
import { PERSISTED_QUERY_OPTIONS, invalidateSets } from '../../service/queryClient.js';

// 'me' covers the profile's points, and the sets in Favorites and My Collection.
const CATALOG_QUERY_ROOTS = ['models', 'model', 'me'];

export function getModelQueryOptions(modelId) {
  return {
    queryKey: ['model', modelId],
    queryFn: ({ signal }) => fetchModel(modelId, { signal }),
    ...PERSISTED_QUERY_OPTIONS,
  };
}

/** Refreshes everything that a change to a model or to a set's link can affect. */
export function invalidateCatalog(queryClient) {
  return Promise.all([
    queryClient.invalidateQueries({
      predicate: ({ queryKey }) => CATALOG_QUERY_ROOTS.includes(queryKey[0]),
    }),
    invalidateSets(queryClient),
  ]);
}
