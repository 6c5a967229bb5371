import { useQuery } from '@tanstack/react-query';
import { fetchNearestPlace } from '../service/places.js';

/** The query for the town and postal code nearest to `position`. It is idle without one. */
export function useNearestPlace(position) {
  return useQuery({
    queryKey: ['places', 'nearest', position],
    queryFn: ({ signal }) => fetchNearestPlace(position, { signal }),
    enabled: Boolean(position),
  });
}
