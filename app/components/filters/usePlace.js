import { useQuery } from '@tanstack/react-query';
import { fetchPostalCodePlace } from '../../service/places.js';
import { PERSISTED_QUERY_OPTIONS } from '../../service/queryClient.js';

export function getPlaceQueryOptions({ postalCode, country }) {
  return {
    queryKey: ['place', country, postalCode],
    queryFn: ({ signal }) => fetchPostalCodePlace({ postalCode, country }, { signal }),
    staleTime: Infinity,
    ...PERSISTED_QUERY_OPTIONS,
  };
}

/** The query for the town and centroid of `filters.postalCode`. It is idle without one. */
export function usePlace(filters) {
  return useQuery({ ...getPlaceQueryOptions(filters), enabled: Boolean(filters.postalCode) });
}
