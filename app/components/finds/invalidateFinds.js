import { invalidateSets } from '../../service/queryClient.js';

/** Refreshes whatever a find can change: sets, and the user's collection, favorites and points. */
export function invalidateFinds(queryClient) {
  return Promise.all([
    invalidateSets(queryClient),
    queryClient.invalidateQueries({ queryKey: ['me'] }),
  ]);
}
